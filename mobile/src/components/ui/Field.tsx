import type { ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import { colors, radius, size, space } from '@/theme'
import { Column } from './layout'
import { Text } from './Text'

/** The box of anything that takes input. */
export const inputBox = {
  minHeight: size.input,
  paddingHorizontal: space.md,
  borderRadius: radius.control,
  borderWidth: 1,
  borderColor: colors.outline,
  backgroundColor: colors.inset,
} as const satisfies ViewStyle

export function ErrorText({ children }: { children: string | null | undefined }): ReactNode {
  return children ? (
    <Text role="alert" variant="detail" color="loss">
      {children}
    </Text>
  ) : null
}

export interface FieldProps {
  label: string
  hint?: string
  error?: string
}

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      {children}
      <ErrorText>{error}</ErrorText>
      {!error && hint ? <Text variant="detail">{hint}</Text> : null}
    </Column>
  )
}
