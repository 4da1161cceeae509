import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { toast } from 'sonner-native'
import { ConfirmDialog } from '@/components/ui'
import type { CollectionItem } from '@/hooks/useOwnedItems'
import { deleteItem } from '@/services/collection'
import { goBack } from '@/services/navigation'

interface Props {
  item: CollectionItem
  onCancel: () => void
}

export function DeleteDialog({ item, onCancel }: Props): ReactNode {
  const removal = useMutation({ mutationFn: () => deleteItem(item.id) })
  const leave = (): void => {
    toast.success('Deleted from your collection')
    goBack()
  }
  if (removal.isSuccess) return null
  return (
    <ConfirmDialog
      title="Delete this item?"
      message={`${item.quantity} × ${item.set.name} will leave your collection. This cannot be undone.`}
      confirmLabel="Delete"
      busy={removal.isPending}
      error={removal.error?.message}
      onConfirm={() => removal.mutate(undefined, { onSuccess: leave })}
      onCancel={onCancel}
    />
  )
}
