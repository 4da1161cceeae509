import LogOut from 'lucide-react-native/icons/log-out'
import { type ReactNode, useState } from 'react'
import { Button, Column, ConfirmDialog } from '@/components/ui'
import { useUnsentCount } from '@/services/collection'
import { useDeleteAccount, useSignOut } from '../hooks/useAccount'

function unsentWarning(count: number): string {
  return count === 1
    ? '1 change has not reached the server. It will be lost if you sign out now.'
    : `${count} changes have not reached the server. They will be lost if you sign out now.`
}

export function AccountActions({ email }: { email: string }): ReactNode {
  const [question, setQuestion] = useState<'signOut' | 'delete' | null>(null)
  const unsentCount = useUnsentCount()
  const signOut = useSignOut()
  const deletion = useDeleteAccount()

  function dismiss(): void {
    setQuestion(null)
    deletion.reset()
  }

  return (
    <Column gap="sm">
      <Button
        kind="neutral"
        icon={LogOut}
        label="Sign out"
        busy={signOut.isPending}
        onPress={() => (unsentCount > 0 ? setQuestion('signOut') : signOut.mutate())}
      />
      <Button kind="danger" label="Delete account" onPress={() => setQuestion('delete')} />
      {question === 'signOut' && (
        <ConfirmDialog
          title="Sign out?"
          message={
            unsentCount > 0 ? unsentWarning(unsentCount) : 'Your changes have now been sent.'
          }
          confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out now'}
          busy={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onCancel={dismiss}
        />
      )}
      {question === 'delete' && (
        <ConfirmDialog
          title="Delete your account?"
          message={`This removes ${email} with its collection, history, watches and alerts. It cannot be undone.`}
          confirmLabel="Delete everything"
          busy={deletion.isPending}
          error={deletion.error?.message}
          onConfirm={() => deletion.mutate()}
          onCancel={dismiss}
        />
      )}
    </Column>
  )
}
