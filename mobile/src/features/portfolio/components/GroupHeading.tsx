import { formatMoney, type ItemGroup } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column, Row, Text } from '@/components/ui'
import { space } from '@/theme'

export function GroupHeading({ group }: { group: ItemGroup<unknown> }): ReactNode {
  return (
    <Row accessible spread role="heading" aria-level={2} style={styles.heading}>
      <Text variant="label" style={styles.title}>{`${group.title} · ${group.items.length}`}</Text>
      <Column style={styles.subtotals}>
        {group.totals.map(
          ({ currency, value }) =>
            value && (
              <Text key={currency} variant="figureSmall" color="secondary">
                {formatMoney(value)}
              </Text>
            ),
        )}
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.md },
  title: { flexShrink: 1 },
  subtotals: { alignItems: 'flex-end' },
})
