import type { SetSummary } from '@set-tracker/domain'
import { selectionAsync } from 'expo-haptics'
import { router } from 'expo-router'
import { useState } from 'react'
import { openSet } from '@/components/sets/open-set'
import { choosePicture } from '../device/pictures'
import { isSearchText, lookUpCode, lookUpPicture, type Outcome } from '../look-up'
import type { Problem } from '../problems'
import { addBox, addUnknownBox, useTray } from '../tray-store'
import { type Progress, useLookUp } from './useLookUp'

export type Sheet =
  | { kind: 'typing'; problem?: Problem }
  | { kind: 'problem'; problem: Problem }
  | { kind: 'choice'; sets: SetSummary[] }
  | { kind: 'search'; q?: string }

export interface Scanner {
  progress: Progress
  sheet: Sheet | null
  /** Opens a sheet or closes it, which drops any look-up under way. */
  show: (sheet: Sheet | null) => void
  scanPicture: (take: () => string | Promise<string>) => void
  scanChosenPicture: () => Promise<void>
  scanTyped: (text: string) => void
  accept: (set: SetSummary) => void
  search: (q?: string) => void
}

/** Takes a picture or a typed code to its end: a set, a box in the tray, or a sheet. */
export function useScanner(): Scanner {
  const { isScanningMany } = useTray()
  const { progress, start, cancel } = useLookUp()
  const [sheet, setSheet] = useState<Sheet | null>(null)

  function show(next: Sheet | null): void {
    cancel()
    setSheet(next)
  }

  function accept(set: SetSummary): void {
    show(null)
    // A device with no vibrator refuses, and the scan goes on without the tick.
    selectionAsync().catch(() => undefined)
    if (isScanningMany) addBox(set)
    else openSet(set.setNumber)
  }

  function search(q?: string): void {
    // Explore would lead away from the tray.
    if (isScanningMany) return show({ kind: 'search', q })
    show(null)
    router.navigate({ pathname: '/explore', params: { from: 'scan', ...(q && { q }) } })
  }

  function settle(outcome: Outcome, problemSheet: 'typing' | 'problem'): void {
    if (outcome.kind === 'found') {
      const [set, ...others] = outcome.sets
      if (set && others.length === 0) accept(set)
      else show({ kind: 'choice', sets: outcome.sets })
    } else if (outcome.kind === 'not-in-catalogue' && isScanningMany) {
      show(null)
      addUnknownBox(outcome.ean13)
    } else {
      show({ kind: problemSheet, problem: outcome.kind })
    }
  }

  const scanPicture: Scanner['scanPicture'] = (take) =>
    start(
      () => lookUpPicture(take()),
      (outcome) => settle(outcome, 'problem'),
    )

  async function scanChosenPicture(): Promise<void> {
    cancel()
    try {
      const uri = await choosePicture()
      if (uri !== null) scanPicture(() => uri)
    } catch {
      show({ kind: 'problem', problem: 'bad-picture' })
    }
  }

  function scanTyped(text: string): void {
    if (isSearchText(text)) search(text.trim())
    else
      start(
        () => lookUpCode(text),
        (outcome) => settle(outcome, 'typing'),
      )
  }

  return { progress, sheet, show, scanPicture, scanChosenPicture, scanTyped, accept, search }
}
