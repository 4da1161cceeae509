import type { ReactNode } from 'react'
import { NotFound, Screen } from '@/components/ui'

export function NotFoundScreen(): ReactNode {
  return (
    <Screen back>
      <NotFound message="There is no screen at this address." />
    </Screen>
  )
}
