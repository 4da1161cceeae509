import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

export function SignedInStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />
}
