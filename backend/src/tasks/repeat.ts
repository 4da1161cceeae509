import { setTimeout as sleep } from 'node:timers/promises'

/** Resolves early, and quietly, when the signal aborts. */
export function pause(ms: number, signal: AbortSignal): Promise<void> {
  return sleep(ms, undefined, { signal }).catch(() => undefined)
}

/** Does the work now, and again after each pause, until the signal aborts. */
export async function repeat(
  work: () => Promise<unknown>,
  pauseMs: number,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await work()
    await pause(pauseMs, signal)
  }
}
