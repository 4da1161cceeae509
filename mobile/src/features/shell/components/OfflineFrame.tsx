import { formatCount } from '@set-tracker/domain'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context'
import { Text } from '@/components/ui'
import { useSessionStore } from '@/stores/session'
import { useSyncStore } from '@/stores/sync'
import { colors, space } from '@/theme'

function describeWaiting(count: number): string {
  if (count === 0) return 'Showing saved data'
  return `${formatCount(count, 'change')} to send`
}

/** Puts the Offline banner above every screen, and measures their safe area from below it. */
export function OfflineFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()
  const isSignedIn = useSessionStore((session) => session.token !== null)
  const isShown = useSyncStore((sync) => sync.isOffline) && isSignedIn
  const waitingCount = useSyncStore(
    ({ edits }) => edits.filter(({ refusal }) => refusal === null).length,
  )
  return (
    <>
      {isShown && (
        <View
          role="status"
          aria-live="polite"
          style={[styles.banner, { paddingTop: insets.top + space.sm }]}
        >
          <WifiOff size={16} color={colors.caution} />
          <Text variant="control" color="caution">
            Offline
          </Text>
          <Text variant="detail" color="body">
            {describeWaiting(waitingCount)}
          </Text>
        </View>
      )}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.cautionTint,
  },
})
