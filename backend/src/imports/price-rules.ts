import { addDays, daysBetween } from '@set-tracker/domain'
import { groupBy } from './group-by'

const OUTLIER_FACTOR = 3
const OUTLIER_WINDOW_DAYS = 30
const AGREEMENT_SHARE = 0.25
const FULL_HISTORY_DAYS = 90
const MOST_POINTS_IN_AN_OLD_MONTH = 4

interface DatedPrice {
  date: string
  price_minor: number
}

function isRecent(earlier: DatedPrice, later: DatedPrice): boolean {
  return daysBetween(earlier.date, later.date) <= OUTLIER_WINDOW_DAYS
}

function isJump({ price_minor: from }: DatedPrice, { price_minor: to }: DatedPrice): boolean {
  return to > from * OUTLIER_FACTOR || to * OUTLIER_FACTOR < from
}

/** The outliers that no later price confirms, in a series that is in date order. */
export function findHeld<Point extends DatedPrice>(series: readonly Point[]): Set<Point> {
  const held = new Set<Point>()
  let accepted: Point | undefined
  for (const point of series) {
    const confirmed = [...held].filter(
      (outlier) =>
        (isRecent(outlier, point) || outlier.date > (accepted?.date ?? '')) &&
        Math.abs(point.price_minor - outlier.price_minor) <= outlier.price_minor * AGREEMENT_SHARE,
    )
    for (const outlier of confirmed) held.delete(outlier)
    if (
      accepted &&
      confirmed.length === 0 &&
      isRecent(accepted, point) &&
      isJump(accepted, point)
    ) {
      held.add(point)
    } else {
      accepted = point
    }
  }
  return held
}

/** The points to drop from a series in date order: a crowded old month keeps its last price. */
export function findSurplus<Point extends DatedPrice>(
  series: readonly Point[],
  held: ReadonlySet<Point>,
): Set<Point> {
  const newest = series.at(-1)
  if (!newest) return new Set()
  const firstFullMonth = addDays(newest.date, -FULL_HISTORY_DAYS).slice(0, 7)
  const surplus = [...groupBy(series, (point) => point.date.slice(0, 7))]
    .filter(([month, { length }]) => month < firstFullMonth && length > MOST_POINTS_IN_AN_OLD_MONTH)
    .flatMap(([, points]) => {
      const kept = points.findLast((point) => !held.has(point))
      return points.filter((point) => point !== kept)
    })
  return new Set(surplus)
}
