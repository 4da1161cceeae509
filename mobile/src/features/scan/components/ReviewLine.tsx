import Minus from 'lucide-react-native/icons/minus'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button, ErrorText, IconButton, Input, Row } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { readPrice } from '@/services/typed-price'
import { colors, size, space } from '@/theme'
import type { TrayLine } from '../tray'
import { changeTray, removeBoxes, useTray } from '../tray-store'
import { BoxRow } from './BoxRow'

const PRICE_WIDTH = 88
/** With less room than this for the name, the price moves below it. */
const NAME_WIDTH = 190

interface Props {
  line: TrayLine
  isSaving: boolean
  onIdentify: () => void
}

export function ReviewLine({ line, isSaving, onIdentify }: Props): ReactNode {
  const { fontScale } = useWindowDimensions()
  const text = useTray().prices[line.id] ?? ''
  const price = readPrice(text, usePricingContext().currency)
  const width = PRICE_WIDTH * fontScale
  return (
    <View style={styles.line}>
      <Row wrap style={styles.cells}>
        <View style={[styles.name, { flexBasis: NAME_WIDTH * fontScale }]}>
          <BoxRow line={line} />
        </View>
        <Row gap="xs" style={styles.controls}>
          {line.set ? (
            <Input
              label={`Paid each for ${line.set.setNumber}`}
              placeholder="Paid each"
              inputMode="decimal"
              enterKeyHint="done"
              value={text}
              style={[styles.price, { width }]}
              onChangeText={(typed) =>
                changeTray(({ prices }) => ({ prices: { ...prices, [line.id]: typed } }))
              }
            />
          ) : (
            <Button compact kind="secondary" label="Find set" onPress={onIdentify} />
          )}
          <IconButton
            icon={Minus}
            label={`Remove one ${line.set?.name ?? 'unknown box'}`}
            color="secondary"
            disabled={isSaving}
            onPress={() => removeBoxes(line.boxIds.slice(-1))}
          />
        </Row>
      </Row>
      {'error' in price && <ErrorText>{price.error}</ErrorText>}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { borderTopWidth: 1, borderTopColor: colors.hairline },
  cells: { justifyContent: 'flex-end', rowGap: 0, marginRight: -space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  controls: { paddingVertical: space.sm },
  price: { minHeight: size.touchTarget, paddingHorizontal: space.sm, textAlign: 'right' },
})
