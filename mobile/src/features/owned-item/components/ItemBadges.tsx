import { priceCaveat, SAMPLE_SOURCE, type ValuedItem } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { Badge } from '@/components/ui'
import type { CollectionItem } from '@/hooks/useOwnedItems'

/** What to know before trusting an item's figures. */
export function ItemBadges({ valued }: { valued: ValuedItem<CollectionItem> }): ReactNode {
  const { item, unitPrice } = valued
  const caveat = priceCaveat(valued)
  return (
    <>
      {caveat === 'stale' && <Badge tone="caution" label="Stale" />}
      {caveat === 'estimated' && <Badge tone="caution" label="Estimated" />}
      {item.refusal !== null ? (
        <Badge tone="loss" label="Not saved" />
      ) : (
        item.isWaiting && <Badge tone="accent" label="Waiting to sync" />
      )}
      {unitPrice?.basis === 'quote' && unitPrice.source === SAMPLE_SOURCE && (
        <Badge label={SAMPLE_SOURCE} />
      )}
    </>
  )
}
