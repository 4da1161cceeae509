import {
  formatMoney,
  SAMPLE_SOURCE,
  type SetSummary,
  type UnitPrice,
  unitPrice,
} from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column, ListRow, Picture, Text } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { openSet } from './open-set'
import { StatusBadge } from './StatusBadge'

/** "10300-1 · Icons · 2022" */
export function describeSet({ setNumber, theme, year }: SetSummary): string {
  return [setNumber, theme, year].filter((fact) => fact !== null).join(' · ')
}

function describeBasis(price: UnitPrice): string {
  if (price.basis === 'retail') return 'Retail'
  if (price.source === SAMPLE_SOURCE) return SAMPLE_SOURCE
  return price.stale ? 'New, stale' : 'New'
}

interface Props {
  set: SetSummary
  /** Opens Set Detail by default. */
  onPress?: () => void
  /** Takes the place of the new price. */
  trailing?: ReactNode
}

export function SetRow({ set, onPress, trailing }: Props): ReactNode {
  const price = unitPrice(set, 'new', usePricingContext())
  const figure = price && (
    <Column style={styles.price}>
      <Text variant="figure">{formatMoney(price.price)}</Text>
      <Text
        variant="detail"
        color={price.basis === 'quote' && price.stale ? 'caution' : 'secondary'}
      >
        {describeBasis(price)}
      </Text>
    </Column>
  )
  return (
    <ListRow
      title={set.name}
      detail={describeSet(set)}
      leading={<Picture url={set.imageUrl} />}
      badges={set.status === 'retiring_soon' && <StatusBadge status={set.status} />}
      trailing={trailing ?? figure}
      onPress={onPress ?? (() => openSet(set.setNumber))}
    />
  )
}

const styles = StyleSheet.create({ price: { alignItems: 'flex-end' } })
