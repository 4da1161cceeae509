import type { AccountsTables } from './accounts'
import type { CatalogueTables } from './catalogue'
import type { CollectionTables } from './collection'
import type { CollectionImportsTables } from './collection-imports'
import type { InventoriesTables } from './inventories'
import type { JobsTables } from './jobs'
import type { NewsTables } from './news'
import type { PricesTables } from './prices'
import type { SearchTables } from './search'
import type { SnapshotsTables } from './snapshots'
import type { SourcesTables } from './sources'
import type { WatchesTables } from './watches'

/** Dates are `YYYY-MM-DD` text, instants are ISO text in UTC, and `*_minor` is whole minor units. */
export type Tables = AccountsTables &
  CatalogueTables &
  CollectionTables &
  CollectionImportsTables &
  InventoriesTables &
  JobsTables &
  NewsTables &
  PricesTables &
  SearchTables &
  SnapshotsTables &
  SourcesTables &
  WatchesTables
