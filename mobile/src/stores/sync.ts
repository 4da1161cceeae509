import { create } from 'zustand'
import type { Edit } from '@/services/edits'

interface Sync {
  /** The last call found the server unreachable, too slow or refusing. */
  isOffline: boolean
  /** The signed-in account's queue, as it is on disk. */
  edits: Edit[]
}

export const useSyncStore = create<Sync>(() => ({ isOffline: false, edits: [] }))
