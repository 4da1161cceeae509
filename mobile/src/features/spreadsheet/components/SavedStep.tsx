import { formatCount, type ImportReply } from '@set-tracker/domain'
import { router } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { type ReactNode, useState } from 'react'
import { Button, EmptyState, ScreenScroll } from '@/components/ui'
import { UndoDialog } from './UndoDialog'

interface Props {
  saved: ImportReply
  onRestart: () => void
}

export function SavedStep({ saved: { id, added, skipped }, onRestart }: Props): ReactNode {
  const [isUndoing, setIsUndoing] = useState(false)
  const leftOut = skipped.length > 0 ? `${formatCount(skipped.length, 'line')} skipped. ` : ''
  return (
    <ScreenScroll>
      <EmptyState
        icon={CircleCheck}
        title={`${formatCount(added, 'item')} added`}
        message={`${leftOut}You can also undo this later, under Import in your profile.`}
      >
        <Button label="See your portfolio" onPress={() => router.dismissTo('/')} />
        <Button kind="neutral" label="Undo" onPress={() => setIsUndoing(true)} />
        <Button kind="link" label="Import another" onPress={onRestart} />
      </EmptyState>
      {isUndoing && id && (
        <UndoDialog
          importId={id}
          itemCount={added}
          onUndone={onRestart}
          onCancel={() => setIsUndoing(false)}
        />
      )}
    </ScreenScroll>
  )
}
