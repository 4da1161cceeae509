import type { ErrorBoundaryProps } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { Button, EmptyState, Screen, ScreenScroll } from '@/components/ui'

/** Takes the place of a screen that threw while rendering, so that the rest of the app goes on. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen back>
      <ScreenScroll>
        <EmptyState
          icon={CircleAlert}
          title="Something went wrong"
          message={`Your saved changes are safe. This screen stopped with: ${error.message}`}
        >
          <Button label="Try again" onPress={() => void retry()} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  )
}
