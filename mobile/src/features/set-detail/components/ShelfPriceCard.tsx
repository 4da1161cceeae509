import {
  formatMoney,
  formatPricePerPiece,
  judgeShelfPrice,
  type Money,
  type PartOut,
  quotedPrice,
  retailPrice,
  type SetSummary,
  type ShelfVerdict,
  toMoney,
} from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native'
import { Card, Column, ErrorText, Input, Row, Text } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import type { TypedPrice } from '@/services/typed-price'
import { type ColorName, textStyles } from '@/theme'
import { PriceScale, type ScaleMark } from './PriceScale'

const INPUT_WIDTH = 120

const VERDICT_COLORS: Record<ShelfVerdict['standing'], ColorName> = {
  below: 'gain',
  level: 'accent',
  above: 'loss',
  unknown: 'secondary',
}

interface SetPrices {
  set: SetSummary
  partOut: PartOut | null
}

function Comparison({ set, partOut, shelf }: SetPrices & { shelf: Money }): ReactNode {
  const context = usePricingContext()
  const { standing, sentence } = judgeShelfPrice(shelf, set, context.now)
  const color = VERDICT_COLORS[standing]
  const online = quotedPrice(set, 'new', context)
  const markOf = (name: string, price: Money | null, markColor: ColorName): ScaleMark[] =>
    price?.currency === shelf.currency ? [{ name, price, color: markColor }] : []

  return (
    <>
      <Text aria-live="polite" variant={online ? 'subheading' : 'body'} color={color}>
        {sentence}
      </Text>
      {online && (
        <PriceScale
          shelf={{ name: 'Shelf', price: shelf, color }}
          online={{ name: 'Online', price: online.price, color: 'accent' }}
          others={[
            ...markOf('Retail', retailPrice(set, shelf.currency), 'label'),
            ...markOf('Part-out', partOut && toMoney(partOut.value, partOut.currency), 'heading'),
          ]}
        />
      )}
    </>
  )
}

interface Props extends SetPrices, Pick<ViewProps, 'onLayout'> {
  text: string
  typed: TypedPrice
  onChangeText: (text: string) => void
  onFocus: () => void
}

export function ShelfPriceCard({
  set,
  partOut,
  text,
  typed,
  onChangeText,
  onFocus,
  onLayout,
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions()
  const { currency } = usePricingContext()
  const shelf = 'money' in typed ? typed.money : null
  const retail = retailPrice(set, currency)
  const basis = shelf ?? retail
  const facts = [
    retail ? `Retail ${formatMoney(retail)}` : 'Retail price unknown',
    basis &&
      set.pieces &&
      `${formatPricePerPiece(basis, set.pieces)}${shelf ? ' on the shelf' : ''}`,
  ].filter(Boolean)

  return (
    <Card onLayout={onLayout}>
      <Row>
        <Column grow>
          <Text variant="label">Shelf price</Text>
          <Text variant="detail">{text === '' ? 'Type it to compare' : `In ${currency}`}</Text>
        </Column>
        <Input
          label="Shelf price"
          placeholder={currency}
          inputMode="decimal"
          enterKeyHint="done"
          maxLength={14}
          value={text}
          onChangeText={onChangeText}
          onFocus={onFocus}
          style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
        />
      </Row>
      {'error' in typed && <ErrorText>{typed.error}</ErrorText>}
      {shelf && <Comparison set={set} partOut={partOut} shelf={shelf} />}
      <Text variant="detail">{facts.join(' · ')}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  input: { maxWidth: '60%', textAlign: 'right', fontFamily: textStyles.figure.fontFamily },
})
