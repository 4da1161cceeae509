import { formatCount, formatMoney, type ImportPreview, toMoney } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card, Column, Row, Text } from '@/components/ui'

type Totals = ImportPreview['totals']

function Sum({
  label,
  of,
  totals,
}: {
  label: string
  of: 'value' | 'cost'
  totals: Totals
}): ReactNode {
  const sums = totals.flatMap(({ currency, [of]: amount }) =>
    amount === null ? [] : formatMoney(toMoney(amount, currency)),
  )
  return (
    <Column>
      <Text variant="label">{label}</Text>
      <Text variant="figure">{sums.join('\n') || 'Unknown'}</Text>
    </Column>
  )
}

interface Props {
  name: string
  preview: ImportPreview
  skippedCount: number
}

export function SummaryCard({ name, preview: { items, totals }, skippedCount }: Props): ReactNode {
  const copies = items.reduce((sum, { quantity }) => sum + quantity, 0)
  return (
    <Card glow role="region" aria-label="Import totals">
      <Column>
        <Text variant="detail" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="title">{formatCount(items.length, 'item')}</Text>
        <Text variant="detail">
          {formatCount(copies, 'copy', 'copies')}
          {skippedCount > 0 && (
            <Text variant="detail" color="caution">
              {` · ${formatCount(skippedCount, 'line')} skipped`}
            </Text>
          )}
        </Text>
      </Column>
      <Row gap="lg" wrap style={styles.sums}>
        <Sum label="Value" of="value" totals={totals} />
        <Sum label="Cost" of="cost" totals={totals} />
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({ sums: { alignItems: 'flex-start' } })
