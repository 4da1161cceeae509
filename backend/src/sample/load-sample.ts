import type { Database } from '../db/database'
import { bumpRevision } from '../repositories/revisions'
import { setMark } from '../repositories/sample'
import { writeSampleCatalogue } from './write-catalogue'
import { writeDemoCollection } from './write-demo-collection'
import { writeSampleInventories } from './write-inventories'
import { writeSampleNews } from './write-news'

async function isUnused(db: Database): Promise<boolean> {
  for (const table of ['sets', 'users', 'revisions'] as const) {
    if (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst()) return false
  }
  return true
}

/** Fills a database that has never held anything, and says whether it did. */
export function loadSample(db: Database, now: Date): Promise<boolean> {
  return db.transaction().execute(async (trx) => {
    if (!(await isUnused(trx))) return false
    await writeSampleCatalogue(trx, now)
    await writeSampleInventories(trx)
    await writeSampleNews(trx, now)
    await writeDemoCollection(trx, now)
    await setMark(trx, 'sample')
    await bumpRevision(trx, 'sets')
    await bumpRevision(trx, 'prices')
    return true
  })
}
