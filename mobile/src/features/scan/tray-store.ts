import { type ItemCondition, type SetSummary, setSummarySchema } from '@set-tracker/domain'
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { deviceStorage } from '@/services/device-storage'
import { forgetWithAccount } from '@/stores/session'
import type { Box } from './tray'

export interface Tray {
  isScanningMany: boolean
  boxes: Box[]
  condition: ItemCondition
  /** The price of one box as typed, by line id. */
  prices: Record<string, string>
}

const EMPTY_TRAY: Tray = { isScanningMany: false, boxes: [], condition: 'sealed', prices: {} }

export const useTrayStore = create<{ tray: Tray }>()(
  persist(() => ({ tray: EMPTY_TRAY }), {
    name: 'scan-tray',
    version: 1,
    storage: createJSONStorage(() => deviceStorage),
  }),
)
forgetWithAccount(useTrayStore)

export function useTray(): Tray {
  return useTrayStore(({ tray }) => tray)
}

export function changeTray(change: (tray: Tray) => Partial<Tray>): void {
  useTrayStore.setState(({ tray }) => ({ tray: { ...tray, ...change(tray) } }))
}

export function addBox(set: SetSummary): void {
  // Parsing drops a detail's reviews, which the tray has no use for.
  const box = { id: randomUUID(), set: setSummarySchema.parse(set) }
  changeTray(({ boxes }) => ({ boxes: [...boxes, box] }))
}

export function addUnknownBox(ean13: string): void {
  changeTray(({ boxes }) => ({ boxes: [...boxes, { id: randomUUID(), set: null, ean13 }] }))
}

export function identifyBox(id: string, set: SetSummary): void {
  changeTray(({ boxes }) => ({ boxes: boxes.map((box) => (box.id === id ? { id, set } : box)) }))
}

export function removeBoxes(ids: readonly string[]): void {
  changeTray(({ boxes, prices }) => ({
    boxes: boxes.filter(({ id }) => !ids.includes(id)),
    prices: Object.fromEntries(Object.entries(prices).filter(([id]) => !ids.includes(id))),
  }))
}
