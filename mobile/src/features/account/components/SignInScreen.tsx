import type { ReactNode } from 'react'
import { Screen, Skeleton } from '@/components/ui'

export function SignInScreen(): ReactNode {
  return (
    <Screen title="SignIn">
      <Skeleton />
    </Screen>
  )
}
