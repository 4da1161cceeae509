import { formatDate, formatMoney, toAmount, toMoney, utcDate } from '@set-tracker/domain'
import { type ReactNode, useState } from 'react'
import { type GestureResponderEvent, StyleSheet, View } from 'react-native'
import { usePricingContext } from '@/hooks/usePricingContext'
import { colors, radius, space } from '@/theme'
import { type ChartScale, chartScale, INSET, nearestDate } from './chart-geometry'
import { ChartDrawing, type ChartSeries, LineSwatch } from './ChartDrawing'
import { Column, Row } from './layout'
import { Text } from './Text'

/** An axis that spans this many dollars, or the like, leaves out the cents. */
const WHOLE_UNITS_FROM = 50

interface Props {
  series: readonly ChartSeries[]
  currency: string
  /** What a screen reader says in place of the drawing. */
  summary: string
  height?: number
}

/** Amounts over time. A finger or a pointer on the drawing reads out that day's figures. */
export function LineChart({ series, currency, summary, height = 120 }: Props): ReactNode {
  const { now } = usePricingContext()
  const [width, setWidth] = useState(0)
  const [pointerX, setPointerX] = useState<number | null>(null)

  const drawn = series.filter(({ points }) => points.length > 0)
  const scale = chartScale(
    drawn.flatMap(({ points }) => points),
    width,
    height,
  )
  const [firstDate, lastDate] = [scale.dates[0], scale.dates.at(-1)]
  if (!firstDate || !lastDate) return null

  const readDate = pointerX === null ? undefined : nearestDate(scale, pointerX)
  const nameOf = (date: string): string => (date === utcDate(now) ? 'Today' : formatDate(date, now))
  const followTouch = ({ nativeEvent }: GestureResponderEvent) => setPointerX(nativeEvent.locationX)
  const stopReading = () => setPointerX(null)

  return (
    <Column gap="xs">
      <Row gap="xs" style={{ height }}>
        <View
          accessible
          role="img"
          aria-label={summary}
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={followTouch}
          onResponderMove={followTouch}
          onResponderRelease={stopReading}
          onResponderTerminate={stopReading}
          onPointerMove={({ nativeEvent }) => setPointerX(nativeEvent.offsetX)}
          onPointerLeave={stopReading}
        >
          <View aria-hidden style={styles.drawing}>
            {width > 0 && <ChartDrawing series={drawn} {...{ scale, width, height, readDate }} />}
            {readDate && (
              // On the far side from the finger.
              <Text
                variant="control"
                color="heading"
                style={[
                  styles.readDate,
                  scale.x(readDate) > width / 2 ? { left: 0 } : { right: 0 },
                ]}
              >
                {nameOf(readDate)}
              </Text>
            )}
          </View>
        </View>
        <AmountAxis scale={scale} currency={currency} />
      </Row>
      <Row wrap style={[styles.caption, { justifyContent: readDate ? 'center' : 'space-between' }]}>
        {!readDate && (
          <Text variant="detail" color="label">
            {nameOf(firstDate)}
          </Text>
        )}
        <Row wrap style={styles.caption}>
          {drawn.map((line) => {
            const point = line.points.find(({ date }) => date === readDate)
            return (
              <Row key={line.name} gap="xs">
                <LineSwatch line={line} />
                <Text variant="detail" color={point ? 'heading' : 'secondary'}>
                  {point
                    ? `${line.name} ${formatMoney({ minor: point.minor, currency })}`
                    : line.name}
                </Text>
              </Row>
            )
          })}
        </Row>
        {!readDate && (
          <Text variant="detail" color="label">
            {nameOf(lastDate)}
          </Text>
        )}
      </Row>
    </Column>
  )
}

function AmountAxis({
  scale: { low, high },
  currency,
}: {
  scale: ChartScale
  currency: string
}): ReactNode {
  const write = (minor: number): string => {
    if (toAmount(high - low, currency) < WHOLE_UNITS_FROM) return formatMoney({ minor, currency })
    const rounded = toMoney(Math.round(toAmount(minor, currency)), currency)
    return formatMoney(rounded).replace(/\.0+$/, '')
  }
  return (
    <Column aria-hidden style={[styles.axis, low === high && { justifyContent: 'center' }]}>
      {[...new Set([high, low])].map((minor) => (
        <Text key={minor} variant="detail" color="label" style={styles.amount}>
          {write(minor)}
        </Text>
      ))}
    </Column>
  )
}

const styles = StyleSheet.create({
  plot: { flex: 1, alignSelf: 'stretch' },
  // Touches land on the frame, so their positions are measured from its edge.
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  readDate: {
    position: 'absolute',
    top: '40%',
    paddingHorizontal: space.sm,
    borderRadius: radius.badge,
    backgroundColor: colors.inset,
  },
  axis: { alignSelf: 'stretch', alignItems: 'flex-end', justifyContent: 'space-between' },
  // Centres each amount on its grid line.
  amount: { fontSize: 12, lineHeight: 2 * INSET },
  caption: { flexShrink: 1, rowGap: 0 },
})
