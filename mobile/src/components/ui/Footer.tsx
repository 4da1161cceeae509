import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, space } from '@/theme'

/** Holds the main action of a screen or a dialog, below the part that scrolls. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.footer}>{children}</View>
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.snug,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
})
