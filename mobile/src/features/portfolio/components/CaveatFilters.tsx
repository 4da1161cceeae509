import { PRICE_CAVEATS, priceCaveat, type PriceCaveat } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { Badge, Row, Touchable } from '@/components/ui'
import type { PortfolioItem } from '../list-rows'

interface Props {
  items: readonly PortfolioItem[]
  value: PriceCaveat | null
  onChange: (caveat: PriceCaveat | null) => void
}

/** Counts the items whose value is less than certain. A tap shows only those. */
export function CaveatFilters({ items, value, onChange }: Props): ReactNode {
  const counts = PRICE_CAVEATS.map((caveat) => ({
    caveat,
    count: items.filter((valued) => priceCaveat(valued) === caveat).length,
  })).filter(({ count }) => count > 0)
  if (counts.length === 0) return null
  return (
    <Row wrap style={{ flexShrink: 1, rowGap: 0 }}>
      {counts.map(({ caveat, count }) => (
        <Touchable
          key={caveat}
          role="checkbox"
          aria-checked={caveat === value}
          onPress={() => onChange(caveat === value ? null : caveat)}
        >
          <Badge
            tone={caveat === value ? 'accent' : 'caution'}
            label={`${count.toLocaleString('en-US')} ${caveat}`}
          />
        </Touchable>
      ))}
    </Row>
  )
}
