import { DAY_MS, marketCondition, marketConditionSchema } from '@set-tracker/domain'
import { groupBy } from '../imports/group-by'
import type { Interest, SetQuote } from '../repositories/price-interests'
import type { Lookup, PastLookup } from '../repositories/price-lookups'
import { accountShareOf, type AccountShare, type Allowance, startOfDay } from './budget'
import { byLookupKey, lookupKey, type Standing, standingOf, type WantedPrice } from './lookups'
import { canAskAbout, type PriceApi } from './price-api-settings'

/** Lowest first. */
const RANKS = { ownedCondition: 0, owned: 1, watched: 2, opened: 3 }

export interface QueuedLookup {
  lookup: Lookup
  /** The last request about it, as it stood when the queue was made. */
  past: PastLookup | undefined
  /** It goes ahead of the rest, and is paid from the reserve. */
  isUrgent: boolean
}

export interface QueueInputs {
  interests: Interest[]
  quotes: SetQuote[]
  pastLookups: PastLookup[]
  allowance: Allowance
  now: Date
  /** Takes fresh prices as due too. */
  isForced: boolean
}

export interface LookupQueue {
  /** What to send now, in order. */
  lookups: QueuedLookup[]
  /** Lookups that are due and that the budget has no room for now. */
  deferred: number
}

/** One account's wish for one lookup. */
interface Want extends Standing {
  key: string
  rank: number
  isUrgent: boolean
  /** How many of its account's shares are spent before it. */
  round: number
}

function inQueueOrder(left: Want, right: Want): number {
  return left.rank - right.rank || left.round - right.round || left.knownAt - right.knownAt
}

function firstOfEach(wants: Want[]): Want[] {
  const seen = new Set<string>()
  return wants.filter(({ key }) => !seen.has(key) && seen.add(key))
}

function wantedPrices(api: PriceApi, interest: Interest): (WantedPrice & { rank: number })[] {
  const { setNumber, currency, item, reason } = interest
  const prices = marketConditionSchema.options.map((condition) => ({
    setNumber,
    condition,
    currency,
    rank: RANKS[reason],
  }))
  if (!item) return prices
  // The gain is worked out in the currency that was paid.
  const currencies = api.currencies.includes(item.currency) ? [currency, item.currency] : [currency]
  const held = { setNumber, condition: marketCondition(item.condition), rank: RANKS.ownedCondition }
  return [...currencies.map((each) => ({ ...held, currency: each })), ...prices]
}

/** Which of one account's interests count, and which of those someone is waiting for. */
function withinShare(
  interests: Interest[],
  share: AccountShare,
  today: number,
): { counted: Interest[]; urgent: Set<Interest> } {
  const begun = (reason: Interest['reason'], isToday: boolean): Interest[] =>
    interests
      .filter((each) => each.reason === reason && each.since >= today === isToday)
      .sort((left, right) => left.since - right.since)
  const openedToday = begun('opened', true)
  return {
    counted: [
      ...interests.filter(({ reason }) => reason !== 'opened'),
      ...openedToday.slice(0, share.sets),
      ...begun('opened', false).slice(-share.sets),
    ],
    urgent: new Set(
      [openedToday, begun('owned', true)].flatMap((list) => list.slice(0, share.urgentSets)),
    ),
  }
}

/** Every wish that falls due today, with each account's dealt into rounds. */
function listWants(api: PriceApi, inputs: QueueInputs): Want[] {
  const now = inputs.now.getTime()
  const today = startOfDay(inputs.now)
  const share = accountShareOf(api)
  const quotesBySet = groupBy(inputs.quotes, (quote) => quote.setNumber)
  const pastByKey = byLookupKey(inputs.pastLookups)

  function wantsOf(interest: Interest, isUrgent: boolean): Want[] {
    const quotes = quotesBySet.get(interest.setNumber) ?? []
    return wantedPrices(api, interest).map((wanted) => {
      const standing = standingOf(api, wanted, quotes, pastByKey)
      const dueAt = inputs.isForced ? 0 : standing.dueAt
      const key = lookupKey(standing.lookup)
      return { ...standing, dueAt, key, rank: wanted.rank, isUrgent, round: 0 }
    })
  }

  const interests = inputs.interests.filter(({ setNumber }) => canAskAbout(api, setNumber))
  return [...groupBy(interests, (interest) => interest.userId).values()].flatMap((all) => {
    const { counted, urgent } = withinShare(all, share, today)
    const wants = counted.flatMap((interest) => wantsOf(interest, urgent.has(interest)))
    const urgentKeys = new Set(wants.filter((want) => want.isUrgent).map(({ key }) => key))
    const servedToday = firstOfEach(wants.filter(({ askedAt }) => askedAt >= today)).length
    const due = wants.filter(
      ({ dueAt, askedAt }) => dueAt <= now || (dueAt < today + DAY_MS && askedAt < today),
    )
    return firstOfEach(due.sort(inQueueOrder)).map((want, place) => ({
      ...want,
      isUrgent: urgentKeys.has(want.key),
      round: Math.floor((servedToday + place) / share.requests),
    }))
  })
}

/** Owned sets, then watched, then recently opened; within each, the oldest price first. */
export function queueLookups(api: PriceApi, inputs: QueueInputs): LookupQueue {
  const { allowance, now } = inputs
  const isDue = ({ dueAt }: Want): boolean => dueAt <= now.getTime()
  const wants = listWants(api, inputs).sort(inQueueOrder)

  const awaited = firstOfEach(wants.filter((want) => want.isUrgent && isDue(want)))
  const urgent = awaited.slice(0, allowance.urgent)
  const urgentKeys = new Set(urgent.map(({ key }) => key))
  // What falls due later today takes its place now, so that lesser sets cannot spend its request.
  const funded = firstOfEach(wants.filter(({ key }) => !urgentKeys.has(key)))
  const routine = funded.slice(0, allowance.routine).filter(isDue)

  const lookups = [
    ...urgent.map(({ lookup, past }) => ({ lookup, past, isUrgent: true })),
    ...routine.map(({ lookup, past }) => ({ lookup, past, isUrgent: false })),
  ]
  return { lookups, deferred: firstOfEach(wants.filter(isDue)).length - lookups.length }
}
