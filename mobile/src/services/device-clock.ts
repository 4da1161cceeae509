import { healthApi } from '@set-tracker/domain'
import type { CallApi } from './api-client'

/** A reply may take ten seconds, so a smaller difference between two clocks proves nothing. */
const LEAST_CHANGE_MS = 15_000

/** A reading of the device's clock. */
export interface Moment {
  madeAt: number
  /** The reading less the app's running time. A restart, a sleep or a new setting moves it. */
  clockOrigin: number
}

/** A moment at which the server's time was known too. */
export type ClockCheck = Moment & { serverTime: number }

export function readClock(): Moment {
  const madeAt = Date.now()
  return { madeAt, clockOrigin: Math.round(madeAt - performance.now()) }
}

/** True when the clock cannot have been changed between two moments. */
export function isSameClock(first: Moment, second: Moment): boolean {
  return Math.abs(first.clockOrigin - second.clockOrigin) < LEAST_CHANGE_MS
}

/** A device cannot tell a sleep from a clock set forward. The server's clock can. */
export async function checkClock(callApi: CallApi, now: () => Moment): Promise<ClockCheck> {
  const asked = now()
  const reply = await callApi(healthApi.getTime, {})
  const answered = now()
  if (Math.abs(answered.madeAt - asked.madeAt) > LEAST_CHANGE_MS) {
    throw new Error("The app was paused while it read the server's clock.")
  }
  return { ...answered, serverTime: Date.parse(reply.now) }
}

/** A moment from before `latest`, as the clock is set now. `previous` is the check before that. */
export function onCurrentClock(
  moment: Moment,
  previous: ClockCheck | null,
  latest: ClockCheck,
): Moment {
  const { madeAt } = moment
  const unmoved = { madeAt, clockOrigin: latest.clockOrigin }
  if (!previous || isSameClock(moment, latest)) return unmoved
  const change = latest.madeAt - previous.madeAt - (latest.serverTime - previous.serverTime)
  if (Math.abs(change) < LEAST_CHANGE_MS) return unmoved

  const fallsBetweenChecks = madeAt >= previous.madeAt && madeAt + change <= latest.madeAt
  const wasBeforeChange = isSameClock(moment, previous) || fallsBetweenChecks
  return wasBeforeChange ? { ...unmoved, madeAt: madeAt + change } : unmoved
}
