import { type InventoryCheck, missingListText, type SetSummary } from '@set-tracker/domain'
import Share from 'lucide-react-native/icons/share'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { toast } from 'sonner-native'
import { Button, ConfirmDialog, Footer, Row } from '@/components/ui'
import { shareFile } from '@/services/share-file'
import { space } from '@/theme'
import type { SetCounts } from '../hooks/useInventoryCheck'

const MARK_ALL = {
  label: 'Mark all found',
  message: 'This replaces your counts so far and empties the missing list.',
}
const START_AGAIN = { label: 'Start again', message: 'This sets every count back to 0.' }

export interface ChecklistProps {
  set: SetSummary
  check: InventoryCheck
  onCount: SetCounts
}

export function ChecklistActions({ set, check, onCount }: ChecklistProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false)
  const { parts, missing, found } = check
  const isComplete = missing.length === 0
  const { label, message } = isComplete ? START_AGAIN : MARK_ALL

  function replaceCounts(): void {
    setIsConfirming(false)
    onCount(
      (isComplete ? parts : missing).map(({ partId, color, quantity }) => ({
        partId,
        color,
        foundQty: isComplete ? 0 : quantity,
      })),
    )
  }

  function shareMissing(): void {
    shareFile('missing-parts.txt', 'text/plain', missingListText(set, missing)).catch(() =>
      toast.error('The list could not be shared.'),
    )
  }

  return (
    <Footer>
      <Row wrap>
        <Button
          compact
          kind="secondary"
          label={label}
          style={styles.action}
          onPress={() => (found > 0 ? setIsConfirming(true) : replaceCounts())}
        />
        <Button
          compact
          icon={Share}
          label="Share missing"
          disabled={isComplete}
          style={styles.action}
          onPress={shareMissing}
        />
      </Row>
      {isConfirming && (
        <ConfirmDialog
          title={`${label}?`}
          message={message}
          confirmLabel="Replace counts"
          onConfirm={replaceCounts}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Footer>
  )
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.snug } })
