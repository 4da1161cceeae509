import type { ReactNode } from 'react'
import { Screen, Skeleton } from '@/components/ui'

export function ExploreScreen(): ReactNode {
  return (
    <Screen title="Explore">
      <Skeleton />
    </Screen>
  )
}
