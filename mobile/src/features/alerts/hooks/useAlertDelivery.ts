import type { AlertEvent } from '@set-tracker/domain'
import { useEffect } from 'react'
import { toast } from 'sonner-native'
import { setQueryKey } from '@/hooks/useSet'
import { pushGateway } from '@/services/push'
import { queryClient } from '@/services/query-client'
import { ALERTS_KEY, useAreNotificationsOn } from './useAlerts'
import { askForPush, usePushPermission } from './usePushPermission'
import { RETIRING_SETS_KEY } from './useRetiringSets'
import { WATCHES_KEY } from './useWatches'

const TOAST_MS = 6000

function announce({ id, message, setNumber }: AlertEvent): void {
  toast.info(message, { id, duration: TOAST_MS })
  const setKeys = setNumber ? [setQueryKey(setNumber)] : []
  for (const queryKey of [ALERTS_KEY, WATCHES_KEY, RETIRING_SETS_KEY, ...setKeys])
    void queryClient.invalidateQueries({ queryKey })
}

/** Shows each alert as it arrives, on whichever screen is open. Call it once, when signed in. */
export function useAlertDelivery(): void {
  const areNotificationsOn = useAreNotificationsOn()
  const isRefused = usePushPermission((permission) => permission.isRefused)

  useEffect(() => {
    if (areNotificationsOn) void askForPush()
  }, [areNotificationsOn])
  useEffect(() => {
    if (areNotificationsOn && !isRefused) return pushGateway.onReceive(announce)
  }, [areNotificationsOn, isRefused])
}
