import { formatCount } from '@set-tracker/domain'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import {
  Button,
  EmptyState,
  ErrorText,
  Screen,
  ScreenScroll,
  Skeleton,
  Text,
} from '@/components/ui'
import { isUnreachable } from '@/services/api-error'
import { discardDraft, type Draft } from '../draft'
import { type PreviewReply, type SaveImport, usePreview } from '../hooks/useImport'
import { PreviewList } from './PreviewList'
import { hasOpenQuestion } from './Questions'

interface Props {
  draft: Draft
  save: SaveImport
}

function PreviewProblem({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  return (
    <ScreenScroll>
      {isUnreachable(error) ? (
        <EmptyState
          icon={WifiOff}
          title="Cannot connect"
          message="An import needs a connection. Your file and your choices are kept."
        >
          <Button kind="secondary" label="Try again" onPress={onRetry} />
        </EmptyState>
      ) : (
        <EmptyState icon={CircleAlert} title="Cannot import this" message={error.message}>
          <Button kind="secondary" label="Choose other rows" onPress={discardDraft} />
        </EmptyState>
      )}
    </ScreenScroll>
  )
}

function SaveBar({
  draft,
  save,
  reply: { added, skipped, preview },
  isUpdating,
}: Props & { reply: PreviewReply; isUpdating: boolean }): ReactNode {
  const isWaiting = hasOpenQuestion(preview, draft.corrections)
  const unchosen = skipped.filter(({ variantsOf }) => variantsOf).length
  const caution = isWaiting
    ? 'Answer the marked questions to save.'
    : unchosen > 0 && `Choose a set for ${formatCount(unchosen, 'line')}, or save without.`
  const failure = save.variables?.id === draft.id ? save.error : null
  return (
    <>
      <ErrorText>{failure?.message}</ErrorText>
      {caution && (
        <Text variant="detail" color="caution" centered>
          {caution}
        </Text>
      )}
      <Button
        label={added > 0 ? `Save ${formatCount(added, 'item')}` : 'Save'}
        busy={save.isPending || isUpdating}
        disabled={isWaiting || added === 0}
        onPress={() => save.mutate(draft)}
      />
    </>
  )
}

export function PreviewStep({ draft, save }: Props): ReactNode {
  const { data: reply, error, isPlaceholderData, refetch } = usePreview(draft)
  return (
    <Screen
      back
      title="Check the import"
      actions={
        <Button
          compact
          kind="link"
          label="Cancel"
          disabled={save.isPending}
          onPress={discardDraft}
        />
      }
      footer={
        reply && <SaveBar draft={draft} save={save} reply={reply} isUpdating={isPlaceholderData} />
      }
    >
      {reply ? (
        <PreviewList draft={draft} reply={reply} />
      ) : error ? (
        <PreviewProblem error={error} onRetry={() => void refetch()} />
      ) : (
        <Skeleton heights={[140, 96, 200, 64]} />
      )}
    </Screen>
  )
}
