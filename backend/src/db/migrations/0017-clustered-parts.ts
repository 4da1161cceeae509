import { sql } from 'kysely'
import { type Migration, required } from './migration'

/** The largest table by far. Stored in key order, it needs no second copy of its key as an index. */
export const clusterParts: Migration = async (db, engine) => {
  if (engine !== 'sqlite') return
  await db.schema.alterTable('inventory_parts').renameTo('unclustered_parts').execute()
  await db.schema
    .createTable('inventory_parts')
    .addColumn('inventory_id', 'integer', required)
    .addColumn('part_id', 'text', required)
    .addColumn('color_id', 'integer', required)
    .addColumn('quantity', 'integer', required)
    .addColumn('image_url', 'text')
    .addPrimaryKeyConstraint('inventory_parts_key', ['inventory_id', 'part_id', 'color_id'])
    .modifyEnd(sql`without rowid`)
    .execute()
  await sql`insert into inventory_parts
    select inventory_id, part_id, color_id, quantity, image_url from unclustered_parts`.execute(db)
  await db.schema.dropTable('unclustered_parts').execute()
}
