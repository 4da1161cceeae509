import { formatCount, type SetSummary, toAmountOrNull } from '@set-tracker/domain'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { toast } from 'sonner-native'
import { usePricingContext } from '@/hooks/usePricingContext'
import { addItems } from '@/services/collection'
import { readPrice } from '@/services/typed-price'
import { groupBoxes, type TrayLine } from '../tray'
import { removeBoxes, useTray } from '../tray-store'

/** Adds every known box. A line that is refused stays in the tray. */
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
      const saves = await Promise.allSettled(lines.map(({ item }) => addItems([item])))
      const savedIds = lines
        .filter((_, index) => saves[index]?.status === 'fulfilled')
        .flatMap(({ boxIds }) => boxIds)
      removeBoxes(savedIds)
      const refusal = saves.find((save) => save.status === 'rejected')
      if (refusal) throw refusal.reason
      toast.success(`Added ${formatCount(savedIds.length, 'box', 'boxes')} to your collection`)
    },
  })
}
