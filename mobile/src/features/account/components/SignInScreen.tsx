import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Column, Screen, ScreenScroll, Text } from '@/components/ui'
import { useSessionStore } from '@/stores/session'
import { colors, radius, space } from '@/theme'
import type { SentCode } from '../hooks/useSignIn'
import { CodeStep } from './CodeStep'
import { EmailStep } from './EmailStep'

function Welcome({ isReturning }: { isReturning: boolean }): ReactNode {
  return (
    <Column gap="sm" style={styles.welcome}>
      <View style={styles.mark}>
        <ScanBarcode size={32} color={colors.accent} />
      </View>
      <Text role="heading" variant="title">
        Set Tracker
      </Text>
      <Text color="secondary">
        {isReturning
          ? 'Your session has ended. Sign in again to carry on where you left off.'
          : 'Scan a box, see what it is worth, and follow the value of your collection.'}
      </Text>
    </Column>
  )
}

export function SignInScreen(): ReactNode {
  const lastEmail = useSessionStore((session) => session.user?.email)
  const [email, setEmail] = useState(lastEmail ?? '')
  const [sent, setSent] = useState<SentCode | null>(null)

  function showCodeStep(code: SentCode): void {
    setEmail(code.email)
    setSent(code)
  }

  return (
    <Screen>
      <ScreenScroll>
        {sent ? (
          <CodeStep sent={sent} onChangeAddress={() => setSent(null)} />
        ) : (
          <>
            <Welcome isReturning={lastEmail !== undefined} />
            <EmailStep initialEmail={email} onSent={showCodeStep} />
          </>
        )}
        <Text variant="detail" centered style={styles.footnote}>
          An unofficial app, not endorsed by the maker of the sets.
        </Text>
      </ScreenScroll>
    </Screen>
  )
}

const styles = StyleSheet.create({
  welcome: { marginBottom: space.md },
  footnote: { marginTop: 'auto' },
  mark: {
    alignSelf: 'flex-start',
    padding: space.md,
    marginBottom: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: colors.accentTint,
  },
})
