import { zodResolver } from '@hookform/resolvers/zod'
import {
  formatMoney,
  multiplyMoney,
  type OwnedItemFields,
  type SetSummary,
} from '@set-tracker/domain'
import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useEffect } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { Button, ConfirmDialog, ErrorText, Row, Screen, ScreenScroll, Text } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { goBack } from '@/services/navigation'
import { readPrice } from '@/services/typed-price'
import { useLeaveGuard } from '../hooks/useLeaveGuard'
import {
  type ItemFormControl,
  itemFormSchema,
  likelyCurrencies,
  quantityTextSchema,
  toFormValues,
} from '../item-form'
import { ItemFields } from './ItemFields'
import { SetHeading } from './SetHeading'

interface Props {
  title: string
  set: SetSummary
  initial: OwnedItemFields
  onSave: (fields: OwnedItemFields) => Promise<unknown>
}

export function ItemForm({ title, set, initial, onSave }: Props): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(itemFormSchema(initial.setNumber)),
    defaultValues: toFormValues(initial),
    mode: 'onTouched',
  })
  const save = useMutation({ mutationFn: onSave })
  const leaveQuestion = useLeaveGuard(formState.isDirty && !save.isSuccess)
  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (save.isSuccess) goBack()
  }, [save.isSuccess])

  const isBusy = save.isPending || save.isSuccess
  const submit = (): void => {
    if (!isBusy) void handleSubmit((fields) => save.mutate(fields))()
  }
  const currencies = likelyCurrencies(set, [initial.currency, usePricingContext().currency])
  const footer = (
    <>
      <ErrorText>{save.error?.message}</ErrorText>
      <TotalPaid control={control} />
      <Button label="Save" busy={isBusy} onPress={submit} />
    </>
  )

  return (
    <Screen back title={title} footer={footer}>
      <ScreenScroll>
        <SetHeading set={set} />
        <ItemFields control={control} currencies={currencies} onSubmit={submit} />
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

function TotalPaid({ control }: { control: ItemFormControl }): ReactNode {
  const [quantityText, priceText, currency] = useWatch({
    control,
    name: ['quantity', 'purchasePrice', 'currency'],
  })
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
