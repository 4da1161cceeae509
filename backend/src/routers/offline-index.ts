import { offlineIndexApi } from '@set-tracker/domain'
import { buildOfflineIndex } from '../services/offline-index'
import { route, type Router } from './route'

export const offlineIndexRouter: Router = (api, context) => {
  route(api, offlineIndexApi.getOfflineIndex, async ({ user }) => ({
    items: await buildOfflineIndex(context, user),
  }))
}
