import { type CurrencyTotal, formatCount, formatMoney, SAMPLE_SOURCE } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { Badge, Card, Column, Row, Text } from '@/components/ui'
import { GainAndCost, HeadlineFigure } from '@/features/owned-item'
import type { PortfolioItem } from '../list-rows'
import { ValueHistory } from './ValueHistory'

interface Props {
  items: readonly PortfolioItem[]
  totals: readonly CurrencyTotal[]
  children: ReactNode
}

/** One total per currency, since currencies are never added. Those with a value lead. */
export function TotalsCard({ items, totals, children }: Props): ReactNode {
  const valued = totals.filter(({ value }) => value)
  const ordered = [...valued, ...totals.filter(({ value }) => !value)]
  const isSample = items.some(
    ({ unitPrice }) => unitPrice?.basis === 'quote' && unitPrice.source === SAMPLE_SOURCE,
  )
  return (
    <Card glow role="region" aria-label="Totals">
      {ordered.map((total, index) => (
        <Column key={total.currency} gap="xs">
          <Row spread wrap>
            <Text variant="label">
              {totals.length > 1 ? `Total value in ${total.currency}` : 'Total value'}
            </Text>
            {isSample && index === 0 && <Badge label={SAMPLE_SOURCE} />}
          </Row>
          <HeadlineFigure>{total.value ? formatMoney(total.value) : '—'}</HeadlineFigure>
          <GainAndCost of={total} />
          {total.itemsWithGain < total.itemCount && (
            <Text variant="detail">{`Gain covers ${total.itemsWithGain} of ${formatCount(total.itemCount, 'item')}`}</Text>
          )}
        </Column>
      ))}
      {valued.length > 0 ? <ValueHistory totals={valued}>{children}</ValueHistory> : children}
    </Card>
  )
}
