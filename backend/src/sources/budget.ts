import { DAY_MS, HOUR_MS, utcDate } from '@set-tracker/domain'
import type { Budget } from '../repositories/price-budgets'
import { asksPerCondition, type PriceApi } from './price-api-settings'

// Shares of an API's requests per day.
/** Kept for sets that someone has just opened or added, and given up at the end of the day. */
const URGENT_RESERVE = 0.25
/** What one account may draw from that reserve by opening sets, and again by adding them. */
const ACCOUNT_URGENT_SHARE = 0.1
/** What one account may spend by opening sets, and how far its own sets go ahead of another's. */
const ACCOUNT_SHARE = 0.25

/** A second over, so that uneven network delays never put one request too many in a minute. */
const PADDED_MINUTE_MS = 61_000

/** Requests that may still be sent today. */
export interface Allowance {
  urgent: number
  routine: number
}

/** One account's limits for a day. */
export interface AccountShare {
  requests: number
  sets: number
  urgentSets: number
}

/** Requests are evenly spaced, because services refuse bursts. */
export function spacingMs({ limits }: PriceApi): number {
  return Math.ceil(PADDED_MINUTE_MS / limits.perMinute)
}

export function startOfDay(now: Date): number {
  return Date.parse(utcDate(now))
}

export function allowanceOf(api: PriceApi, { spent, spentUrgently }: Budget, now: Date): Allowance {
  const left = Math.max(0, api.limits.perDay - spent)
  const reserve = Math.floor(api.limits.perDay * URGENT_RESERVE)
  const urgent = Math.min(left, Math.max(0, reserve - spentUrgently))
  const releasedAt = startOfDay(now) + DAY_MS - HOUR_MS - reserve * spacingMs(api)
  return { urgent, routine: now.getTime() < releasedAt ? left - urgent : left }
}

/** How long until the next request may be sent. */
export function waitMs({ nextRequestAt, pausedUntil }: Budget, now: Date): number {
  return Math.max(0, nextRequestAt - now.getTime(), pausedUntil - now.getTime())
}

export function accountShareOf(api: PriceApi): AccountShare {
  const requestsPerSet = asksPerCondition(api) ? 2 : 1
  const part = (share: number): number => Math.max(1, Math.floor(api.limits.perDay * share))
  return {
    requests: part(ACCOUNT_SHARE),
    sets: part(ACCOUNT_SHARE / requestsPerSet),
    urgentSets: part(ACCOUNT_URGENT_SHARE / requestsPerSet),
  }
}
