import { formatMoney, SAMPLE_SOURCE, type SetSummary, unitPrice } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Badge, Column, ListRow, Picture, Text } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { StatusBadge } from './StatusBadge'

/** "10300-1 · Icons · 2022" */
export function describeSet({ setNumber, theme, year }: SetSummary): string {
  return [setNumber, theme, year].filter((fact) => fact !== null).join(' · ')
}

interface Props {
  set: SetSummary
  onPress: () => void
  /** Takes the place of the new price. */
  trailing?: ReactNode
}

export function SetRow({ set, onPress, trailing }: Props): ReactNode {
  const price = unitPrice(set, 'new', usePricingContext())
  const quote = price?.basis === 'quote' ? price : null
  const figure = price && (
    <Column style={styles.price}>
      <Text variant="figure">{formatMoney(price.price)}</Text>
      {quote?.source === SAMPLE_SOURCE ? (
        <Badge label={SAMPLE_SOURCE} />
      ) : (
        <Text variant="detail" color={quote?.stale ? 'caution' : 'secondary'}>
          {!quote ? 'retail' : quote.stale ? 'new, stale' : 'new'}
        </Text>
      )}
    </Column>
  )
  return (
    <ListRow
      title={set.name}
      detail={describeSet(set)}
      leading={<Picture url={set.imageUrl} />}
      badges={set.status === 'retiring_soon' && <StatusBadge status={set.status} />}
      trailing={trailing ?? figure}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({ price: { alignItems: 'flex-end' } })
