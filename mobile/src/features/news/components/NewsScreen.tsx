import type { ReactNode } from 'react'
import { Screen, Skeleton } from '@/components/ui'

export function NewsScreen(): ReactNode {
  return (
    <Screen title="News">
      <Skeleton />
    </Screen>
  )
}
