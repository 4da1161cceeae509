import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { type ColorName, colors, radius, size, space } from '@/theme'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

const KINDS = {
  primary: { ink: 'onAccent', fill: colors.accent, border: colors.accent },
  secondary: { ink: 'accent', fill: 'transparent', border: colors.accent },
  neutral: { ink: 'body', fill: 'transparent', border: colors.outline },
  danger: { ink: 'loss', fill: 'transparent', border: colors.loss },
  link: { ink: 'accent', fill: 'transparent', border: 'transparent' },
} as const satisfies Record<string, { ink: ColorName; fill: string; border: string }>

interface Props extends TouchableProps {
  label: string
  kind?: keyof typeof KINDS
  icon?: LucideIcon
  compact?: boolean
  busy?: boolean
}

export function Button({
  label,
  kind = 'primary',
  icon: Icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}: Props): ReactNode {
  const { ink, fill, border } = KINDS[kind]
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        Icon && <Icon size={18} color={colors[ink]} />
      )}
      <Text variant={compact ? 'control' : 'name'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
})
