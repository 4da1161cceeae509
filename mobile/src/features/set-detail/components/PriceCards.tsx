import {
  formatAge,
  formatMoney,
  isStale,
  type Money,
  type PartOut,
  SAMPLE_SOURCE,
  type SetSummary,
  toMoney,
  type UnitPrice,
  unitPrice,
} from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Badge, Card, Column, Row, Text } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { useIsPriceUpdating } from '@/hooks/useSet'
import { space } from '@/theme'

/** Three cards fit a phone up to this many characters, as in "$341.20". */
const LONGEST_LARGE_FIGURE = 7
const CARD_MIN_WIDTH = 88
const CHARACTER_WIDTH = 10

interface Figure {
  price: Money | null
  note?: string
  mark?: 'Stale' | 'Estimated'
  source?: string | null
}

function marketFigure(unit: UnitPrice | null, now: Date): Figure {
  if (!unit) return { price: null, note: 'No price' }
  if (unit.basis === 'retail') return { price: unit.price, note: 'from retail', mark: 'Estimated' }
  const { price, fetchedAt, stale, source } = unit
  return { price, source, note: formatAge(fetchedAt, now), mark: stale ? 'Stale' : undefined }
}

function partOutFigure(partOut: PartOut | null, now: Date): Figure {
  if (!partOut) return { price: null, note: 'Not available' }
  const { value, currency, fetchedAt, source, coveragePercent } = partOut
  const age = fetchedAt === null ? 'undated' : formatAge(fetchedAt, now)
  return {
    price: toMoney(value, currency),
    source,
    note: coveragePercent === null ? age : `${age}\n${coveragePercent}% of pieces`,
    mark: fetchedAt !== null && isStale(fetchedAt, now) ? 'Stale' : undefined,
  }
}

export function PriceCards({
  set,
  partOut,
}: {
  set: SetSummary
  partOut: PartOut | null
}): ReactNode {
  const context = usePricingContext()
  const isUpdating = useIsPriceUpdating(set.setNumber)
  const { fontScale } = useWindowDimensions()
  const cards = [
    { label: 'New', ...marketFigure(unitPrice(set, 'new', context), context.now) },
    { label: 'Used', ...marketFigure(unitPrice(set, 'used', context), context.now) },
    { label: 'Part-out', ...partOutFigure(partOut, context.now) },
  ].map((card) => ({ ...card, text: card.price ? formatMoney(card.price) : '—' }))
  const longest = Math.max(...cards.map(({ text }) => text.length))
  const isLong = longest > LONGEST_LARGE_FIGURE
  const flexBasis = Math.max(CARD_MIN_WIDTH, longest * CHARACTER_WIDTH) * fontScale
  const sources = [...new Set(cards.flatMap(({ source }) => source ?? []))]
  const realSources = sources.filter((source) => source !== SAMPLE_SOURCE)

  return (
    <Column gap="sm">
      <Row wrap style={styles.cards}>
        {cards.map(({ label, text, note, mark }, index) => (
          <Card
            key={label}
            role="group"
            aria-label={`${label} price`}
            label={label}
            glow={index === 0}
            style={[styles.card, { flexBasis }]}
          >
            <Text
              variant={isLong ? 'figure' : 'figureLarge'}
              color={index === 0 ? 'accent' : 'heading'}
            >
              {text}
            </Text>
            <Text variant="detail" centered>
              {note}
            </Text>
            {mark && <Badge label={mark} tone="caution" />}
          </Card>
        ))}
      </Row>
      {(sources.length > 0 || isUpdating) && (
        <Row wrap>
          {sources.includes(SAMPLE_SOURCE) && <Badge label={SAMPLE_SOURCE} />}
          {realSources.length > 0 && (
            <Text variant="detail">Prices from {realSources.join(', ')}</Text>
          )}
          {isUpdating && (
            <Text variant="detail" color="accent" aria-live="polite">
              Updating price…
            </Text>
          )}
        </Row>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: {
    flexGrow: 1,
    // A browser does not report enlarged text, so there the figure itself holds the card open.
    minWidth: 'auto',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    paddingVertical: space.snug,
  },
})
