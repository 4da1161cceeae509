import { localDate, marketCondition, MAX_NOTES_LENGTH } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { Controller, useController } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import {
  Column,
  DateField,
  Field,
  type FieldProps,
  type InputProps,
  Row,
  Select,
  TextField,
} from '@/components/ui'
import type { ItemFormControl } from '../item-form'
import { CONDITION_CHOICES } from '../wording'

interface Props {
  control: ItemFormControl
  currencies: readonly string[]
  /** Enter in a one-line field. */
  onSubmit: () => void
}

export function ItemFields({ control, currencies, onSubmit }: Props): ReactNode {
  return (
    <>
      <Row gap="md" style={styles.pair}>
        <Column style={styles.wide}>
          <Controller
            control={control}
            name="condition"
            render={({ field }) => (
              <Field
                label="Condition"
                hint={`Valued at the ${marketCondition(field.value)} price.`}
              >
                <Select
                  label="Condition"
                  choices={CONDITION_CHOICES}
                  value={field.value}
                  onChange={field.onChange}
                />
              </Field>
            )}
          />
        </Column>
        <Column grow>
          <TypedField
            control={control}
            name="quantity"
            label="Quantity"
            inputMode="numeric"
            selectTextOnFocus
            onSubmitEditing={onSubmit}
          />
        </Column>
      </Row>
      <Row gap="md" style={styles.pair}>
        <Column style={styles.wide}>
          <TypedField
            control={control}
            name="purchasePrice"
            label="Price each"
            inputMode="decimal"
            placeholder="Unknown"
            hint="Enter 0 for a gift."
            onSubmitEditing={onSubmit}
          />
        </Column>
        <Column grow>
          <Controller
            control={control}
            name="currency"
            render={({ field }) => (
              <Field label="Paid in">
                <Select
                  label="Paid in"
                  choices={currencies.map((code) => ({ value: code, label: code }))}
                  value={field.value}
                  onChange={field.onChange}
                />
              </Field>
            )}
          />
        </Column>
      </Row>
      <Controller
        control={control}
        name="purchaseDate"
        render={({ field, fieldState }) => (
          <DateField
            label="Purchase date"
            value={field.value}
            latest={localDate(new Date())}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <TypedField
        control={control}
        name="notes"
        label="Notes"
        multiline
        hint={`Up to ${MAX_NOTES_LENGTH} characters.`}
      />
    </>
  )
}

interface TypedFieldProps extends FieldProps, InputProps {
  control: ItemFormControl
  name: 'quantity' | 'purchasePrice' | 'notes'
}

function TypedField({ control, name, ...props }: TypedFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, wide: { flex: 1.75 } })
