import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { DarkTheme, Stack, ThemeProvider } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { startPricingClock } from '@/hooks/usePricingContext'
import { queryClient } from '@/services/query-client'
import { useSessionStore } from '@/stores/session'
import { colors, fontFiles, size } from '@/theme'
import { useDeviceData } from '../hooks/useDeviceData'
import { NewestTabOnly } from './NewestTabOnly'
import { OfflineFrame } from './OfflineFrame'
import { Toasts } from './Toasts'

void SplashScreen.preventAutoHideAsync()

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.accent },
}

function App(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontFiles)
  const isDeviceRead = useDeviceData()
  const isSignedIn = useSessionStore((session) => session.token !== null)
  const isReady = (areFontsLoaded || fontError !== null) && isDeviceRead

  useEffect(() => startPricingClock(), [])
  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])
  if (!isReady) return null

  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <View style={styles.column}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={navigationTheme}>
            <OfflineFrame>
              <Stack screenOptions={{ headerShown: false }}>
                <Stack.Protected guard={isSignedIn}>
                  <Stack.Screen name="(signed-in)" />
                </Stack.Protected>
                <Stack.Protected guard={!isSignedIn}>
                  <Stack.Screen name="sign-in" />
                </Stack.Protected>
              </Stack>
            </OfflineFrame>
          </ThemeProvider>
        </QueryClientProvider>
        <Toasts />
      </View>
    </GestureHandlerRootView>
  )
}

export function AppRoot(): ReactNode {
  return (
    <NewestTabOnly>
      <App />
    </NewestTabOnly>
  )
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    boxShadow: `0 0 0 1px ${colors.hairline}`,
  },
})
