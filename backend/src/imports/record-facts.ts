import { groupBy, utcDate } from '@set-tracker/domain'
import type { Database } from '../db/database'
import type { FactOrigin, RetailPriceRow, SetBarcodeRow, SetFactsRow } from '../db/tables/catalogue'
import { bumpRevision } from '../repositories/revisions'
import { readMergeInputs, type StoredSet } from '../repositories/set-facts'
import { upsertRows } from '../repositories/upsert'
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

function differs<Row extends object>(stored: Row | undefined, fresh: Row): boolean {
  return (Object.keys(fresh) as (keyof Row)[]).some((name) => stored?.[name] !== fresh[name])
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
  const storedSets = new Map(inputs.sets.map((set) => [set.set_number, set]))
  const themes = new Map(inputs.themes.map((theme) => [theme.theme_id, theme]))

  const [today, updated_at] = [utcDate(now), now.toISOString()]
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
    for (const { facts } of setUpdates) {
      if (facts) byOrigin[origin] = overlay(byOrigin[origin] ?? {}, facts)
    }
    if (setUpdates.some(({ facts }) => facts)) {
      factRows.push({ set_number, origin, facts: JSON.stringify(byOrigin[origin]) })
    }
    const theme = rootTheme(themes, byOrigin.rebrickable?.themeId)
    const minifigCount = inputs.minifigCounts.get(set_number) ?? null
    byOrigin.rebrickable = overlay(byOrigin.rebrickable ?? {}, { theme, minifigCount })

    const stored = storedSets.get(set_number)
    const merged = mergeOrigins(byOrigin)
    const served = servedSet(set_number, merged, theme, stored, today)
    if (!served) continue
    listed.add(set_number)
    if (differs(stored, served)) sets.push({ updated_at, ...served })
    for (const ean13 of merged.barcodes ?? []) barcodes.push({ ean13, set_number })
    for (const [currency, price_minor] of Object.entries(merged.retailPrices ?? {})) {
      retailPrices.push({ set_number, currency, price_minor })
    }
  }

  await upsertRows(transaction, 'set_facts', factRows)
  await upsertRows(transaction, 'sets', sets)
  await upsertRows(transaction, 'set_barcodes', barcodes)
  await upsertRows(transaction, 'retail_prices', retailPrices)
  return listed
}
