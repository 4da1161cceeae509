import { formatCount } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { toast } from 'sonner-native'
import { ConfirmDialog } from '@/components/ui'
import { useUndoImport } from '../hooks/useImport'

interface Props {
  importId: string
  itemCount: number
  onUndone: () => void
  onCancel: () => void
}

export function UndoDialog({ importId, itemCount, onUndone, onCancel }: Props): ReactNode {
  const undo = useUndoImport()
  const items = formatCount(itemCount, 'item')
  function finish(): void {
    toast.success('Import undone')
    onUndone()
  }
  return (
    <ConfirmDialog
      title="Undo this import?"
      message={`This removes the ${items} that it added, even where you have edited them since. The rest of your collection stays.`}
      confirmLabel={`Remove ${items}`}
      busy={undo.isPending}
      error={undo.error?.message}
      onConfirm={() => undo.mutate(importId, { onSuccess: finish })}
      onCancel={onCancel}
    />
  )
}
