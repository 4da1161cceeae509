import {
  FALLBACK_CURRENCY,
  type Minifig,
  type MinifigDetail,
  type NameIndex,
  type Searchable,
  type SetMinifig,
  toAmount,
} from '@set-tracker/domain'
import { notFound } from '../core/errors'
import type { Database } from '../db/database'
import { findMinifigs, type ValuedMinifig } from '../repositories/minifigs'
import { findSetSummaries } from '../repositories/set-summaries'
import { cursorAfter, type Page, pageAt } from './paging'
import { countMinifigInSets, countPackedContents } from './set-contents'

function toMinifig({ fig_id, name, image_url, values }: ValuedMinifig, currency: string): Minifig {
  const inCurrency = (code: string) => values.find((each) => each.currency === code)
  const value = inCurrency(currency) ?? inCurrency(FALLBACK_CURRENCY)
  return {
    figId: fig_id,
    name,
    imageUrl: image_url,
    value: value ? toAmount(value.value_minor, value.currency) : null,
    currency: value?.currency ?? FALLBACK_CURRENCY,
    source: value?.source ?? null,
  }
}

export async function searchMinifigs(
  db: Database,
  index: NameIndex<Searchable>,
  { q = '', cursor }: { q?: string; cursor?: string },
  currency: string,
): Promise<Page<Minifig> & { total: number }> {
  const { entries, total } = index.search(q, pageAt(cursor))
  const minifigs = await findMinifigs(
    db,
    entries.map(({ id }) => id),
  )
  return {
    items: minifigs.map((each) => toMinifig(each, currency)),
    nextCursor: cursorAfter(cursor, total),
    total,
  }
}

export async function readMinifigDetail(
  db: Database,
  figId: string,
  currency: string,
): Promise<MinifigDetail> {
  const [minifig] = await findMinifigs(db, [figId])
  if (!minifig) throw notFound('That minifigure is not in the catalogue.')
  const counts = await countMinifigInSets(db, figId)
  const summaries = await findSetSummaries(db, counts.keys())
  const sets = [...summaries.values()]
    .map((set) => ({ ...set, quantity: counts.get(set.setNumber) ?? 0 }))
    .sort((a, b) => (b.year ?? 0) - (a.year ?? 0) || a.setNumber.localeCompare(b.setNumber))
  return { ...toMinifig(minifig, currency), sets }
}

export async function listSetMinifigs(
  db: Database,
  setNumber: string,
  currency: string,
): Promise<SetMinifig[]> {
  const { minifigs: counts } = await countPackedContents(db, setNumber)
  const minifigs = await findMinifigs(db, [...counts.keys()])
  return minifigs
    .map((each) => ({ ...toMinifig(each, currency), quantity: counts.get(each.fig_id) ?? 0 }))
    .sort((a, b) => a.name.localeCompare(b.name))
}
