import { SAMPLE_SOURCE } from '@set-tracker/domain'
import type { Database } from '../db/database'
import { bumpRevision } from '../repositories/revisions'
import { setMark, takeMark } from '../repositories/sample'
import { sampleSets } from './sets'
import { DEMO_ITEM_IDS } from './write-demo-collection'
import { SAMPLE_ID_PREFIX, SAMPLE_IDS_BELOW } from './write-inventories'

async function removeMadeUpRows(db: Database): Promise<void> {
  for (const table of [
    'price_quotes',
    'price_history',
    'minifig_values',
    'reviews',
    'news_articles',
  ] as const) {
    await db.deleteFrom(table).where('source', '=', SAMPLE_SOURCE).execute()
  }
  for (const table of ['inventories', 'inventory_parts', 'inventory_minifigs'] as const) {
    await db.deleteFrom(table).where('inventory_id', '<', SAMPLE_IDS_BELOW).execute()
  }
  await db.deleteFrom('colors').where('color_id', '<', SAMPLE_IDS_BELOW).execute()
  await db.deleteFrom('parts').where('part_id', 'like', `${SAMPLE_ID_PREFIX}%`).execute()
  await db.deleteFrom('minifigs').where('fig_id', 'like', `${SAMPLE_ID_PREFIX}%`).execute()
  await db.deleteFrom('owned_items').where('id', 'in', DEMO_ITEM_IDS).execute()
  for (const table of ['portfolio_snapshots', 'snapshot_positions'] as const) {
    await db.deleteFrom(table).where('is_sample', '=', 1).execute()
  }
}

/** A set that someone owns or watches keeps its true facts, and loses its made-up status. */
async function removeSets(db: Database): Promise<void> {
  const numbers = sampleSets.map(({ setNumber }) => setNumber)
  await db
    .updateTable('sets')
    .set({ status: null, in_stock: null })
    .where('set_number', 'in', numbers)
    .execute()
  for (const table of ['sets', 'set_barcodes', 'retail_prices'] as const) {
    await db
      .deleteFrom(table)
      .where('set_number', 'in', numbers)
      .where('set_number', 'not in', db.selectFrom('owned_items').select('set_number'))
      .where('set_number', 'not in', db.selectFrom('watches').select('set_number'))
      .execute()
  }
}

/** Takes the sample out ahead of a real catalogue, and keeps what users entered. */
export async function removeSample(db: Database): Promise<void> {
  await db.transaction().execute(async (trx) => {
    if (!(await takeMark(trx, 'sample'))) return
    await setMark(trx, 'sample-removal')
    await removeMadeUpRows(trx)
    await removeSets(trx)
    await bumpRevision(trx, 'sets')
    await bumpRevision(trx, 'prices')
  })
}
