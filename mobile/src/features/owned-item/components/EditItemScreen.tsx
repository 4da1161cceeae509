import type { ReactNode } from 'react'
import { updateItem } from '@/services/collection'
import { ItemForm } from './ItemForm'
import { WithOwnedItem } from './WithOwnedItem'

const TITLE = 'Edit item'

export function EditItemScreen(): ReactNode {
  return (
    <WithOwnedItem title={TITLE}>
      {(item) => (
        <ItemForm
          title={TITLE}
          set={item.set}
          initial={item}
          onSave={(fields) => updateItem(item.id, fields)}
        />
      )}
    </WithOwnedItem>
  )
}
