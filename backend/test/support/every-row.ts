/** The whole database: each table's rows, by its name. */
export async function everyRow(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true })
  const read = async ({ name }) => [name, await db.selectFrom(name).selectAll().execute()]
  return Object.fromEntries(await Promise.all(tables.map(read)))
}
