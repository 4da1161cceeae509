import {
  type ItemCondition,
  MAX_QUANTITY,
  type PricingContext,
  type SetSummary,
  type Portfolio,
  valuePortfolio,
} from '@set-tracker/domain'

/** One capture. Its id becomes the owned item's, so saving it again adds nothing. */
export type Box = { id: string } & ({ set: SetSummary } | { set: null; ean13: string })

/** The copies of one set, or one unknown box. It takes its first box's id and place. */
export type TrayLine = Box & { boxIds: string[] }

export function groupBoxes(boxes: readonly Box[]): TrayLine[] {
  const lines: TrayLine[] = []
  for (const box of boxes) {
    const line = lines.find(
      ({ set, boxIds }) =>
        set !== null && set.setNumber === box.set?.setNumber && boxIds.length < MAX_QUANTITY,
    )
    if (line) line.boxIds.push(box.id)
    else lines.push({ ...box, boxIds: [box.id] })
  }
  return lines
}

export function valueBoxes(
  boxes: readonly Box[],
  condition: ItemCondition,
  context: PricingContext,
): Portfolio {
  const purchase = { condition, quantity: 1, purchasePrice: null, currency: context.currency }
  return valuePortfolio(
    boxes.flatMap(({ set }) => (set ? [{ ...purchase, set }] : [])),
    context,
  )
}
