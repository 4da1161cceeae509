import { zodResolver } from '@hookform/resolvers/zod'
import {
  formatMoney,
  itemConditionSchema,
  localDate,
  MAX_NOTES_LENGTH,
  multiplyMoney,
  type OwnedItemFields,
  type SetSummary,
} from '@set-tracker/domain'
import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useEffect } from 'react'
import { type Control, Controller, useController, useForm, useWatch } from 'react-hook-form'
import {
  Button,
  Column,
  ConfirmDialog,
  DateField,
  ErrorText,
  Field,
  type FieldProps,
  type InputProps,
  Row,
  Screen,
  ScreenScroll,
  Select,
  Text,
  TextField,
} from '@/components/ui'
import { goBack } from '@/services/navigation'
import { readPrice } from '@/services/typed-price'
import { useLeaveGuard } from '../hooks/useLeaveGuard'
import { itemFormSchema, type ItemFormValues, quantityTextSchema, toFormValues } from '../item-form'
import { CONDITION_LABELS } from '../wording'
import { SetHeading } from './SetHeading'

type FormControl = Control<ItemFormValues, unknown, OwnedItemFields>

const CONDITIONS = itemConditionSchema.options.map((value) => ({
  value,
  label: CONDITION_LABELS[value],
}))

interface Props {
  title: string
  set: SetSummary
  initial: OwnedItemFields
  onSave: (fields: OwnedItemFields) => Promise<unknown>
}

export function ItemForm({ title, set, initial, onSave }: Props): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(itemFormSchema(initial)),
    defaultValues: toFormValues(initial),
    mode: 'onTouched',
  })
  const save = useMutation({ mutationFn: onSave })
  const leaveQuestion = useLeaveGuard(formState.isDirty && !save.isSuccess)
  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (save.isSuccess) goBack()
  }, [save.isSuccess])

  const submit = handleSubmit((fields) => save.mutate(fields))
  const footer = (
    <>
      <ErrorText>{save.error?.message}</ErrorText>
      <TotalPaid control={control} currency={initial.currency} />
      <Button label="Save" busy={save.isPending || save.isSuccess} onPress={() => void submit()} />
    </>
  )

  return (
    <Screen back title={title} footer={footer}>
      <ScreenScroll>
        <SetHeading set={set} />
        <Controller
          control={control}
          name="condition"
          render={({ field }) => (
            <Field
              label="Condition"
              hint={`Valued at the ${field.value === 'sealed' ? 'new' : 'used'} price.`}
            >
              <Select
                label="Condition"
                choices={CONDITIONS}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        <Row gap="md" style={{ alignItems: 'flex-start' }}>
          <Column grow>
            <TypedField
              control={control}
              name="quantity"
              label="Quantity"
              inputMode="numeric"
              selectTextOnFocus
            />
          </Column>
          <Column style={{ flex: 2 }}>
            <TypedField
              control={control}
              name="purchasePrice"
              label="Price each"
              inputMode="decimal"
              placeholder="Unknown"
              hint={`In ${initial.currency}. Enter 0 for a gift.`}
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
      </ScreenScroll>
      {leaveQuestion && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you entered has not been saved."
          confirmLabel="Discard"
          {...leaveQuestion}
        />
      )}
    </Screen>
  )
}

interface TypedFieldProps extends FieldProps, InputProps {
  control: FormControl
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

function TotalPaid({ control, currency }: { control: FormControl; currency: string }): ReactNode {
  const [quantityText, priceText] = useWatch({ control, name: ['quantity', 'purchasePrice'] })
  const quantity = quantityTextSchema.safeParse(quantityText).data
  const price = readPrice(priceText, currency)
  const total = quantity && 'money' in price && price.money && multiplyMoney(price.money, quantity)
  return (
    <Row spread wrap>
      <Text variant="label">Total paid</Text>
      <Text variant="figureLarge">{total ? formatMoney(total) : '—'}</Text>
    </Row>
  )
}
