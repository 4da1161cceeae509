import type { ImportOptions } from '@set-tracker/domain'
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { forgetWithAccount } from '@/stores/session'

export type Corrections = Omit<ImportOptions, 'preview' | 'id' | 'name'>

export interface Draft {
  /** New with each correction, so that a retried save is known and a changed one is not. */
  id: string
  name: string
  content: ArrayBuffer | string
  corrections: Corrections
}

/** It outlives the screen, so that going back loses no pasted rows and no choices. */
export const useImportStore = create<{ pasted: string; draft: Draft | null }>(() => ({
  pasted: '',
  draft: null,
}))
forgetWithAccount(useImportStore)

export function startDraft(name: string, content: Draft['content']): void {
  const corrections: Corrections = { condition: 'built' }
  useImportStore.setState({ draft: { id: randomUUID(), name, content, corrections } })
}

export function correctDraft(changes: Corrections): void {
  useImportStore.setState(({ draft }) => ({
    draft: draft && {
      ...draft,
      id: randomUUID(),
      corrections: { ...draft.corrections, ...changes },
    },
  }))
}

export function discardDraft(): void {
  useImportStore.setState({ draft: null })
}

export function clearImport(): void {
  useImportStore.setState(useImportStore.getInitialState())
}
