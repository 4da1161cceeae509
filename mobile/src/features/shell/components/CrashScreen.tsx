import type { ErrorBoundaryProps } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { Button, EmptyState, Screen, ScreenScroll } from '@/components/ui'

/** Takes the place of a screen that threw while rendering, so that the rest of the app goes on. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen back>
      <ScreenScroll>
        <EmptyState
          icon={CircleAlert}
          title="Something went wrong"
          message="This screen could not be shown. Everything that you saved is safe."
        >
          <Button label="Try again" onPress={() => void retry()} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  )
}
