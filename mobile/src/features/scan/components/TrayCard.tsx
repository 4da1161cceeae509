import { formatCount, formatMoney, SAMPLE_SOURCE } from '@set-tracker/domain'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Badge, Button, Card, ListRow, Picture, Row, Text } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { space, textStyles } from '@/theme'
import { groupBoxes, valueBoxes } from '../tray'
import { removeBoxes, type Tray, useTray } from '../tray-store'
import { BoxRow } from './BoxRow'
import { TrayReview } from './TrayReview'

function RunningValue({ boxes, condition }: Tray): ReactNode {
  const { items, totals } = valueBoxes(boxes, condition, usePricingContext())
  const prices = items.flatMap(({ unitPrice }) => unitPrice ?? [])
  const quotes = prices.filter((price) => price.basis === 'quote')
  const values = totals.flatMap(({ value }) => (value ? [formatMoney(value)] : []))
  return (
    <Row wrap gap="xs" style={styles.value}>
      {quotes.some(({ source }) => source === SAMPLE_SOURCE) && <Badge label={SAMPLE_SOURCE} />}
      {quotes.some(({ stale }) => stale) && <Badge tone="caution" label="Stale" />}
      {quotes.length < prices.length && <Badge tone="caution" label="Estimated" />}
      <Text variant="figure">{values.join(' + ') || 'No price'}</Text>
    </Row>
  )
}

/**
 * The running count and value of Scan many, with the newest box. It is as tall empty as full, so
 * that Capture stays under the thumb.
 */
export function TrayCard(): ReactNode {
  const tray = useTray()
  const [isReviewing, setReviewing] = useState(false)
  const newestId = tray.boxes.at(-1)?.id ?? ''
  const newestLine = groupBoxes(tray.boxes).find(({ boxIds }) => boxIds.includes(newestId))
  if (isReviewing && !newestLine) setReviewing(false)

  return (
    <Card glow style={styles.card}>
      <Row spread wrap aria-live="polite" style={styles.summary}>
        <Text variant="label">{formatCount(tray.boxes.length, 'box', 'boxes')}</Text>
        {newestLine && <RunningValue {...tray} />}
      </Row>
      {newestLine ? (
        <BoxRow
          line={newestLine}
          titleLines={1}
          trailing={
            <Button
              compact
              kind="link"
              label="Undo"
              style={styles.undo}
              onPress={() => removeBoxes([newestId])}
            />
          }
        />
      ) : (
        <ListRow
          title="No boxes yet"
          detail="Capture one after another."
          leading={<Picture url={null} />}
        />
      )}
      <Button
        compact
        label="Review and add"
        disabled={!newestLine}
        onPress={() => setReviewing(true)}
      />
      {isReviewing && <TrayReview onClose={() => setReviewing(false)} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.snug },
  summary: { minHeight: textStyles.figure.lineHeight },
  value: { flexShrink: 1 },
  undo: { paddingHorizontal: space.xs },
})
