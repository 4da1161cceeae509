import { type ReactNode, useState } from 'react'
import { Button, Text } from '@/components/ui'

/** A page cannot open the browser's settings, so it says where they are. */
export function CameraSettings(): ReactNode {
  const [isAsked, setAsked] = useState(false)
  return isAsked ? (
    <Text role="status" centered>
      Select the icon beside this page’s address, allow the camera, and reload the page.
    </Text>
  ) : (
    <Button label="Open settings" onPress={() => setAsked(true)} />
  )
}
