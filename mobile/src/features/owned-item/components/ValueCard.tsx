import {
  formatMoney,
  isSamplePrice,
  priceCaveat,
  SAMPLE_SOURCE,
  valueItem,
} from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { Badge, Card, Column, Row, Text } from '@/components/ui'
import type { CollectionItem } from '@/hooks/useOwnedItems'
import { usePricingContext } from '@/hooks/usePricingContext'
import { describeSum, explainGain } from '../wording'
import { GainAndCost } from './GainAndCost'
import { HeadlineFigure } from './HeadlineFigure'
import { SyncBadge } from './SyncBadge'

/** An item's value and gain, with the sum behind them. */
export function ValueCard({ item }: { item: CollectionItem }): ReactNode {
  const context = usePricingContext()
  const valued = valueItem(item, context)
  const caveat = priceCaveat(valued)
  const gainNote = explainGain(valued)
  return (
    <Card glow>
      <Row wrap>
        <Text variant="label">Current value</Text>
        {caveat === 'stale' && <Badge tone="caution" label="Stale" />}
        {caveat === 'estimated' && <Badge tone="caution" label="Estimated" />}
        {isSamplePrice(valued.unitPrice) && <Badge label={SAMPLE_SOURCE} />}
        <SyncBadge item={item} />
      </Row>
      <Column>
        <HeadlineFigure>{valued.value ? formatMoney(valued.value) : 'No price'}</HeadlineFigure>
        <Text variant="detail">{describeSum(valued, context.now)}</Text>
      </Column>
      {valued.cost && <GainAndCost of={valued} />}
      {gainNote !== null && <Text variant="detail">{gainNote}</Text>}
    </Card>
  )
}
