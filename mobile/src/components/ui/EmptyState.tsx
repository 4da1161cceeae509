import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '@/theme'
import { Text } from './Text'

interface Props {
  icon: LucideIcon
  title: string
  message?: string
  /** Buttons for what to do next. */
  children?: ReactNode
}

export function EmptyState({ icon: Icon, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon size={32} color={colors.accent} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondary" centered>
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  disc: {
    padding: 20,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.md },
})
