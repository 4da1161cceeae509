import type { Migration as KyselyMigration } from 'kysely'
import { createAccounts } from './0001-accounts'
import { createCatalogue } from './0002-catalogue'
import { createPrices } from './0003-prices'
import { createInventories } from './0004-inventories'
import { createCollection } from './0005-collection'
import { createSnapshots } from './0006-snapshots'
import { createWatches } from './0007-watches'
import { createNews } from './0008-news'
import { createJobs } from './0009-jobs'
import { createSources } from './0010-sources'
import { createImportedFiles } from './0011-imported-files'
import { createCollectionImports } from './0012-collection-imports'
import { trackChanges } from './0013-change-tracking'
import { addCountTimes } from './0014-count-times'
import { createSearchChanges } from './0015-search-changes'
import { addLotDates } from './0016-lot-dates'
import { clusterParts } from './0017-clustered-parts'
import type { Engine, Migration } from './migration'

// A released migration is never edited or renamed: add the next one.
const migrations: Record<string, Migration> = {
  '0001-accounts': createAccounts,
  '0002-catalogue': createCatalogue,
  '0003-prices': createPrices,
  '0004-inventories': createInventories,
  '0005-collection': createCollection,
  '0006-snapshots': createSnapshots,
  '0007-watches': createWatches,
  '0008-news': createNews,
  '0009-jobs': createJobs,
  '0010-sources': createSources,
  '0011-imported-files': createImportedFiles,
  '0012-collection-imports': createCollectionImports,
  '0013-change-tracking': trackChanges,
  '0014-count-times': addCountTimes,
  '0015-search-changes': createSearchChanges,
  '0016-lot-dates': addLotDates,
  '0017-clustered-parts': clusterParts,
}

export function migrationsFor(engine: Engine): Record<string, KyselyMigration> {
  return Object.fromEntries(
    Object.entries(migrations).map(([name, run]): [string, KyselyMigration] => [
      name,
      { up: (db) => run(db, engine) },
    ]),
  )
}
