import { randomUUID } from 'node:crypto'
import { watchesApi } from '@set-tracker/domain'
import { LOCAL_PUSH_TOKEN } from '@/services/push'
import { Refusal } from '../refusal'

export default function watchRoutes(backend) {
  // As after the account's first launch.
  backend.user.pushToken = LOCAL_PUSH_TOKEN
  backend.watches = []
  backend.alerts = []
  const undelivered = []

  function findWatch(id) {
    const watch = backend.watches.find((each) => each.id === id)
    if (!watch) throw new Refusal(404, 'That watch no longer exists.', 'not_found')
    return watch
  }

  backend.fireWatch = (watch, message) => {
    const sentAt = new Date().toISOString()
    Object.assign(watch, { state: 'fired', firedAt: sentAt })
    const isRead = !backend.user.notificationsEnabled
    const alert = { ...watch, id: randomUUID(), watchId: watch.id, message, sentAt, isRead }
    backend.alerts.unshift(alert)
    if (!isRead) undelivered.push(alert)
  }

  backend.addWatch = ({ setNumber, type }) => {
    const same = backend.watches.find((each) => each.setNumber === setNumber && each.type === type)
    if (same) return same
    const set = backend.findSet(setNumber)
    const watch = {
      id: randomUUID(),
      userId: backend.user.id,
      setNumber,
      type,
      state: 'active',
      createdAt: new Date().toISOString(),
      firedAt: null,
      set,
    }
    backend.watches.unshift(watch)
    if (type === 'retiring' && set.status === 'retiring_soon')
      backend.fireWatch(watch, `${set.name} is retiring soon.`)
    return watch
  }

  backend.serve(watchesApi.listWatches, () => ({ items: backend.watches }))
  backend.serve(watchesApi.createWatch, ({ body }) => backend.addWatch(body))
  backend.serve(watchesApi.rearmWatch, ({ params }) =>
    Object.assign(findWatch(params.id), { state: 'active', firedAt: null }),
  )
  backend.serve(watchesApi.deleteWatch, ({ params }) => {
    backend.watches.splice(backend.watches.indexOf(findWatch(params.id)), 1)
  })
  backend.serve(watchesApi.listAlerts, () => ({ items: backend.alerts }))
  backend.serve(watchesApi.collectAlerts, () => ({ items: undelivered.splice(0) }))
  backend.serve(watchesApi.markAlertsRead, ({ body }) => {
    for (const alert of backend.alerts) alert.isRead ||= alert.sentAt <= body.upTo
  })
  backend.serve(watchesApi.listRetiringSets, () => ({
    items: backend.sets.filter((set) => set.status === 'retiring_soon'),
  }))
}
