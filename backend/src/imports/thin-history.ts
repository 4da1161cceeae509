import { addDays, groupBy } from '@set-tracker/domain'
import { LRUCache } from 'lru-cache'
import { type DatedPrice, findHeld } from './price-rules'

const monthOf = (date: string): string => date.slice(0, 7)
/** Four to a month, so that each period lies within one of the next longer kind. */
const weekOf = (date: string): string =>
  `${monthOf(date)} week ${Math.min(4, Math.ceil(Number(date.slice(8)) / 7))}`
const quarterOf = (date: string): string =>
  `${date.slice(0, 4)} quarter ${Math.ceil(Number(date.slice(5, 7)) / 3)}`

const PERIODS = [
  { olderThanDays: 730, periodOf: quarterOf },
  { olderThanDays: 90, periodOf: monthOf },
  { olderThanDays: 7, periodOf: weekOf },
]

/** A date's period, counted back from the newest date. Cached, since most series end on one day. */
const periodsBefore = new LRUCache<string, (date: string) => string>({
  max: 1000,
  memoMethod(newest) {
    const kinds = PERIODS.map(({ olderThanDays, periodOf }) => {
      const limit = addDays(newest, -olderThanDays)
      return { periodOf, limit, periodOfLimit: periodOf(limit) }
    })
    return (date) =>
      kinds
        .find(
          ({ periodOf, limit, periodOfLimit }) => date < limit && periodOf(date) !== periodOfLimit,
        )
        ?.periodOf(date) ?? date
  },
})

/**
 * The points to drop from a series in date order: each period keeps its last accepted price.
 * A period stays whole where thinning it would change which prices are held back.
 */
export function findSurplus<Point extends DatedPrice>(
  series: readonly Point[],
  held: ReadonlySet<Point>,
): Set<Point> {
  let surplus = new Set<Point>()
  const newest = series.at(-1)
  if (!newest) return surplus
  const periodOf = periodsBefore.memo(newest.date)
  for (const points of groupBy(series, ({ date }) => periodOf(date)).values()) {
    if (points.length === 1) continue
    const kept = points.findLast((point) => !held.has(point)) ?? points.at(-1)
    const dropped = new Set([...surplus, ...points.filter((point) => point !== kept)])
    const thinned = series.filter((point) => !dropped.has(point))
    const stillHeld = findHeld(thinned)
    if (thinned.every((point) => stillHeld.has(point) === held.has(point))) surplus = dropped
  }
  return surplus
}
