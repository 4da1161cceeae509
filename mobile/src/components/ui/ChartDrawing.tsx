import { type ReactNode, useId } from 'react'
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg'
import { type ColorName, colors } from '@/theme'
import { areaPath, type ChartPoint, type ChartScale, linePath } from './chart-geometry'

export interface ChartSeries {
  name: string
  color: ColorName
  dashed?: boolean
  /** Oldest first. */
  points: readonly ChartPoint[]
}

interface Props {
  /** The first is filled. */
  series: readonly ChartSeries[]
  scale: ChartScale
  width: number
  height: number
  readDate: string | undefined
}

function strokeOf({ color, dashed }: ChartSeries) {
  return {
    stroke: colors[color],
    strokeWidth: dashed ? 1.25 : 2,
    strokeDasharray: dashed ? '4 4' : undefined,
  }
}

/** A piece of a line, for the legend. */
export function LineSwatch({ line }: { line: ChartSeries }): ReactNode {
  return (
    <Svg width={12} height={4}>
      <Line x1={0} x2={12} y1={2} y2={2} {...strokeOf(line)} />
    </Svg>
  )
}

export function ChartDrawing({ series, scale, width, height, readDate }: Props): ReactNode {
  const fadeId = useId().replace(/\W/g, '')
  const [main] = series
  if (!main) return null
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[main.color]} stopOpacity={0.3} />
          <Stop offset="1" stopColor={colors[main.color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={`M0 ${scale.y(scale.high)}H${width}M0 ${scale.y(scale.low)}H${width}`}
        stroke={colors.hairline}
      />
      <Path d={areaPath(main.points, scale, height)} fill={`url(#${fadeId})`} />
      {readDate && <Path d={`M${scale.x(readDate)} 0V${height}`} stroke={colors.outline} />}
      {series.map((line) => (
        <Path
          key={line.name}
          d={linePath(line.points, scale)}
          fill="none"
          strokeLinejoin="round"
          {...strokeOf(line)}
        />
      ))}
      {series.flatMap(({ name, color, points }) =>
        points
          // A lone point draws no line, so it always has a marker.
          .filter(({ date }) => date === readDate || points.length === 1)
          .map(({ date, minor }) => (
            <Circle key={name} cx={scale.x(date)} cy={scale.y(minor)} r={4} fill={colors[color]} />
          )),
      )}
    </Svg>
  )
}
