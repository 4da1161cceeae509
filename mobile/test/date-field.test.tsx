import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { DateField } from '@/components/ui'

test('the platform’s picker stops at the latest day, and gives a calendar date', () => {
  const onChange = jest.fn()
  render(<DateField label="Bought on" value="2026-08-01" latest="2026-08-20" onChange={onChange} />)
  fireEvent.press(screen.getByLabelText('Bought on'))

  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props
  expect(picker.maximumDate).toEqual(new Date(2026, 7, 20, 23, 59, 59, 999))
  picker.onValueChange({}, new Date(2026, 7, 15, 23, 30))
  expect(onChange.mock.calls).toEqual([['2026-08-15']])
})
