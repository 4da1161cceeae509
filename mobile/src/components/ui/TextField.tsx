import type { ReactNode, Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { colors, space, textStyles } from '@/theme'
import { Field, type FieldProps, inputBox } from './Field'

export interface InputProps extends TextInputProps {
  /** Names the input for screen readers. */
  label: string
  ref?: Ref<TextInput>
}

export function Input({ label, style, ...props }: InputProps): ReactNode {
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.label}
      selectionColor={colors.accent}
      style={[inputBox, styles.text, props.multiline && styles.multiline, style]}
      {...props}
    />
  )
}

export function TextField({
  label,
  hint,
  error,
  style,
  ...props
}: FieldProps & InputProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input label={label} style={[error !== undefined && styles.invalid, style]} {...props} />
    </Field>
  )
}

const styles = StyleSheet.create({
  text: {
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.heading,
  },
  multiline: { minHeight: 96, paddingVertical: space.sm, textAlignVertical: 'top' },
  invalid: { borderColor: colors.loss },
})
