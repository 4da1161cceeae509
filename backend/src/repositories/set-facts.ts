import type { SetStatus } from '@set-tracker/domain'
import type { Selectable } from 'kysely'
import { inBatches } from '../db/batches'
import type { Database } from '../db/database'
import type { SetFactsRow, SetRow, ThemeRow } from '../db/tables/catalogue'

export type StoredSet = Selectable<SetRow>

export interface MergeInputs {
  facts: SetFactsRow[]
  sets: StoredSet[]
  minifigCounts: Map<string, number>
  themes: ThemeRow[]
}

async function countMinifigs(db: Database, setNumbers: string[]): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('inventories')
    .leftJoin('inventory_minifigs as line', 'line.inventory_id', 'inventories.inventory_id')
    .select((eb) => ['owner_id', eb.fn.sum<number | null>('line.quantity').as('count')])
    .where('owner_id', 'in', setNumbers)
    .groupBy(['owner_id', 'version'])
    .orderBy('version', 'desc')
    .execute()
  const lowestVersions = new Map(rows.map((row) => [row.owner_id, row.count]))
  return new Map([...lowestVersions].filter((entry): entry is [string, number] => !!entry[1]))
}

/** Everything that the sets named are merged from. Takes one batch of numbers. */
export async function readMergeInputs(db: Database, setNumbers: string[]): Promise<MergeInputs> {
  const named = ['set_number', 'in', setNumbers] as const
  return {
    facts: await db
      .selectFrom('set_facts')
      .selectAll()
      .where(...named)
      .execute(),
    sets: await db
      .selectFrom('sets')
      .selectAll()
      .where(...named)
      .execute(),
    minifigCounts: await countMinifigs(db, setNumbers),
    themes: await db.selectFrom('themes').selectAll().execute(),
  }
}

export async function listSetNumbers(db: Database, table: 'sets' | 'set_facts'): Promise<string[]> {
  const rows = await db.selectFrom(table).select('set_number').distinct().execute()
  return rows.map((row) => row.set_number)
}

/** The numbers that imported rows refer to, whether or not such a set is listed yet. */
export async function listMentionedSetNumbers(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('set_facts')
    .select('set_number')
    .union(db.selectFrom('inventories').select('owner_id as set_number'))
    .union(db.selectFrom('inventory_sets').select('set_number'))
    .union(db.selectFrom('price_quotes').select('set_number'))
    .union(db.selectFrom('reviews').select('set_number'))
    .execute()
  return rows.map((row) => row.set_number)
}

export async function listSetsOnCalendar(
  db: Database,
): Promise<{ set_number: string; exit_date: string; sourced_status: SetStatus | null }[]> {
  return db
    .selectFrom('sets')
    .select(['set_number', 'exit_date', 'sourced_status'])
    .where('exit_date', 'is not', null)
    .where('stated_status', 'is', null)
    .$narrowType<{ exit_date: string }>()
    .execute()
}

export async function writeCalendarStatus(
  db: Database,
  setNumbers: readonly string[],
  status: SetStatus,
  updatedAt: string,
): Promise<void> {
  for (const batch of inBatches(setNumbers)) {
    await db
      .updateTable('sets')
      .set({ status, sourced_status: status, updated_at: updatedAt })
      .where('set_number', 'in', batch)
      .where('stated_status', 'is', null)
      .execute()
  }
}
