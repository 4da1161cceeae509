export interface ChartPoint {
  date: string
  minor: number
}

export interface ChartScale {
  /** Every date that has a point, oldest first. */
  dates: string[]
  /** The least and the greatest amount. */
  low: number
  high: number
  x: (date: string) => number
  y: (minor: number) => number
}

/** Keeps a line's stroke and its marker inside the drawing. */
export const INSET = 7

/** Places points by date, so that a missed day leaves a gap of its true width. */
export function chartScale(
  points: readonly ChartPoint[],
  width: number,
  height: number,
): ChartScale {
  const dates = [...new Set(points.map(({ date }) => date))].sort()
  const start = Date.parse(dates[0] ?? '')
  const span = Date.parse(dates.at(-1) ?? '') - start
  const amounts = points.map(({ minor }) => minor)
  const low = Math.min(...amounts)
  const high = Math.max(...amounts)
  const place = (part: number, whole: number, length: number): number =>
    INSET + (whole > 0 ? part / whole : 0.5) * (length - 2 * INSET)
  return {
    dates,
    low,
    high,
    x: (date) => place(Date.parse(date) - start, span, width),
    y: (minor) => height - place(minor - low, high - low, height),
  }
}

export function linePath(points: readonly ChartPoint[], { x, y }: ChartScale): string {
  return points
    .map(
      ({ date, minor }, index) =>
        `${index ? 'L' : 'M'}${x(date).toFixed(1)} ${y(minor).toFixed(1)}`,
    )
    .join('')
}

/** The shape between a line and the drawing's bottom edge. */
export function areaPath(points: readonly ChartPoint[], scale: ChartScale, height: number): string {
  const [first] = points
  return first ? `${linePath(points, scale)}V${height}H${scale.x(first.date)}Z` : ''
}

export function nearestDate({ dates, x }: ChartScale, position: number): string | undefined {
  const distance = (date: string): number => Math.abs(x(date) - position)
  return [...dates].sort((left, right) => distance(left) - distance(right))[0]
}
