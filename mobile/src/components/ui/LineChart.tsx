import { formatDate, formatMoney } from '@set-tracker/domain'
import { type ReactNode, useId, useState } from 'react'
import { type GestureResponderEvent, StyleSheet, View } from 'react-native'
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg'
import { usePricingContext } from '@/hooks/usePricingContext'
import { type ColorName, colors } from '@/theme'
import { areaPath, type ChartPoint, chartScale, linePath, nearestDate } from './chart-geometry'
import { Column, Row } from './layout'
import { Text } from './Text'

export interface ChartSeries {
  name: string
  color: ColorName
  dashed?: boolean
  /** Oldest first. */
  points: readonly ChartPoint[]
}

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
  const fadeId = useId().replace(/\W/g, '')
  const [width, setWidth] = useState(0)
  const [pointerX, setPointerX] = useState<number | null>(null)

  const drawn = series.filter(({ points }) => points.length > 0)
  const scale = chartScale(
    drawn.flatMap(({ points }) => points),
    width,
    height,
  )
  const [main] = drawn
  if (!main) return null

  const readDate = pointerX === null ? undefined : nearestDate(scale, pointerX)
  const readPoint = ({ points }: ChartSeries) => points.find(({ date }) => date === readDate)
  const endDates = [...new Set([scale.dates[0], scale.dates.at(-1)])]
  const followTouch = ({ nativeEvent }: GestureResponderEvent) => setPointerX(nativeEvent.locationX)
  const stopReading = () => setPointerX(null)

  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={followTouch}
        onResponderMove={followTouch}
        onResponderRelease={stopReading}
        onResponderTerminate={stopReading}
        onPointerMove={({ nativeEvent }) => setPointerX(nativeEvent.offsetX)}
        onPointerLeave={stopReading}
      >
        {width > 0 && (
          <View aria-hidden style={styles.drawing}>
            <Svg width={width} height={height}>
              <Defs>
                <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
                  <Stop offset="0" stopColor={colors[main.color]} stopOpacity={0.3} />
                  <Stop offset="1" stopColor={colors[main.color]} stopOpacity={0} />
                </LinearGradient>
              </Defs>
              <Path d={areaPath(main.points, scale, height)} fill={`url(#${fadeId})`} />
              {readDate !== undefined && (
                <Line
                  x1={scale.x(readDate)}
                  x2={scale.x(readDate)}
                  y1={0}
                  y2={height}
                  stroke={colors.outline}
                />
              )}
              {drawn.map(({ name, color, dashed, points }) => (
                <Path
                  key={name}
                  d={linePath(points, scale)}
                  fill="none"
                  strokeLinejoin="round"
                  {...strokeOf(color, dashed)}
                />
              ))}
              {drawn.map((line) => {
                // A lone point draws no line, so it always has a marker.
                const point = line.points.length === 1 ? line.points[0] : readPoint(line)
                return (
                  point && (
                    <Circle
                      key={line.name}
                      cx={scale.x(point.date)}
                      cy={scale.y(point.minor)}
                      r={4}
                      fill={colors[line.color]}
                    />
                  )
                )
              })}
            </Svg>
          </View>
        )}
      </View>
      <Row spread style={readDate !== undefined && styles.centered}>
        {(readDate === undefined ? endDates : [readDate]).map(
          (date) =>
            date && (
              <Text key={date} variant="detail" color={readDate ? 'heading' : 'label'}>
                {formatDate(date, now)}
              </Text>
            ),
        )}
      </Row>
      <Row wrap gap="md" style={[styles.centered, styles.legend]}>
        {drawn.map((line) => {
          const point = readPoint(line)
          return (
            <Row key={line.name} gap="xs">
              <Svg width={12} height={4}>
                <Line x1={0} x2={12} y1={2} y2={2} {...strokeOf(line.color, line.dashed)} />
              </Svg>
              <Text variant="detail" color={point ? 'heading' : 'secondary'}>
                {point
                  ? `${line.name} ${formatMoney({ minor: point.minor, currency })}`
                  : line.name}
              </Text>
            </Row>
          )
        })}
      </Row>
    </Column>
  )
}

function strokeOf(color: ColorName, dashed = false) {
  return {
    stroke: colors[color],
    strokeWidth: dashed ? 1.25 : 2,
    strokeDasharray: dashed ? '4 4' : undefined,
  }
}

const styles = StyleSheet.create({
  // Touches land on the frame, so their positions are measured from its edge.
  drawing: { pointerEvents: 'none' },
  centered: { justifyContent: 'center' },
  legend: { rowGap: 0 },
})
