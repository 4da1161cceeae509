import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radius, size, space } from '@/theme'
import { IconButton } from './IconButton'
import { Row } from './layout'
import { Text } from './Text'

interface Props {
  title: string
  onClose: () => void
  children: ReactNode
}

/** The one modal: a sheet from the bottom edge, open for as long as it is mounted. */
export function Dialog({ title, onClose, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets()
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
