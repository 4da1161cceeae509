import {
  formatDate,
  formatMoney,
  type ItemCondition,
  itemConditionSchema,
  marketCondition,
  type ValuedItem,
} from '@set-tracker/domain'

export const CONDITION_LABELS: Record<ItemCondition, string> = {
  sealed: 'Sealed',
  built: 'Built',
  used: 'Used',
}

export const CONDITION_CHOICES = itemConditionSchema.options.map((value) => ({
  value,
  label: CONDITION_LABELS[value],
}))

/** "2 × $200.00, new price of 4 January" */
export function describeSum({ item, unitPrice }: ValuedItem, now: Date): string {
  const market = marketCondition(item.condition)
  if (!unitPrice) return `This set has no ${market} price or retail price yet.`
  const sum = `${item.quantity} × ${formatMoney(unitPrice.price)}`
  return unitPrice.basis === 'quote'
    ? `${sum}, ${market} price of ${formatDate(unitPrice.fetchedAt, now)}`
    : `${sum}, the retail price, as there is no ${market} price yet`
}

/** Why the gain is missing, or does not follow from the value shown. */
export function explainGain({ item, value, gain, noGainReason }: ValuedItem): string | null {
  switch (noGainReason) {
    case 'no-price':
      return null
    case 'no-price-paid':
      return 'Add the price you paid to see the gain.'
    case 'other-currency':
      return `You paid in ${item.currency}, and this set has no market price in ${item.currency}. Currencies are not converted.`
    case null:
      return gain?.currency === value?.currency
        ? null
        : `The gain uses the market price in ${item.currency}, the currency you paid in.`
  }
}
