import type { ReactNode } from 'react'
import { Screen } from '@/components/ui'
import { useImportStore } from '../draft'
import { useSaveImport } from '../hooks/useImport'
import { PreviewStep } from './PreviewStep'
import { SavedStep } from './SavedStep'
import { SourceStep } from './SourceStep'

export function ImportScreen(): ReactNode {
  const draft = useImportStore((store) => store.draft)
  const save = useSaveImport()
  if (draft) return <PreviewStep draft={draft} save={save} />
  return (
    <Screen back title="Import a spreadsheet">
      {save.isSuccess ? <SavedStep saved={save.data} onRestart={save.reset} /> : <SourceStep />}
    </Screen>
  )
}
