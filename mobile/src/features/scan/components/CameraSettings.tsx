import { openSettings } from 'expo-linking'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui'

export function CameraSettings(): ReactNode {
  return <Button label="Open settings" onPress={() => void openSettings()} />
}
