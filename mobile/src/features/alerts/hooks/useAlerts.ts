import { type AlertEvent, watchesApi } from '@set-tracker/domain'
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { callApi } from '@/services/api'
import { queryClient } from '@/services/query-client'
import { useSessionStore } from '@/stores/session'

export const ALERTS_KEY = ['alerts']

export function useAlerts(): UseQueryResult<AlertEvent[]> {
  return useQuery({
    queryKey: ALERTS_KEY,
    queryFn: async () => (await callApi(watchesApi.listAlerts, {})).items,
    meta: { persist: true },
  })
}

export function useAreNotificationsOn(): boolean {
  return useSessionStore((session) => session.user?.notificationsEnabled ?? false)
}

/** The number for the tab's badge, or nothing when there should be no badge. */
export function useAlertsBadge(): number | undefined {
  const unread = useAlerts().data?.filter((alert) => !alert.isRead).length ?? 0
  return useAreNotificationsOn() && unread > 0 ? unread : undefined
}

/** Marks alerts as read while the calling screen is in front. */
export function useMarkAlertsRead(alerts: AlertEvent[] | undefined): void {
  const newestUnreadAt = alerts?.find((alert) => !alert.isRead)?.sentAt
  const { mutate } = useMutation({
    mutationFn: (upTo: string) => callApi(watchesApi.markAlertsRead, { body: { upTo } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ALERTS_KEY }),
  })
  useFocusEffect(
    useCallback(() => {
      if (newestUnreadAt) mutate(newestUnreadAt)
    }, [mutate, newestUnreadAt]),
  )
}
