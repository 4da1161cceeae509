import type { SetStatus } from '@set-tracker/domain'
import type { FactOrigin, ThemeRow } from '../db/tables/catalogue'
import type { Flag } from '../db/tables/flag'
import type { StoredSet } from '../repositories/set-facts'
import { statusOn } from './status'

const WEAKEST_FIRST: readonly FactOrigin[] = ['brickset', 'rebrickable', 'own']
const MERCHANDISE_THEMES = new Set(['gear', 'books'])

/** Null and absent both mean unknown. */
export interface SetFacts {
  name?: string | null
  theme?: string | null
  /** Rebrickable's, kept as an id because its table of themes may come later. */
  themeId?: number | null
  year?: number | null
  pieces?: number | null
  minifigCount?: number | null
  imageUrl?: string | null
  status?: SetStatus | null
  inStock?: Flag | null
  exitDate?: string | null
  barcodes?: string[]
  /** Minor units by currency. */
  retailPrices?: Record<string, number>
}

export type FactsByOrigin = Partial<Record<FactOrigin, SetFacts>>

/** Known values replace, unknown ones erase nothing, and barcodes add up. */
export function overlay(base: SetFacts, top?: SetFacts): SetFacts {
  if (!top) return base
  const merged: Record<string, unknown> = {}
  for (const facts of [base, top] as Record<string, unknown>[])
    for (const name in facts) if (facts[name] !== null) merged[name] = facts[name]
  if (base.barcodes && top.barcodes)
    merged.barcodes = [...new Set([...base.barcodes, ...top.barcodes])]
  if (base.retailPrices) merged.retailPrices = { ...base.retailPrices, ...top.retailPrices }
  return merged
}

export function mergeOrigins(byOrigin: FactsByOrigin): SetFacts {
  return WEAKEST_FIRST.reduce<SetFacts>((merged, origin) => overlay(merged, byOrigin[origin]), {})
}

export function rootTheme(
  themes: ReadonlyMap<number, ThemeRow>,
  themeId: number | null | undefined,
): string | null {
  const chain = new Set<ThemeRow>()
  let theme = themes.get(themeId ?? NaN)
  while (theme && !chain.has(theme)) {
    chain.add(theme)
    theme = themes.get(theme.parent_id ?? NaN)
  }
  return [...chain].at(-1)?.name ?? null
}

/** The row to serve, or null while no source names the set. Stored values fill what is unknown. */
export function servedSet(
  setNumber: string,
  facts: SetFacts,
  rebrickableTheme: string | null,
  stored: StoredSet | undefined,
  today: string,
): Omit<StoredSet, 'updated_at'> | null {
  const name = facts.name ?? stored?.name
  if (name === undefined) return null

  const theme = facts.theme ?? stored?.theme ?? null
  const exitDate = facts.exitDate ?? stored?.exit_date ?? null
  const status = facts.status ?? (exitDate === null ? null : statusOn(today, exitDate))
  const inStock = facts.inStock ?? null
  const isMerchandise = [theme, rebrickableTheme].some((each) =>
    MERCHANDISE_THEMES.has(each?.toLowerCase() ?? ''),
  )
  return {
    set_number: setNumber,
    name,
    theme,
    year: facts.year ?? stored?.year ?? null,
    pieces: facts.pieces ?? stored?.pieces ?? null,
    minifig_count: facts.minifigCount ?? stored?.minifig_count ?? null,
    image_url: facts.imageUrl ?? stored?.image_url ?? null,
    exit_date: exitDate,
    is_merchandise: isMerchandise ? 1 : 0,
    status: stored?.sourced_status === status ? (stored.status ?? status) : status,
    in_stock: stored?.sourced_in_stock === inStock ? (stored.in_stock ?? inStock) : inStock,
    stated_status: facts.status ?? null,
    sourced_status: status,
    sourced_in_stock: inStock,
  }
}
