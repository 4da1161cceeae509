import { type AlertEvent, formatDate, type SetSummary, type Watch } from '@set-tracker/domain'
import { FlashList } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { openSet } from '@/components/sets/open-set'
import { SetRow } from '@/components/sets/SetRow'
import { screenContent, Text, Touchable } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { space } from '@/theme'
import { WatchRow } from './WatchRow'

interface Props {
  header: ReactElement
  watches: Watch[]
  alerts?: AlertEvent[]
  retiringSets?: SetSummary[]
}

function section(title: string, rows: ReactElement[]): ReactElement[] {
  if (rows.length === 0) return []
  const heading = (
    <Text key={title} role="heading" aria-level={2} variant="label" style={styles.heading}>
      {title}
    </Text>
  )
  return [heading, ...rows]
}

function AlertRow({ alert: { message, sentAt, setNumber } }: { alert: AlertEvent }): ReactNode {
  const { now } = usePricingContext()
  return (
    <Touchable style={styles.alert} onPress={setNumber ? () => openSet(setNumber) : undefined}>
      <Text>{message}</Text>
      <Text variant="detail">{formatDate(sentAt, now)}</Text>
    </Touchable>
  )
}

export function AlertsList({ header, watches, alerts = [], retiringSets = [] }: Props): ReactNode {
  const [isScrollEnabled, setScrollEnabled] = useState(true)
  // The keys also keep a half-swiped row from being recycled for another watch.
  const rows = [
    ...section(
      'Your watches',
      watches.map((watch) => (
        <WatchRow key={`watch ${watch.id}`} watch={watch} setScrollEnabled={setScrollEnabled} />
      )),
    ),
    ...section(
      'History',
      alerts.map((alert) => <AlertRow key={`alert ${alert.id}`} alert={alert} />),
    ),
    ...section(
      'Popular sets retiring soon',
      retiringSets.map((set) => <SetRow key={set.setNumber} set={set} />),
    ),
  ]
  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => String(key)}
      renderItem={({ item }) => item}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={rows.length === 0 && styles.fill}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{ disabled: true }}
      scrollEnabled={isScrollEnabled}
    />
  )
}

const styles = StyleSheet.create({
  list: { ...screenContent, flexGrow: 1 },
  fill: { flexGrow: 1 },
  heading: { paddingTop: space.md, paddingBottom: space.xs },
  alert: { paddingVertical: space.sm },
})
