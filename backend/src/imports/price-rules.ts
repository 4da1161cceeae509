import { daysBetween } from '@set-tracker/domain'

const OUTLIER_FACTOR = 3
const OUTLIER_WINDOW_DAYS = 30
const AGREEMENT_SHARE = 0.25

export interface DatedPrice {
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
      isJump(accepted, point) &&
      isRecent(accepted, point)
    ) {
      held.add(point)
    } else {
      accepted = point
    }
  }
  return held
}
