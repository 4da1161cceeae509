import { isDeepStrictEqual } from 'node:util'
import { utcDate } from '@set-tracker/domain'
import type { Database } from '../db/database'
import type { FactOrigin, RetailPriceRow, SetBarcodeRow, SetFactsRow } from '../db/tables/catalogue'
import { bumpRevision } from '../repositories/revisions'
import { readMergeInputs, type StoredSet } from '../repositories/set-facts'
import { upsertRows } from '../repositories/upsert'
import { groupBy } from './group-by'
import {
  type FactsByOrigin,
  mergeOrigins,
  overlay,
  rootTheme,
  servedSet,
  type SetFacts,
} from './merge-facts'

/** With no facts, the set is only merged again, as it must be after its theme or inventory changes. */
export interface FactsUpdate {
  setNumber: string
  facts?: SetFacts
}

/**
 * Stores what a source says, and merges each set again from all its sources.
 * Takes a transaction and one batch of updates. Gives the numbers that are now in the catalogue.
 */
export async function recordFacts(
  transaction: Database,
  origin: FactOrigin,
  updates: readonly FactsUpdate[],
  now: Date,
): Promise<Set<string>> {
  // First, because on PostgreSQL this row's lock makes concurrent writers take turns.
  await bumpRevision(transaction, 'sets')
  const updatesBySet = groupBy(updates, (update) => update.setNumber)
  const inputs = await readMergeInputs(transaction, [...updatesBySet.keys()])
  const storedFacts = groupBy(inputs.facts, (row) => row.set_number)
  const storedRetail = groupBy(inputs.retailPrices, (row) => row.set_number)
  const storedSets = new Map(inputs.sets.map((set) => [set.set_number, set]))
  const themes = new Map(inputs.themes.map((theme) => [theme.theme_id, theme]))

  const factRows: SetFactsRow[] = []
  const sets: StoredSet[] = []
  const barcodes: SetBarcodeRow[] = []
  const retailPrices: RetailPriceRow[] = []
  const listed = new Set<string>()

  for (const [set_number, setUpdates] of updatesBySet) {
    const byOrigin: FactsByOrigin = {}
    for (const row of storedFacts.get(set_number) ?? []) {
      byOrigin[row.origin] = JSON.parse(row.facts) as SetFacts
    }
    const before = byOrigin[origin]
    for (const { facts } of setUpdates) {
      if (facts) byOrigin[origin] = overlay(byOrigin[origin] ?? {}, facts)
    }
    if (!isDeepStrictEqual(before, byOrigin[origin])) {
      factRows.push({ set_number, origin, facts: JSON.stringify(byOrigin[origin]) })
    }
    byOrigin.rebrickable = {
      ...byOrigin.rebrickable,
      theme: rootTheme(themes, byOrigin.rebrickable?.themeId),
      minifigCount: inputs.minifigCounts.get(set_number) ?? null,
    }

    const stored = storedSets.get(set_number)
    const served = servedSet(set_number, byOrigin, stored, utcDate(now))
    if (!served) continue
    listed.add(set_number)
    if (!isDeepStrictEqual({ ...stored }, { ...served, updated_at: stored?.updated_at })) {
      sets.push({ ...served, updated_at: now.toISOString() })
    }
    const merged = mergeOrigins(byOrigin)
    for (const ean13 of merged.barcodes ?? []) barcodes.push({ ean13, set_number })
    for (const [currency, price_minor] of Object.entries(merged.retailPrices ?? {})) {
      const known = storedRetail.get(set_number)?.find((row) => row.currency === currency)
      if (known?.price_minor !== price_minor)
        retailPrices.push({ set_number, currency, price_minor })
    }
  }

  await upsertRows(transaction, 'set_facts', factRows)
  await upsertRows(transaction, 'sets', sets)
  await upsertRows(transaction, 'set_barcodes', barcodes)
  await upsertRows(transaction, 'retail_prices', retailPrices)
  if (retailPrices.length > 0) await bumpRevision(transaction, 'prices')
  return listed
}
