import X from 'lucide-react-native/icons/x'
import { type ReactNode, useEffect, useState } from 'react'
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radius, size, space } from '@/theme'
import { Footer } from './Footer'
import { IconButton } from './IconButton'
import { Row } from './layout'
import { Text } from './Text'

interface Props {
  title: string
  onClose: () => void
  /** Stays in view while the content scrolls. */
  footer?: ReactNode
  children: ReactNode
}

/** A browser's modal notes the focus too late to give it back when a field inside takes it. */
function useFocusReturn(): void {
  const [opener] = useState(() =>
    Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null,
  )
  useEffect(() => () => opener?.focus(), [opener])
}

/** The one modal: a sheet from the bottom edge, open for as long as it is mounted. */
export function Dialog({ title, onClose, footer, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets()
  useFocusReturn()
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} variant="subheading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" color="secondary" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <Footer>{footer}</Footer> : null}
        </View>
        <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={onClose} />
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  // Reversed, so that the sheet comes first in focus order.
  scrim: { flex: 1, flexDirection: 'column-reverse', backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    maxHeight: '88%',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: space.md, paddingRight: space.xs, paddingTop: space.sm },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
})
