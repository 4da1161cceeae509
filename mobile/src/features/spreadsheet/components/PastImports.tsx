import { formatCount, formatDate, localDate, type PastImport } from '@set-tracker/domain'
import { type ReactNode, useState } from 'react'
import { Button, Card, ListRow, Text } from '@/components/ui'
import { usePastImports } from '../hooks/useImport'
import { UndoDialog } from './UndoDialog'

export function formatImportDate({ importedAt }: PastImport): string {
  return formatDate(localDate(new Date(importedAt)), new Date())
}

export function PastImports(): ReactNode {
  const { data: imports = [], error } = usePastImports()
  const [undoing, setUndoing] = useState<PastImport | null>(null)
  const close = (): void => setUndoing(null)
  if (imports.length === 0 && !error) return null

  return (
    <Card label="Earlier imports">
      {error && <Text variant="detail">{error.message}</Text>}
      {imports.map((each) => {
        const title = each.name ?? 'A file'
        return (
          <ListRow
            key={each.id}
            title={title}
            detail={`${formatCount(each.itemCount, 'item')} · ${formatImportDate(each)}`}
            trailing={
              <Button
                compact
                kind="neutral"
                label="Undo"
                aria-label={`Undo ${title}`}
                onPress={() => setUndoing(each)}
              />
            }
          />
        )
      })}
      {undoing && (
        <UndoDialog
          importId={undoing.id}
          itemCount={undoing.itemCount}
          onUndone={close}
          onCancel={close}
        />
      )}
    </Card>
  )
}
