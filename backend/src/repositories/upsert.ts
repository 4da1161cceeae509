import { CompiledQuery, type Insertable, type RawBuilder, sql } from 'kysely'
import { LRUCache } from 'lru-cache'
import { inBatches } from '../db/batches'
import type { Database } from '../db/database'
import type { Tables } from '../db/tables'

const ROWS_PER_STATEMENT = 128
const CACHED_STATEMENTS = 200

const KEYS = {
  sets: ['set_number'],
  set_facts: ['set_number', 'origin'],
  set_barcodes: ['ean13', 'set_number'],
  retail_prices: ['set_number', 'currency'],
  reviews: ['id'],
  themes: ['theme_id'],
  colors: ['color_id'],
  parts: ['part_id'],
  minifigs: ['fig_id'],
  inventories: ['inventory_id'],
  inventory_parts: ['inventory_id', 'part_id', 'color_id'],
  inventory_minifigs: ['inventory_id', 'fig_id'],
  inventory_sets: ['inventory_id', 'set_number'],
  price_quotes: ['set_number', 'condition', 'currency'],
  price_history: ['set_number', 'condition', 'currency', 'date'],
  minifig_values: ['fig_id', 'currency'],
  part_prices: ['part_id', 'color_id', 'condition', 'currency'],
  imported_files: ['fingerprint'],
} as const satisfies { [Table in keyof Tables]?: readonly (keyof Tables[Table])[] }

export type CatalogueTable = keyof typeof KEYS

type AnyRow = Record<string, unknown>

/** Building a statement takes far longer than running it, so each shape is built once. */
const statements = new LRUCache<string, string>({ max: CACHED_STATEMENTS })

function buildUpsert(
  db: Database,
  table: CatalogueTable,
  columns: string[],
  rowCount: number,
): string {
  const key: readonly string[] = KEYS[table]
  const names = (some: readonly string[], prefix = ''): RawBuilder<unknown> =>
    sql.join(some.map((name) => sql.ref(prefix + name)))
  const values = columns.filter((name) => !key.includes(name))
  const [stored, incoming] = [names(values, `${table}.`), names(values, 'excluded.')]
  const action =
    values.length === 0
      ? sql`nothing`
      : sql`update set (${names(values)}) = (select ${incoming})
            where (${stored}) is distinct from (${incoming})`
  const placeholders = sql`(${sql.join(columns.map(() => null))})`
  return sql`insert into ${sql.table(table)} (${names(columns)})
    values ${sql.join(Array.from({ length: rowCount }, () => placeholders))}
    on conflict (${names(key)}) do ${action}`.compile(db).sql
}

/** Whole statements, then halves and quarters of one, so that few shapes are ever needed. */
function* inStatements<Row>(rows: readonly Row[], size = ROWS_PER_STATEMENT): Generator<Row[]> {
  const whole = rows.length - (rows.length % size)
  yield* inBatches(rows.slice(0, whole), size)
  if (whole < rows.length) yield* inStatements(rows.slice(whole), size / 2)
}

function keyOf(table: CatalogueTable, row: object): string {
  let key = ''
  for (const name of KEYS[table]) key += `${(row as AnyRow)[name] as string | number}\n`
  return key
}

/** `upsertRows`, for rows whose keys are known to differ. */
export async function upsertDistinctRows<Table extends CatalogueTable>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {})
  const engine = db.getExecutor().adapter.constructor.name
  for (const batch of inStatements<AnyRow>(rows)) {
    const shape = `${engine} ${table} ${columns.join()} ${batch.length}`
    const statement = statements.get(shape) ?? buildUpsert(db, table, columns, batch.length)
    statements.set(shape, statement)
    const parameters: unknown[] = []
    for (const row of batch) for (const name of columns) parameters.push(row[name])
    await db.executeQuery(CompiledQuery.raw(statement, parameters))
  }
}

/** Writes rows of one shape to a catalogue table. Of rows with the same key, the last wins. */
export function upsertRows<Table extends CatalogueTable>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const distinct = new Map(rows.map((row) => [keyOf(table, row), row]))
  return upsertDistinctRows(db, table, [...distinct.values()])
}
