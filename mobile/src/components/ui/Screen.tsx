import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode, Ref } from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { goBack } from '@/services/navigation'
import { colors, size, space } from '@/theme'
import { Footer } from './Footer'
import { IconButton } from './IconButton'
import { Row } from './layout'
import { Text } from './Text'

interface Props {
  title?: string
  /** For screens above the tabs: a back button, and room for the home bar. */
  back?: boolean
  actions?: ReactNode
  /** Stays in view above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

/** A screen's frame. Its child is a `ScreenScroll`, or a list with `screenContent` padding. */
export function Screen({ title, back, actions, footer, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets()
  // The Offline banner moves a screen down, and the keyboard's place is measured from the window.
  const frame = useSafeAreaFrame()
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={styles.screen}>
      <View
        role="main"
        style={[styles.screen, { paddingTop: top, paddingBottom: back ? bottom : 0 }]}
      >
        <Row gap="xs" style={[styles.header, !back && styles.tabHeader]}>
          {back && <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />}
          <View style={styles.fill}>
            {title !== undefined && (
              <Text role="heading" variant={back ? 'subheading' : 'title'} numberOfLines={2}>
                {title}
              </Text>
            )}
          </View>
          {actions}
        </Row>
        <View style={styles.fill}>{children}</View>
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  )
}

export const screenContent = {
  paddingHorizontal: space.md,
  paddingTop: space.sm,
  paddingBottom: space.lg,
}

export function ScreenScroll(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrolled}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: size.button + space.xs, paddingHorizontal: space.sm },
  tabHeader: { paddingLeft: space.md, paddingTop: space.sm },
  fill: { flex: 1 },
  scrolled: { ...screenContent, flexGrow: 1, gap: space.md },
})
