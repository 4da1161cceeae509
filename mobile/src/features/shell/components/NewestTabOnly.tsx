import type { ReactNode } from 'react'

/** A phone runs one copy of the app, so there is no other tab to give way to. */
export function NewestTabOnly({ children }: { children: ReactNode }): ReactNode {
  return children
}
