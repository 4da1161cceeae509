import { formatDate } from '@set-tracker/domain'
import { router, useFocusEffect } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import { type ReactNode, useCallback, useState } from 'react'
import { StyleSheet } from 'react-native'
import { openSet } from '@/components/sets/open-set'
import { SetRow } from '@/components/sets/SetRow'
import {
  Button,
  Column,
  EmptyState,
  Loaded,
  Screen,
  ScreenScroll,
  Text,
  Touchable,
} from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { space } from '@/theme'
import { useAlerts, useMarkAlertsRead } from '../hooks/useAlerts'
import { useRetiringSets } from '../hooks/useRetiringSets'
import { useWatches } from '../hooks/useWatches'
import { PushPrompt } from './PushPrompt'
import { WatchRow } from './WatchRow'

function Section({ title, children }: { title: string; children?: ReactNode[] }): ReactNode {
  if (!children?.length) return null
  return (
    <Column gap="xs">
      <Text role="heading" aria-level={2} variant="label">
        {title}
      </Text>
      {children}
    </Column>
  )
}

export function AlertsScreen(): ReactNode {
  const { now } = usePricingContext()
  const watches = useWatches()
  const { data: alerts, refetch: refetchAlerts } = useAlerts()
  const { data: retiringSets, refetch: refetchRetiringSets } = useRetiringSets()
  const [isScrollEnabled, setScrollEnabled] = useState(true)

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
          <ScreenScroll scrollEnabled={isScrollEnabled}>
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
            <Section title="Your watches">
              {items.map((watch) => (
                <WatchRow key={watch.id} watch={watch} setScrollEnabled={setScrollEnabled} />
              ))}
            </Section>
            <Section title="History">
              {alerts?.map(({ id, message, sentAt, setNumber }) => (
                <Touchable
                  key={id}
                  style={styles.alert}
                  onPress={setNumber ? () => openSet(setNumber) : undefined}
                >
                  <Text>{message}</Text>
                  <Text variant="detail">{formatDate(sentAt, now)}</Text>
                </Touchable>
              ))}
            </Section>
            <Section title="Popular sets retiring soon">
              {retiringSets?.map((set) => (
                <SetRow key={set.setNumber} set={set} />
              ))}
            </Section>
          </ScreenScroll>
        )}
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({ alert: { paddingVertical: space.sm } })
