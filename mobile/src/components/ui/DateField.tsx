import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { localDate } from '@set-tracker/domain'
import dayjs from 'dayjs'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { colors } from '@/theme'
import { Field, type FieldProps, inputBox } from './Field'
import { IconButton } from './IconButton'
import { Row } from './layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface DateFieldProps extends FieldProps {
  /** A calendar date (YYYY-MM-DD), or '' for none. */
  value: string
  latest: string
  onChange: (value: string) => void
}

export function DateField({ value, latest, onChange, ...field }: DateFieldProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false)
  const shown = value ? dayjs(value).format('D MMMM YYYY') : 'Choose a date'

  const picker = {
    mode: 'date',
    value: dayjs(value || latest).toDate(),
    maximumDate: dayjs(latest).endOf('day').toDate(),
    onValueChange: (_: unknown, date: Date) => onChange(localDate(date)),
  } as const

  function togglePicker(): void {
    Keyboard.dismiss()
    // As a component, Android's dialog would lose the tapped day whenever the form renders.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker)
    // The inline calendar opens with a day selected, and reports no tap on that day.
    if (!value && !isPicking) onChange(latest)
    setIsPicking(!isPicking)
  }

  function clear(): void {
    setIsPicking(false)
    onChange('')
  }

  return (
    <Field {...field}>
      <Row>
        <Touchable
          aria-label={field.label}
          aria-valuetext={shown}
          style={[inputBox, styles.box]}
          onPress={togglePicker}
        >
          <Text color={value ? 'heading' : 'label'}>{shown}</Text>
        </Touchable>
        {value !== '' && (
          <IconButton icon={X} label="Clear date" color="secondary" onPress={clear} />
        )}
      </Row>
      {isPicking && (
        <DateTimePicker
          {...picker}
          display="inline"
          themeVariant="dark"
          accentColor={colors.accent}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({ box: { flex: 1 } })
