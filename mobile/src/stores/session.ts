import type { User } from '@set-tracker/domain'
import { create, type StoreApi } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { deviceStorage } from '@/services/device-storage'
import { SESSION_KEY } from '@/services/storage-keys'

interface Session {
  token: string | null
  /** Outlives a refused token, so that the same account finds its unsent edits again. */
  user: User | null
  /** Of sign-outs that the server has yet to hear of. */
  tokensToRevoke: string[]
}

export const useSessionStore = create<Session>()(
  persist((): Session => ({ token: null, user: null, tokensToRevoke: [] }), {
    name: SESSION_KEY,
    version: 1,
    storage: createJSONStorage(() => deviceStorage),
  }),
)

/** Empties a store when its account signs out or another signs in. Call it beside the store. */
export function forgetWithAccount<State>(store: StoreApi<State>): void {
  useSessionStore.subscribe((session, before) => {
    const hasLeft = before.user !== null && before.user.id !== session.user?.id
    if (hasLeft) store.setState(store.getInitialState(), true)
  })
}
