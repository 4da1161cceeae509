import { FALLBACK_CURRENCY, MINUTE_MS, type PricingContext } from '@set-tracker/domain'
import { useMemo } from 'react'
import { create } from 'zustand'
import { useSessionStore } from '@/stores/session'

const CLOCK_TICK_MS = 5 * MINUTE_MS

const useClock = create(() => ({ now: new Date() }))

/** Keeps prices ageing while the app stays open. Returns the function that stops it. */
export function startPricingClock(): () => void {
  const timer = setInterval(() => useClock.setState({ now: new Date() }), CLOCK_TICK_MS)
  return () => clearInterval(timer)
}

/** The user's currency and the time, which valuation needs. It changes rarely, so memoise on it. */
export function usePricingContext(): PricingContext {
  const currency = useSessionStore((session) => session.user?.currency ?? FALLBACK_CURRENCY)
  const now = useClock((clock) => clock.now)
  return useMemo(() => ({ currency, now }), [currency, now])
}
