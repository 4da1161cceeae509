import { formatMoney, type Money } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { type DimensionValue, StyleSheet, View } from 'react-native'
import { Row, Text } from '@/components/ui'
import { type ColorName, colors, radius, space } from '@/theme'

const DOT = 16

export interface ScaleMark {
  name: string
  price: Money
  color: ColorName
}

interface Props {
  shelf: ScaleMark
  online: ScaleMark
  others: readonly ScaleMark[]
}

/** Prices of one currency along a line. Close prices overlap, so their names go in a legend. */
export function PriceScale({ shelf, online, others }: Props): ReactNode {
  const marks = [...others, online, shelf]
  const ascending = [...marks].sort((a, b) => a.price.minor - b.price.minor)
  const lowest = Math.min(...marks.map(({ price }) => price.minor))
  const range = Math.max(...marks.map(({ price }) => price.minor)) - lowest
  const placeOf = ({ price }: ScaleMark) =>
    range === 0 ? 50 : ((price.minor - lowest) / range) * 100
  const percent = (share: number): DimensionValue => `${share}%`
  const gap = {
    left: percent(Math.min(placeOf(shelf), placeOf(online))),
    width: percent(Math.abs(placeOf(shelf) - placeOf(online))),
    backgroundColor: colors[shelf.color],
  }

  return (
    <>
      <View aria-hidden style={styles.track}>
        <View style={[styles.gap, gap]} />
        {marks.map((mark) => (
          <View
            key={mark.name}
            style={[
              styles.dot,
              { left: percent(placeOf(mark)), backgroundColor: colors[mark.color] },
            ]}
          />
        ))}
      </View>
      <Row spread wrap>
        {ascending.map(({ name, price, color }) => (
          <View key={name} accessible>
            <Row gap="xs">
              <View style={[styles.key, { backgroundColor: colors[color] }]} />
              <Text variant="detail">{name}</Text>
            </Row>
            <Text variant="figureSmall">{formatMoney(price)}</Text>
          </View>
        ))}
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  track: {
    height: space.sm,
    justifyContent: 'center',
    margin: DOT / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  gap: { position: 'absolute', height: '100%' },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  key: { width: space.sm, height: space.sm, borderRadius: radius.pill },
})
