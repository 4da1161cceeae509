import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { colors, radius, space } from '@/theme'
import { Text } from './Text'

interface Props extends ViewProps {
  label?: string
  /** For the one card that matters most on a screen. */
  glow?: boolean
}

export function Card({ label, glow, style, children, ...props }: Props): ReactNode {
  return (
    <View style={[styles.card, glow && styles.glow, style]} {...props}>
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  glow: { borderColor: colors.accentOutline, boxShadow: `0 0 16px ${colors.accentTint}` },
})
