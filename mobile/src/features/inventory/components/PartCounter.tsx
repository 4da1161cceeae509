import type { CheckedPart } from '@set-tracker/domain'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import ToyBrick from 'lucide-react-native/icons/toy-brick'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column, IconButton, Picture, Row, Text, Touchable } from '@/components/ui'
import { colors, radius, space } from '@/theme'
import type { SetCounts } from '../hooks/useInventoryCheck'

export const PartCounter = memo(function PartCounter({
  partId,
  color,
  name,
  imageUrl,
  quantity,
  foundQty,
  onCount,
}: CheckedPart & { onCount: SetCounts }): ReactNode {
  const isComplete = foundQty === quantity
  const tally = `${foundQty}/${quantity}`
  const count = (found: number): void => onCount([{ partId, color, foundQty: found }])
  return (
    <Row gap="snug" style={styles.row}>
      <Picture url={imageUrl} placeholder={ToyBrick} />
      <Column grow gap="xs">
        <Text variant="name">{name}</Text>
        <Row wrap gap="xs" style={styles.controls}>
          <Text variant="detail" style={styles.detail}>
            {color} · {partId}
          </Text>
          <Row style={[styles.stepper, isComplete && styles.complete]}>
            <IconButton
              icon={Minus}
              label={`One fewer ${color} ${name}`}
              disabled={foundQty === 0}
              onPress={() => count(foundQty - 1)}
            />
            <Touchable
              aria-label={`${tally} ${color} ${name}: count ${isComplete ? 'none' : 'all'}`}
              onPress={() => count(isComplete ? 0 : quantity)}
            >
              <Text variant="figure" color={isComplete ? 'gain' : 'heading'} centered>
                {tally}
              </Text>
            </Touchable>
            <IconButton
              icon={Plus}
              label={`One more ${color} ${name}`}
              disabled={isComplete}
              onPress={() => count(foundQty + 1)}
            />
          </Row>
        </Row>
      </Column>
    </Row>
  )
})

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
  controls: { justifyContent: 'flex-end' },
  detail: { flexGrow: 1, flexShrink: 1, flexBasis: 64 },
  stepper: { gap: 0, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.outline },
  complete: { borderColor: colors.gain },
})
