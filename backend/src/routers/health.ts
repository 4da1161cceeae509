import { healthApi } from '@set-tracker/domain'
import { readRevision } from '../repositories/revisions'
import { route, type Router } from './route'

export const healthRouter: Router = (api, { db }) => {
  route(api, healthApi.getHealth, async () => {
    await readRevision(db, 'sets')
    return { status: 'ok' as const }
  })
}
