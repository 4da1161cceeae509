import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius } from '@/theme'
import { Text } from './Text'

const TINTS = {
  caution: colors.cautionTint,
  gain: colors.gainTint,
  loss: colors.lossTint,
  accent: colors.accentTint,
  secondary: colors.hairline,
}

export type BadgeTone = keyof typeof TINTS

export function Badge({
  label,
  tone = 'secondary',
}: {
  label: string
  tone?: BadgeTone
}): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: TINTS[tone] }]}>
      <Text variant="label" color={tone} style={styles.text}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.badge },
  text: { letterSpacing: 0.4 },
})
