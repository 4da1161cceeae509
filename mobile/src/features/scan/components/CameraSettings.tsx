import type { ReactNode } from 'react'
import { Linking } from 'react-native'
import { Button } from '@/components/ui'

export function CameraSettings(): ReactNode {
  return <Button label="Open settings" onPress={() => void Linking.openSettings()} />
}
