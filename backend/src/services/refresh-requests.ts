import {
  DAY_MS,
  marketConditionSchema,
  MINUTE_MS,
  type SetSummary,
  type User,
  utcDate,
} from '@set-tracker/domain'
import { LRUCache } from 'lru-cache'
import {
  deleteOpenedBefore,
  listOpenedSince,
  type OpenedSet,
  saveOpenedSet,
} from '../repositories/opened-sets'
import { readBudget } from '../repositories/price-budgets'
import { listPastLookups, type PastLookup } from '../repositories/price-lookups'
import { accountShareOf, allowanceOf, waitMs } from '../sources/budget'
import { byLookupKey, standingOf } from '../sources/lookups'
import { canAskAbout, type PriceApi } from '../sources/price-api-settings'
import { readSources } from '../sources/sources-file'
import type { Context } from './context'

/** The app polls for as long as a refresh is pending, so it never is for long. */
const PENDING_FOR_MS = 1.5 * MINUTE_MS
const OPENED_KEPT_DAYS = 7
const ACCOUNTS_REMEMBERED = 1000

type PricedSet = Pick<SetSummary, 'setNumber' | 'quotes'>
type Opener = Pick<User, 'id' | 'currency'>

/** Notes that a set was opened, and says whether a new price is on its way. Never rejects. */
export type RequestRefresh = (user: Opener, set: PricedSet) => Promise<boolean>

function awaitsPrice(
  api: PriceApi,
  { setNumber, quotes }: PricedSet,
  { currency }: Opener,
  pastLookups: PastLookup[],
  now: Date,
): boolean {
  const pastByKey = byLookupKey(pastLookups)
  return marketConditionSchema.options.some((condition) => {
    const { past, dueAt } = standingOf(api, { setNumber, condition, currency }, quotes, pastByKey)
    return dueAt <= now.getTime() || past?.outcome === 'asking'
  })
}

/** `place` is how many sets the account asked for today before this one. */
async function canAnswerSoon({ db, now }: Context, api: PriceApi, place: number): Promise<boolean> {
  const budget = await readBudget(db, api.name, now())
  const { urgent, routine } = allowanceOf(api, budget, now())
  const { sets, urgentSets } = accountShareOf(api)
  const hasRoom = (place < urgentSets && urgent > 0) || (place < sets && routine > 0)
  return hasRoom && waitMs(budget, now()) < PENDING_FOR_MS
}

/** A fresh price, or an account that has used its share, costs no query. */
export function refreshRequests(context: Context): RequestRefresh {
  const { db, settings, log } = context
  const { priceApis } = readSources(settings.dataDir)
  const setsPerDay = Math.max(0, ...priceApis.map((api) => accountShareOf(api).sets))
  // Only a saving: the queue applies each account's share again, whichever server took the request.
  const openedToday = new LRUCache<string, OpenedSet[], { userId: string; today: string }>({
    max: ACCOUNTS_REMEMBERED,
    ttl: MINUTE_MS,
    fetchMethod: (_key, _stale, { context: { userId, today } }) =>
      listOpenedSince(db, userId, today),
  })

  async function request(user: Opener, set: PricedSet): Promise<boolean> {
    const now = context.now()
    const { setNumber } = set
    const candidates = priceApis.filter(
      (api) => canAskAbout(api, setNumber) && awaitsPrice(api, set, user, [], now),
    )
    if (candidates.length === 0) return false

    const account = { userId: user.id, today: utcDate(now) }
    const opened = await openedToday.forceFetch(`${user.id} ${account.today}`, { context: account })
    const findOpening = (): OpenedSet | undefined =>
      opened.find((each) => each.setNumber === setNumber)
    const isOver = (opening: OpenedSet | undefined): boolean =>
      opening
        ? now.getTime() - Date.parse(opening.openedAt) > PENDING_FOR_MS
        : opened.length >= setsPerDay
    if (isOver(findOpening())) return false

    for (const api of candidates) {
      const pastLookups = await listPastLookups(db, api.name, setNumber)
      if (!awaitsPrice(api, set, user, pastLookups, now)) continue
      let opening = findOpening()
      if (!opening) {
        opening = { setNumber, openedAt: now.toISOString() }
        opened.push(opening)
        await saveOpenedSet(db, user.id, opening)
      }
      if (await canAnswerSoon(context, api, opened.indexOf(opening))) return true
    }
    return false
  }

  if (priceApis.length === 0) return () => Promise.resolve(false)
  return (user, set) =>
    request(user, set).catch((error: unknown) => {
      log.error(error, 'A price refresh could not be asked for')
      return false
    })
}

export function forgetOldOpenings({ db, now }: Context): Promise<void> {
  const oldestKept = new Date(now().getTime() - OPENED_KEPT_DAYS * DAY_MS)
  return deleteOpenedBefore(db, oldestKept.toISOString())
}
