import {
  FALLBACK_CURRENCY,
  localDate,
  type OwnedItemFields,
  ownedItemFieldsSchema,
  type SetSummary,
  toAmount,
  toMoney,
} from '@set-tracker/domain'
import type { Control } from 'react-hook-form'
import { z } from 'zod'
import { readPrice, writePrice } from '@/services/typed-price'

const rules = ownedItemFieldsSchema.shape

export type ItemFormValues = Pick<OwnedItemFields, 'condition' | 'currency' | 'notes'> &
  Record<'quantity' | 'purchasePrice' | 'purchaseDate', string>

export type ItemFormControl = Control<ItemFormValues, unknown, OwnedItemFields>

export const quantityTextSchema = z
  .string()
  .transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN))
  .pipe(rules.quantity)

/** Reads the typed text, then applies the rules that the server also applies. */
export function itemFormSchema(setNumber: string): z.ZodType<OwnedItemFields, ItemFormValues> {
  return z
    .object({
      condition: rules.condition,
      quantity: quantityTextSchema,
      purchasePrice: z.string(),
      currency: rules.currency,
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
    .superRefine(
      ({ purchasePrice, currency }, context) => {
        const price = readPrice(purchasePrice, currency)
        if ('error' in price)
          context.addIssue({ code: 'custom', message: price.error, path: ['purchasePrice'] })
      },
      // Also while another field is wrong, so that every error shows at once.
      { when: () => true },
    )
    .transform((typed) => {
      const price = readPrice(typed.purchasePrice, typed.currency)
      const money = 'money' in price ? price.money : null
      return { ...typed, setNumber, purchasePrice: money && toAmount(money.minor, money.currency) }
    })
}

/** The user's own currencies, then those that the set has a price in. */
export function likelyCurrencies(set: SetSummary, own: readonly string[]): string[] {
  const priced = [...set.quotes, ...set.retailPrices].map(({ currency }) => currency).sort()
  return [...new Set([...own, FALLBACK_CURRENCY, ...priced])]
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
    currency,
    purchaseDate: purchaseDate ?? '',
    notes,
  }
}
