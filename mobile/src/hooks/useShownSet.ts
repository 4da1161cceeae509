import { type PartOut, quotedPartOut, type SetDetail, type SetSummary } from '@set-tracker/domain'
import { useMemo } from 'react'
import { isUnreachable } from '@/services/api-error'
import { findCachedSet } from '@/services/offline-catalogue'
import { usePricingContext } from './usePricingContext'
import { useSet } from './useSet'

interface ShownSet {
  data: SetSummary | undefined
  detail: SetDetail | undefined
  partOut: PartOut | null
  error: Error | null
  refetch: () => unknown
}

/** The server's detail or, while that is loading or out of reach, what the device knows. */
export function useShownSet(setNumber: string): ShownSet {
  const { data: detail, error, refetch } = useSet(setNumber)
  const { currency } = usePricingContext()
  const needsCache = !detail && (!error || isUnreachable(error))
  const cached = useMemo(
    () => (needsCache ? findCachedSet(setNumber) : undefined),
    [needsCache, setNumber],
  )
  const partOut = detail?.partOut ?? (cached ? quotedPartOut(cached, currency) : null)
  return { data: detail ?? cached, detail, partOut, error, refetch }
}
