import { type CurrencyTotal, formatCount, type ValuedItem } from '@set-tracker/domain'

/** "Gain covers 1 of 2 items", where that is not all of them. */
export function describeCoverage({ gain, itemsWithGain, itemCount }: CurrencyTotal): string | null {
  if (!gain || itemsWithGain === itemCount) return null
  return `Gain covers ${itemsWithGain.toLocaleString('en-US')} of ${formatCount(itemCount, 'item')}`
}

/** Why gains are missing, where neither the totals nor the counts under them tell. */
export function explainMissingGains(items: readonly ValuedItem[]): string | null {
  const unconverted = items.filter(({ noGainReason }) => noGainReason === 'other-currency')
  if (unconverted.length > 0) {
    const paidIn = [...new Set(unconverted.map(({ item }) => item.currency))].join(' or ')
    return `No gain for ${formatCount(unconverted.length, 'item')} with no market price in ${paidIn}, as currencies are not converted.`
  }
  return items.some(({ cost }) => cost) ? null : 'Add the prices you paid to see your gain.'
}
