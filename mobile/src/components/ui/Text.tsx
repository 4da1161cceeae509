import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'
import { type ColorName, colors, textStyles, type TextVariant } from '@/theme'

interface Props extends TextProps {
  variant?: TextVariant
  color?: ColorName
  centered?: boolean
}

export function Text({ variant = 'body', color, centered, style, ...props }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        textStyles[variant],
        color && { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  )
}
