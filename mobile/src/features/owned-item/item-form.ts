import {
  localDate,
  type OwnedItemFields,
  ownedItemFieldsSchema,
  toAmount,
  toMoney,
} from '@set-tracker/domain'
import { z } from 'zod'
import { readPrice, writePrice } from '@/services/typed-price'

const rules = ownedItemFieldsSchema.shape

export type ItemFormValues = Pick<OwnedItemFields, 'condition' | 'notes'> &
  Record<'quantity' | 'purchasePrice' | 'purchaseDate', string>

export const quantityTextSchema = z
  .string()
  .transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN))
  .pipe(rules.quantity)

/** Reads the typed text, then applies the rules that the server also applies. */
export function itemFormSchema({
  setNumber,
  currency,
}: OwnedItemFields): z.ZodType<OwnedItemFields, ItemFormValues> {
  return z
    .object({
      condition: rules.condition,
      quantity: quantityTextSchema,
      purchasePrice: z.string().transform((text, context) => {
        const price = readPrice(text, currency)
        if ('money' in price) return price.money && toAmount(price.money.minor, currency)
        context.addIssue(price.error)
        return z.NEVER
      }),
      purchaseDate: z
        .string()
        .refine(
          (date) => date <= localDate(new Date()),
          'The purchase date cannot be in the future.',
        )
        .transform((date) => date || null)
        .pipe(rules.purchaseDate),
      notes: z.string().pipe(rules.notes),
    })
    .transform((typed) => ({ ...typed, setNumber, currency }))
}

export function toFormValues({
  condition,
  quantity,
  purchasePrice,
  currency,
  purchaseDate,
  notes,
}: OwnedItemFields): ItemFormValues {
  return {
    condition,
    quantity: String(quantity),
    purchasePrice: purchasePrice === null ? '' : writePrice(toMoney(purchasePrice, currency)),
    purchaseDate: purchaseDate ?? '',
    notes,
  }
}
