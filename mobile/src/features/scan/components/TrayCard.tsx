import { formatCount, formatMoney, SAMPLE_SOURCE } from '@set-tracker/domain'
import { type ReactNode, useState } from 'react'
import { Badge, Button, Card, Row, Text } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { valueBoxes } from '../tray'
import { removeBoxes, useTray } from '../tray-store'
import { BoxRow } from './BoxRow'
import { TrayReview } from './TrayReview'

/** The running count and value of Scan many, with the newest box. */
export function TrayCard(): ReactNode {
  const { boxes, condition } = useTray()
  const { items, totals } = valueBoxes(boxes, condition, usePricingContext())
  const [isReviewing, setReviewing] = useState(false)
  const newest = boxes.at(-1)
  if (!newest) {
    if (isReviewing) setReviewing(false)
    return (
      <Card label="No boxes yet">
        <Text>Capture one box after another, then add them all at once.</Text>
      </Card>
    )
  }

  const prices = items.flatMap(({ unitPrice }) => unitPrice ?? [])
  const quotes = prices.filter((price) => price.basis === 'quote')
  const values = totals.flatMap(({ value }) => (value ? [formatMoney(value)] : []))
  return (
    <Card glow>
      <Row spread wrap aria-live="polite">
        <Text variant="label">{formatCount(boxes.length, 'box', 'boxes')}</Text>
        <Row wrap>
          {quotes.some(({ source }) => source === SAMPLE_SOURCE) && <Badge label={SAMPLE_SOURCE} />}
          {quotes.some(({ stale }) => stale) && <Badge tone="caution" label="Stale" />}
          {quotes.length < prices.length && <Badge tone="caution" label="Estimated" />}
          <Text variant="figure">{values.join(' + ') || 'No price'}</Text>
        </Row>
      </Row>
      <BoxRow
        box={newest}
        trailing={
          <Button compact kind="link" label="Undo" onPress={() => removeBoxes([newest.id])} />
        }
      />
      <Button label="Review and add" onPress={() => setReviewing(true)} />
      {isReviewing && <TrayReview onClose={() => setReviewing(false)} />}
    </Card>
  )
}
