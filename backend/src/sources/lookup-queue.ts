import { DAY_MS, groupBy, marketCondition, marketConditionSchema } from '@set-tracker/domain'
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
interface Want {
  standing: Standing
  rank: number
  isUrgent: boolean
  /** How many of its account's shares are spent before it. */
  round: number
}

function inQueueOrder(left: Want, right: Want): number {
  const byAge = left.standing.knownAt - right.standing.knownAt
  return left.rank - right.rank || left.round - right.round || byAge
}

function keysOf(wants: Want[]): Set<string> {
  return new Set(wants.map(({ standing }) => standing.key))
}

function firstOfEach(wants: Want[]): Want[] {
  const unseen = keysOf(wants)
  return wants.filter(({ standing }) => unseen.delete(standing.key))
}

function wantedPrices(api: PriceApi, interest: Interest): (WantedPrice & { rank: number })[] {
  const { setNumber, currency, item, reason } = interest
  const held = item && marketCondition(item.condition)
  const prices = marketConditionSchema.options.map((condition) => {
    const rank = condition === held ? RANKS.ownedCondition : RANKS[reason]
    return { setNumber, condition, currency, rank }
  })
  // The gain is worked out in the currency that was paid.
  if (held && item.currency !== currency && api.currencies.includes(item.currency)) {
    prices.push({ setNumber, condition: held, currency: item.currency, rank: RANKS.ownedCondition })
  }
  return prices
}

/** Which of one account's interests count, and which of those someone is waiting for. */
function withinShare(
  interests: Interest[],
  share: AccountShare,
  today: number,
): { counted: Interest[]; urgent: Set<Interest> } {
  const earliestFirst = interests.toSorted((left, right) => left.since - right.since)
  const opened = earliestFirst.filter(({ reason }) => reason === 'opened')
  const openedToday = opened.filter(({ since }) => since >= today)
  const addedToday = earliestFirst.filter(
    ({ reason, since }) => reason === 'owned' && since >= today,
  )
  return {
    counted: [
      ...earliestFirst.filter(({ reason }) => reason !== 'opened'),
      ...opened.filter(({ since }) => since < today).slice(-share.sets),
      ...openedToday.slice(0, share.sets),
    ],
    urgent: new Set([openedToday, addedToday].flatMap((list) => list.slice(0, share.urgentSets))),
  }
}

/** Many accounts want the same prices, so each standing is worked out once. */
function standingsFrom(api: PriceApi, inputs: QueueInputs): (wanted: WantedPrice) => Standing {
  const quotesBySet = groupBy(inputs.quotes, (quote) => quote.setNumber)
  const pastByKey = byLookupKey(inputs.pastLookups)
  const standings = new Map<string, Standing>()
  return (wanted) => {
    const key = lookupKey(wanted)
    let standing = standings.get(key)
    if (!standing) {
      standing = standingOf(api, wanted, quotesBySet.get(wanted.setNumber) ?? [], pastByKey)
      if (inputs.isForced) standing.dueAt = 0
      standings.set(key, standing)
    }
    return standing
  }
}

/** Those of one account's wants that fall due today, each once, dealt into rounds. */
function dealIntoRounds(wants: Want[], share: AccountShare, now: Date): Want[] {
  const today = startOfDay(now)
  const urgentKeys = keysOf(wants.filter(({ isUrgent }) => isUrgent))
  const servedToday = keysOf(wants.filter(({ standing }) => standing.askedAt >= today)).size
  const due = wants.filter(
    ({ standing: { dueAt, askedAt } }) =>
      dueAt <= now.getTime() || (dueAt < today + DAY_MS && askedAt < today),
  )
  return firstOfEach(due.sort(inQueueOrder)).map(({ standing, rank }, place) => ({
    standing,
    rank,
    isUrgent: urgentKeys.has(standing.key),
    round: Math.floor((servedToday + place) / share.requests),
  }))
}

function listWants(api: PriceApi, inputs: QueueInputs): Want[] {
  const share = accountShareOf(api)
  const standingFor = standingsFrom(api, inputs)
  const interests = inputs.interests.filter(({ setNumber }) => canAskAbout(api, setNumber))
  return [...groupBy(interests, ({ userId }) => userId).values()].flatMap((ofAccount) => {
    const { counted, urgent } = withinShare(ofAccount, share, startOfDay(inputs.now))
    const wants = counted.flatMap((interest) =>
      wantedPrices(api, interest).map((wanted) => ({
        standing: standingFor(wanted),
        rank: wanted.rank,
        isUrgent: urgent.has(interest),
        round: 0,
      })),
    )
    return dealIntoRounds(wants, share, inputs.now)
  })
}

/** Owned sets, then watched, then recently opened; within each, the oldest price first. */
export function queueLookups(api: PriceApi, inputs: QueueInputs): LookupQueue {
  const { allowance, now } = inputs
  const isDue = ({ standing }: Want): boolean => standing.dueAt <= now.getTime()
  const wants = listWants(api, inputs).sort(inQueueOrder)

  const awaited = firstOfEach(wants.filter((want) => want.isUrgent && isDue(want)))
  const urgent = awaited.slice(0, allowance.urgent)
  const urgentKeys = keysOf(urgent)
  // What falls due later today takes its place now, so that lesser sets cannot spend its request.
  const others = firstOfEach(wants.filter(({ standing }) => !urgentKeys.has(standing.key)))
  const routine = others.slice(0, allowance.routine).filter(isDue)

  const lookups = [...urgent, ...routine].map(({ standing: { key, lookup, past } }) => ({
    lookup,
    past,
    isUrgent: urgentKeys.has(key),
  }))
  return { lookups, deferred: keysOf(wants.filter(isDue)).size - lookups.length }
}
