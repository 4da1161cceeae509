import { bumpRevision } from '../../src/repositories/revisions'

let lastInventoryId = 0

/** Writes one inventory. `parts` (all red), `minifigs` and `sets` map an id to its quantity. */
export async function seedContents(
  db,
  owner_id,
  { version = 1, parts = {}, minifigs = {}, sets = {} },
) {
  const inventory_id = ++lastInventoryId
  const insert = (table, row) =>
    db
      .insertInto(table)
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .execute()

  await insert('inventories', { inventory_id, owner_id, version })
  await insert('colors', { color_id: 4, name: 'Red' })
  for (const [part_id, quantity] of Object.entries(parts))
    await insert('inventory_parts', { inventory_id, part_id, color_id: 4, quantity })
  for (const [fig_id, quantity] of Object.entries(minifigs))
    await insert('inventory_minifigs', { inventory_id, fig_id, quantity })
  for (const [set_number, quantity] of Object.entries(sets))
    await insert('inventory_sets', { inventory_id, set_number, quantity })
}

export async function seedMinifig(db, fig_id, name, value_minor) {
  await db.insertInto('minifigs').values({ fig_id, name }).execute()
  if (value_minor) {
    const value = { fig_id, value_minor, currency: 'USD', source: 'Test prices' }
    await db.insertInto('minifig_values').values(value).execute()
  }
  await bumpRevision(db, 'sets')
}
