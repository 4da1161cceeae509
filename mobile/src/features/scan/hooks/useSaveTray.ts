import { formatCount, type SetSummary, toAmountOrNull } from '@set-tracker/domain'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { toast } from 'sonner-native'
import { usePricingContext } from '@/hooks/usePricingContext'
import { addItems } from '@/services/collection'
import { readPrice } from '@/services/typed-price'
import { groupBoxes, type TrayLine } from '../tray'
import { removeBoxes, useTray } from '../tray-store'

/** Adds every known box. Each line leaves the tray once it is saved, so a refused one stays. */
export function useSaveTray(): UseMutationResult<void, Error, void> {
  const { boxes, condition, prices } = useTray()
  const { currency } = usePricingContext()

  function itemOf({ id, boxIds }: TrayLine, set: SetSummary) {
    const price = readPrice(prices[id] ?? '', currency)
    if ('error' in price) throw new Error(`Check the price of ${set.name}.`)
    const fields = {
      setNumber: set.setNumber,
      condition,
      quantity: boxIds.length,
      purchasePrice: toAmountOrNull(price.money?.minor ?? null, currency),
      currency,
      purchaseDate: null,
      notes: '',
    }
    return { item: { id, set, fields }, boxIds }
  }

  return useMutation({
    mutationFn: async () => {
      const lines = groupBoxes(boxes).flatMap((line) => (line.set ? [itemOf(line, line.set)] : []))
      await Promise.all(
        lines.map(({ item, boxIds }) => addItems([item]).then(() => removeBoxes(boxIds))),
      )
      const count = lines.flatMap(({ boxIds }) => boxIds).length
      toast.success(`Added ${formatCount(count, 'box', 'boxes')} to your collection`)
    },
  })
}
