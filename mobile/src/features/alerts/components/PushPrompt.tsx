import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { toast } from 'sonner-native'
import { Button, Card, Text } from '@/components/ui'
import { useAreNotificationsOn } from '../hooks/useAlerts'
import { askForPush, usePushPermission } from '../hooks/usePushPermission'

async function askAgain(): Promise<void> {
  if (!(await askForPush()))
    toast.error('Allow notifications for this app in your device’s settings.')
}

/** Shown for as long as alerts cannot reach the user. */
export function PushPrompt(): ReactNode {
  const areNotificationsOn = useAreNotificationsOn()
  const isRefused = usePushPermission((permission) => permission.isRefused)
  if (areNotificationsOn && !isRefused) return null

  return (
    <Card glow>
      <Text variant="name">Notifications are off</Text>
      <Text variant="detail">
        Your watches are saved and still fire, and their alerts are listed here.
      </Text>
      {areNotificationsOn ? (
        <Button compact label="Allow notifications" onPress={() => void askAgain()} />
      ) : (
        <Button compact label="Turn on in Profile" onPress={() => router.push('/profile')} />
      )}
    </Card>
  )
}
