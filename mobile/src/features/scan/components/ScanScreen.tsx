import type { ReactNode } from 'react'
import { Screen, Skeleton } from '@/components/ui'

export function ScanScreen(): ReactNode {
  return (
    <Screen title="Scan">
      <Skeleton />
    </Screen>
  )
}
