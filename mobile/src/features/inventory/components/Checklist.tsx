import {
  type InventoryCheck,
  inventoryKey,
  missingListText,
  type SetSummary,
} from '@set-tracker/domain'
import { FlashList } from '@shopify/flash-list'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Share from 'lucide-react-native/icons/share'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { toast } from 'sonner-native'
import {
  Button,
  Chips,
  Column,
  ConfirmDialog,
  EmptyState,
  Row,
  screenContent,
} from '@/components/ui'
import { space } from '@/theme'
import type { SetCounts } from '../hooks/useInventoryCheck'
import { shareText } from '../share-text'
import { PartCounter } from './PartCounter'
import { ProgressCard } from './ProgressCard'

interface Props {
  set: SetSummary
  check: InventoryCheck
  onCount: SetCounts
}

export function Checklist({ set, check, onCount }: Props): ReactNode {
  const [view, setView] = useState<'parts' | 'missing'>('parts')
  const [isConfirming, setIsConfirming] = useState(false)
  const { missing, found, expected } = check
  const isComplete = missing.length === 0

  function markAllFound(): void {
    setIsConfirming(false)
    onCount(missing.map(({ partId, color, quantity }) => ({ partId, color, foundQty: quantity })))
  }

  function shareMissing(): void {
    shareText('missing-parts.txt', missingListText(set, missing)).catch(() =>
      toast.error('The list could not be shared.'),
    )
  }

  return (
    <>
      <Column gap="md" style={styles.summary}>
        <ProgressCard setName={set.name} check={check} />
        <Chips
          label="Show"
          value={view}
          onChange={setView}
          choices={[
            { value: 'parts', label: 'All parts' },
            { value: 'missing', label: `Missing (${expected - found})` },
          ]}
        />
      </Column>
      <FlashList
        key={view}
        data={check[view]}
        keyExtractor={inventoryKey}
        contentContainerStyle={screenContent}
        renderItem={({ item }) => <PartCounter {...item} onCount={onCount} />}
        ListEmptyComponent={<EmptyState icon={CircleCheck} title="Nothing is missing" />}
      />
      <Row style={styles.actions}>
        <Button
          compact
          kind="secondary"
          label="Mark all found"
          disabled={isComplete}
          style={styles.action}
          onPress={() => (found > 0 ? setIsConfirming(true) : markAllFound())}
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
          title="Mark all found?"
          message="This replaces your counts so far and empties the missing list."
          confirmLabel="Replace counts"
          onConfirm={markAllFound}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.md, paddingVertical: space.sm },
  actions: { padding: space.md },
  action: { flex: 1 },
})
