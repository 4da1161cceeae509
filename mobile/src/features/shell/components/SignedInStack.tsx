import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { useAlertDelivery } from '@/features/alerts'
import { useOfflineIndex } from '@/hooks/useOfflineIndex'

export function SignedInStack(): ReactNode {
  useAlertDelivery()
  useOfflineIndex()
  return <Stack screenOptions={{ headerShown: false }} />
}
