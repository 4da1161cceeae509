import type { ReactNode } from 'react'
import { Screen, Skeleton } from '@/components/ui'

export function AlertsScreen(): ReactNode {
  return (
    <Screen title="Alerts">
      <Skeleton />
    </Screen>
  )
}
