import AsyncStorage from '@react-native-async-storage/async-storage'
import type { User } from '@set-tracker/domain'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { SESSION_KEY } from '@/services/storage-keys'

interface Session {
  token: string | null
  /** Outlives a refused token, so that the same account finds its unsent edits again. */
  user: User | null
}

export const useSessionStore = create<Session>()(
  persist((): Session => ({ token: null, user: null }), {
    name: SESSION_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
)
