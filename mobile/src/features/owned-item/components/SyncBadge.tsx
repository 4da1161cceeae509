import type { ReactNode } from 'react'
import { Badge } from '@/components/ui'
import type { CollectionItem } from '@/hooks/useOwnedItems'

/** Shows while the server does not have an item's last change. */
export function SyncBadge({ item }: { item: CollectionItem }): ReactNode {
  if (item.refusal !== null) return <Badge tone="loss" label="Not saved" />
  return item.isWaiting && <Badge tone="accent" label="Waiting to sync" />
}
