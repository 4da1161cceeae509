import { type ReactNode, useState } from 'react'
import type { CollectionItem } from '@/hooks/useOwnedItems'
import { DeleteDialog } from './DeleteDialog'
import { ItemDetail, TITLE } from './ItemDetail'
import { WithOwnedItem } from './WithOwnedItem'

export function OwnedItemScreen(): ReactNode {
  const [doomed, setDoomed] = useState<CollectionItem | null>(null)
  // A queued delete takes the item out of the collection at once, so its screen is kept from here.
  const show = (item: CollectionItem) => <ItemDetail item={item} onDelete={() => setDoomed(item)} />
  return (
    <>
      <WithOwnedItem title={TITLE} fallback={doomed}>
        {show}
      </WithOwnedItem>
      {doomed && <DeleteDialog item={doomed} onCancel={() => setDoomed(null)} />}
    </>
  )
}
