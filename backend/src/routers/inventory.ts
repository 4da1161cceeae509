import { inventoryApi } from '@set-tracker/domain'
import { readProgress, saveProgress } from '../services/inventory'
import { route, type Router } from './route'

export const inventoryRouter: Router = (api, context) => {
  route(api, inventoryApi.getInventoryProgress, async ({ user, params }) => ({
    parts: await readProgress(context.db, user, params.ownedItemId),
  }))
  route(api, inventoryApi.saveInventoryProgress, async ({ user, params, body }) => ({
    parts: await saveProgress(context, user, params.ownedItemId, body),
  }))
}
