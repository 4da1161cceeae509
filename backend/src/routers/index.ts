import { accountRouter } from './account'
import { healthRouter } from './health'
import type { Router } from './route'

export const routers: Router[] = [accountRouter, healthRouter]
