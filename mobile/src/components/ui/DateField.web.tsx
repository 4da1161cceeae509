import type { CSSProperties, ReactNode } from 'react'
import { colors, textStyles } from '@/theme'
import type { DateFieldProps } from './DateField'
import { Field, inputBox } from './Field'

const { paddingHorizontal, ...box } = inputBox

const style: CSSProperties = {
  ...box,
  boxSizing: 'border-box',
  borderStyle: 'solid',
  paddingInline: paddingHorizontal,
  color: colors.heading,
  colorScheme: 'dark',
  fontFamily: textStyles.body.fontFamily,
  fontSize: textStyles.body.fontSize,
}

/** The phones' date picker draws nothing in a browser, which has one of its own. */
export function DateField({ value, latest, onChange, ...field }: DateFieldProps): ReactNode {
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        value={value}
        max={latest}
        style={style}
        onChange={(event) => onChange(event.target.value)}
      />
    </Field>
  )
}
