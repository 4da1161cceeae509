import { inBatches } from '../db/batches'
import type { Database } from '../db/database'
import type { MinifigRow } from '../db/tables/inventories'
import type { MinifigValueRow } from '../db/tables/prices'

export interface ValuedMinifig extends MinifigRow {
  values: MinifigValueRow[]
}

/** The minifigures named, in the order given. Unknown ids are left out. */
export async function findMinifigs(
  db: Database,
  figIds: readonly string[],
): Promise<ValuedMinifig[]> {
  const found = new Map<string, ValuedMinifig>()
  for (const batch of inBatches(figIds)) {
    const [minifigs, values] = await Promise.all([
      db.selectFrom('minifigs').selectAll().where('fig_id', 'in', batch).execute(),
      db
        .selectFrom('minifig_values')
        .selectAll()
        .where('fig_id', 'in', batch)
        .where('value_minor', '>', 0)
        .execute(),
    ])
    for (const minifig of minifigs) found.set(minifig.fig_id, { ...minifig, values: [] })
    for (const value of values) found.get(value.fig_id)?.values.push(value)
  }
  return figIds.flatMap((figId) => found.get(figId) ?? [])
}
