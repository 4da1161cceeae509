import {
  type CurrencyTotal,
  formatDate,
  formatMoney,
  isSamplePrice,
  mostlyStaleSince,
  type PriceCaveat,
  SAMPLE_SOURCE,
} from '@set-tracker/domain'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Badge, Card, Column, Row, Text } from '@/components/ui'
import { GainAndCost, HeadlineFigure } from '@/features/owned-item'
import { usePricingContext } from '@/hooks/usePricingContext'
import { colors, space } from '@/theme'
import type { PortfolioItem } from '../list-rows'
import { describeCoverage, explainMissingGains } from '../wording'
import { CaveatFilters } from './CaveatFilters'
import { ValueHistory } from './ValueHistory'

interface Props {
  items: readonly PortfolioItem[]
  totals: readonly CurrencyTotal[]
  caveat: PriceCaveat | null
  onCaveatChange: (caveat: PriceCaveat | null) => void
}

/** One total per currency, since currencies are never added. The first with a value leads. */
export const TotalsCard = memo(function TotalsCard({
  items,
  totals,
  caveat,
  onCaveatChange,
}: Props): ReactNode {
  const { now } = usePricingContext()
  const valued = totals.filter(({ value }) => value)
  const lead = valued[0] ?? totals[0]
  if (!lead) return null

  const others = totals.filter((total) => total !== lead && (total.value ?? total.cost))
  const isSample = items.some(({ unitPrice }) => isSamplePrice(unitPrice))
  const staleSince = mostlyStaleSince(items)
  const filters = <CaveatFilters items={items} value={caveat} onChange={onCaveatChange} />
  return (
    <Card glow role="region" aria-label="Totals">
      <Column gap="xs">
        <Row spread wrap>
          <Text variant="label">
            {others.length > 0 ? `Total value in ${lead.currency}` : 'Total value'}
          </Text>
          {isSample && <Badge label={SAMPLE_SOURCE} />}
        </Row>
        <HeadlineFigure>{lead.value ? formatMoney(lead.value) : 'No price'}</HeadlineFigure>
        <Note>
          {staleSince && `Most prices are from ${formatDate(staleSince, now)} or before.`}
        </Note>
        <Returns total={lead} />
      </Column>
      {others.map((total) => (
        <Column key={total.currency} gap="xs" style={styles.other}>
          {total.value && (
            <Row spread wrap>
              <Text variant="label">{`Total value in ${total.currency}`}</Text>
              <Text variant="figureLarge">{formatMoney(total.value)}</Text>
            </Row>
          )}
          <Returns total={total} />
        </Column>
      ))}
      <Note>{explainMissingGains(items)}</Note>
      {valued.length > 0 ? (
        <ValueHistory totals={valued} hasSampleLabel={isSample}>
          {filters}
        </ValueHistory>
      ) : (
        filters
      )}
    </Card>
  )
})

function Returns({ total }: { total: CurrencyTotal }): ReactNode {
  if (!total.cost) return null
  return (
    <>
      <GainAndCost of={total} />
      <Note>{describeCoverage(total)}</Note>
    </>
  )
}

function Note({ children }: { children: string | null }): ReactNode {
  return children && <Text variant="detail">{children}</Text>
}

const styles = StyleSheet.create({
  other: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
})
