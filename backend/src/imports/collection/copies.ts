import { type ItemCondition, MAX_QUANTITY } from '@set-tracker/domain'
import { RowError } from '../table/errors'
import { readYesOrNo, saysNotOwned } from './conditions'
import type { Line } from './line'
import type { MappedSheet } from './map-columns'

/** Copies of one set in one condition. That is null where the counts do not tell it. */
export interface Copies {
  condition: ItemCondition | null
  quantity: number
}

function checkOwned(line: Line, sheet: MappedSheet): void {
  for (const field of ['owned', 'condition'] as const) {
    if (saysNotOwned(line.text(field) ?? '')) throw line.wrong(field, 'means that it is not owned')
  }
  const sold = line.text('sold')
  if (sold !== null && readYesOrNo(sold) !== false && !/^\W*0[\W0]*$/.test(sold)) {
    throw line.wrong('sold', 'means that it is no longer owned')
  }
  const owned = line.text('owned')
  if (owned !== null && readYesOrNo(owned) === false)
    throw new RowError('It is not marked as owned.')
  // Where a column asks how many are owned, or whether, a blank is none.
  const asked = (['owned', 'quantity'] as const).filter((field) =>
    /own|have/i.test(sheet.nameOf(field)),
  )
  const answers = [...asked, 'quantityNew', 'quantityUsed'] as const
  if (asked.length > 0 && answers.every((field) => line.text(field) === null)) {
    throw new RowError('It is not marked as owned.')
  }
}

/** A line's copies: one lot, or several where it counts new and used ones apart. */
export function readCopies(line: Line, sheet: MappedSheet): Copies[] {
  checkOwned(line, sheet)
  const sealed = line.count('quantityNew')
  const used = line.count('quantityUsed')
  const counted = (sealed ?? 0) + (used ?? 0)
  const total = line.count('quantity') ?? (sealed === null && used === null ? 1 : counted)
  if (total === 0) throw new RowError('The quantity is 0, so it is not owned.')
  if (counted > total) throw line.wrong('quantity', 'is less than the new and used copies together')

  const lots: Copies[] = [
    { condition: 'sealed', quantity: sealed ?? 0 },
    { condition: 'used', quantity: used ?? 0 },
    { condition: null, quantity: total - counted },
  ]
  if (lots.some(({ quantity }) => quantity > MAX_QUANTITY)) {
    throw new RowError(`An item can have at most ${MAX_QUANTITY} copies. Split the line.`)
  }
  return lots.filter(({ quantity }) => quantity > 0)
}

/** Shares a total among copies to the cent: 100.00 for three is 33.34 once and 33.33 twice. */
export function shareTotal(
  lots: readonly Copies[],
  totalMinor: number,
): (Copies & { minorEach: number })[] {
  const count = lots.reduce((sum, { quantity }) => sum + quantity, 0)
  const minorEach = Math.floor(totalMinor / count)
  let leftOver = totalMinor - minorEach * count
  return lots.flatMap(({ condition, quantity }) => {
    const dearer = Math.min(quantity, leftOver)
    leftOver -= dearer
    return [
      { condition, quantity: dearer, minorEach: minorEach + 1 },
      { condition, quantity: quantity - dearer, minorEach },
    ].filter((lot) => lot.quantity > 0)
  })
}
