import { FALLBACK_CURRENCY, type PartOut, type PricedLot, summedPartOut } from '@set-tracker/domain'
import type { Database } from '../db/database'
import type { PartPriceRow } from '../db/tables/prices'
import { findMinifigs, type ValuedMinifig } from '../repositories/minifigs'
import { listNewPartPrices, type PartLine } from '../repositories/set-contents'
import { countPieces, type SetContents } from './set-contents'

interface MinifigLot extends Pick<ValuedMinifig, 'values'> {
  figId: string
  copies: number
  pieces: number
}

function toLot(
  { source, fetched_at }: Pick<PartPriceRow, 'source' | 'fetched_at'>,
  pieces: number,
  minor: number,
): PricedLot {
  return { pieces, minor, source, fetchedAt: fetched_at }
}

/** A minifigure with a value is sold whole; the others are sold as their parts. */
function priceLots(
  parts: readonly PartLine[],
  minifigs: readonly MinifigLot[],
  partPrices: readonly PartPriceRow[],
  currency: string,
): PricedLot[] {
  const soldWhole = new Map<string, PricedLot>()
  for (const { figId, copies, pieces, values } of minifigs) {
    const value = values.find((each) => each.currency === currency)
    if (value) soldWhole.set(figId, toLot(value, pieces, value.value_minor * copies))
  }
  const prices = new Map(
    partPrices
      .filter((price) => price.currency === currency)
      .map((price) => [`${price.color_id} ${price.part_id}`, price]),
  )
  const soldLoose = parts.flatMap(({ ownerId, colorId, partId, quantity }) => {
    const price = prices.get(`${colorId} ${partId}`)
    if (!price || soldWhole.has(ownerId)) return []
    return toLot(price, quantity, price.price_minor * quantity)
  })
  return [...soldWhole.values(), ...soldLoose]
}

/** The part-out value from new part prices and minifigure values, for a set whose feed has none. */
export async function sumPartOut(
  db: Database,
  { parts, minifigs }: SetContents,
  statedPieces: number | null,
  currency: string,
): Promise<PartOut | null> {
  const looseParts = parts.filter((line) => !minifigs.has(line.ownerId))
  if (looseParts.length === 0 && statedPieces === null) return null

  const [figures, partPrices] = await Promise.all([
    findMinifigs(db, [...minifigs.keys()]),
    listNewPartPrices(db, [...new Set(parts.map((line) => line.partId))]),
  ])
  const minifigLots = figures.map(({ fig_id: figId, pieces, values }) => {
    const copies = minifigs.get(figId) ?? 0
    const listed = countPieces(parts.filter((line) => line.ownerId === figId))
    return { figId, copies, values, pieces: listed || (pieces ?? 0) * copies }
  })
  const knownPieces = Math.max(
    countPieces(parts),
    minifigLots.reduce((sum, lot) => sum + lot.pieces, countPieces(looseParts)),
  )
  const totalPieces = Math.max(knownPieces, statedPieces ?? 0)

  const sumIn = (code: string) =>
    summedPartOut(priceLots(parts, minifigLots, partPrices, code), totalPieces, code)
  return sumIn(currency) ?? sumIn(FALLBACK_CURRENCY)
}
