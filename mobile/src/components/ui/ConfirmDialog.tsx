import type { ReactNode } from 'react'
import { Button } from './Button'
import { Dialog } from './Dialog'
import { ErrorText } from './Field'
import { Column } from './layout'
import { Text } from './Text'

interface Props {
  title: string
  message: string
  confirmLabel: string
  busy?: boolean
  error?: string
  onConfirm: () => void
  onCancel: () => void
}

/** Asks before something that cannot be taken back. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  busy,
  error,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  return (
    <Dialog title={title} onClose={onCancel}>
      <Text>{message}</Text>
      <ErrorText>{error}</ErrorText>
      <Column gap="sm">
        <Button kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
        <Button kind="neutral" label="Cancel" onPress={onCancel} />
      </Column>
    </Dialog>
  )
}
