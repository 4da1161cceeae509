import { accountRouter } from './account'
import { decodeRouter } from './decode'
import { healthRouter } from './health'
import { inventoryRouter } from './inventory'
import { ownedItemsRouter } from './owned-items'
import { minifigsRouter } from './minifigs'
import { offlineIndexRouter } from './offline-index'
import { portfolioRouter } from './portfolio'
import { newsRouter } from './news'
import type { Router } from './route'
import { watchesRouter } from './watches'
import { searchRouter } from './search'
import { setsRouter } from './sets'
import { spreadsheetRouter } from './spreadsheet'

export const routers: Router[] = [
  inventoryRouter,
  decodeRouter,
  portfolioRouter,
  offlineIndexRouter,
  ownedItemsRouter,
  spreadsheetRouter,
  accountRouter,
  healthRouter,
  newsRouter,
  watchesRouter,
  minifigsRouter,
  searchRouter,
  setsRouter,
]
