import type { ReactNode } from 'react'
import { Screen, Skeleton } from '@/components/ui'

export function PortfolioScreen(): ReactNode {
  return (
    <Screen title="Portfolio">
      <Skeleton />
    </Screen>
  )
}
