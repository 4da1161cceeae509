import { router, useFocusEffect } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import { type ReactNode, useCallback } from 'react'
import { Button, EmptyState, Loaded, Screen } from '@/components/ui'
import { useAlerts, useMarkAlertsRead } from '../hooks/useAlerts'
import { useRetiringSets } from '../hooks/useRetiringSets'
import { useWatches } from '../hooks/useWatches'
import { AlertsList } from './AlertsList'
import { PushPrompt } from './PushPrompt'

export function AlertsScreen(): ReactNode {
  const watches = useWatches()
  const { data: alerts, refetch: refetchAlerts } = useAlerts()
  const { data: retiringSets, refetch: refetchRetiringSets } = useRetiringSets()

  // With notifications off, nothing else tells this screen that a watch has fired.
  const { refetch: refetchWatches } = watches
  useFocusEffect(
    useCallback(() => {
      for (const refetch of [refetchWatches, refetchAlerts, refetchRetiringSets])
        void refetch({ cancelRefetch: false })
    }, [refetchWatches, refetchAlerts, refetchRetiringSets]),
  )
  useMarkAlertsRead(alerts)

  return (
    <Screen title="Alerts">
      <Loaded query={watches}>
        {(items) => (
          <AlertsList
            watches={items}
            alerts={alerts}
            retiringSets={retiringSets}
            header={
              <>
                <PushPrompt />
                {items.length === 0 && (
                  <EmptyState
                    icon={Bell}
                    title="No watches yet"
                    message="Open a set and watch it, to hear when it is about to retire or is back in stock."
                  >
                    <Button label="Find a set" onPress={() => router.navigate('/explore')} />
                  </EmptyState>
                )}
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  )
}
