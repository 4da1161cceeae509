import { watchesApi } from '@set-tracker/domain'
import { listAlerts, markAlertsRead, takeUndeliveredAlerts } from '../repositories/alert-events'
import { listWatches } from '../repositories/watches'
import { createWatch, listRetiringSets, rearmWatch, removeWatch } from '../services/watches'
import { route, type Router } from './route'

export const watchesRouter: Router = (api, context) => {
  const { db } = context

  route(api, watchesApi.listWatches, async ({ user }) => ({
    items: await listWatches(db, user.id),
  }))
  route(api, watchesApi.createWatch, ({ user, body }) =>
    createWatch(context, { ...body, userId: user.id }),
  )
  route(api, watchesApi.rearmWatch, ({ user, params }) => rearmWatch(context, user.id, params.id))
  route(api, watchesApi.deleteWatch, ({ user, params }) => removeWatch(context, user.id, params.id))

  route(api, watchesApi.listAlerts, async ({ user }) => ({ items: await listAlerts(db, user.id) }))
  route(api, watchesApi.collectAlerts, async ({ user }) => ({
    items: user.notificationsEnabled ? await takeUndeliveredAlerts(db, user.id) : [],
  }))
  route(api, watchesApi.markAlertsRead, ({ user, body }) =>
    markAlertsRead(db, user.id, new Date(body.upTo)),
  )

  route(api, watchesApi.listRetiringSets, async () => ({ items: await listRetiringSets(context) }))
}
