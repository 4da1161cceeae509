import { randomUUID } from 'node:crypto'
import { DAY_MS, healthApi, MINUTE_MS, ownedItemsApi } from '@set-tracker/domain'
import fc from 'fast-check'
import { expect, onTestFinished, vi } from 'vitest'
import { createApiClient } from '../../../mobile/src/services/api-client'
import { ApiError } from '../../../mobile/src/services/api-error'
import { EditQueue } from '../../../mobile/src/services/edit-queue'
import { applyEdits } from '../../../mobile/src/services/edits'
import { seedSet } from './seed'
import { seedPartsList } from './seed-parts-list'
import { testApp } from './test-app'

const BOX = {
  setNumber: '10300-1',
  condition: 'sealed',
  quantity: 1,
  purchasePrice: 150,
  currency: 'USD',
  purchaseDate: null,
}

const PART_IDS = ['3001', '3002']

const clockError = fc.integer({ min: -400, max: 400 }).map((days) => days * DAY_MS)
const step = fc.record({
  device: fc.nat(1),
  action: fc.constantFrom(
    ...['add', 'edit', 'edit', 'delete', 'count'],
    ...['sync', 'sync', 'lose reply', 'restart', 'set clock'],
  ),
  pick: fc.nat(5),
  clockError,
})

/** The app's own queue and client, with a disk in memory and a connection that drops replies. */
async function openDevice(callApi, trueTime, clockError) {
  const device = { disk: null, items: [], edits: [], losesReplies: false, clockError }
  const host = {
    now: () => ({
      madeAt: trueTime() + device.clockError,
      clockOrigin: device.startedAt + device.clockError,
    }),
    newId: randomUUID,
    read: async () => device.disk,
    write: async (text) => void (device.disk = text),
    onChange: (edits) => (device.edits = edits),
    async callApi(...call) {
      if (!device.losesReplies || call[0] === healthApi.getTime) return callApi(...call)
      await callApi(...call).catch(() => undefined)
      throw new ApiError(null, 'unreachable', 'The reply was lost.')
    },
    async onReceipt({ itemId }, { kind, item }) {
      if (kind === 'superseded' || kind === 'counted') return
      device.items = device.items.filter(({ id }) => id !== itemId).concat(item ?? [])
    },
  }
  device.shown = () => applyEdits(device.items, device.edits, '')
  device.restart = async () => {
    device.queue?.close()
    device.startedAt = trueTime()
    device.queue = await EditQueue.open(host)
  }
  device.sync = async ({ losesReplies = false } = {}) => {
    device.losesReplies = losesReplies
    device.hasSetClock = false
    await device.queue.flush()
    if (!losesReplies) device.items = (await callApi(ownedItemsApi.listOwnedItems, {})).items
  }
  // Of two changes with no word from the server between them, a device can learn only the sum.
  device.setClock = (error) => {
    if (!device.hasSetClock) Object.assign(device, { clockError: error, hasSetClock: true })
  }
  await device.restart()
  await device.sync()
  return device
}

/** Plays one step. `last` follows the rule itself: whatever was done last stands. */
async function play(device, { action, pick, clockError }, index, last) {
  if (action === 'restart') return device.restart()
  if (action === 'set clock') return device.setClock(clockError)
  if (action === 'sync') return device.sync()
  if (action === 'lose reply') return device.sync({ losesReplies: true })
  if (action === 'count') {
    const part = { partId: PART_IDS[pick % 2], color: 'Red', foundQty: index }
    last.counts.set(part.partId, part)
    return device.queue.add([{ kind: 'count', itemId: last.countedId, parts: [part] }])
  }

  const shown = [...last.notes.keys()].filter((id) => device.shown().some((item) => item.id === id))
  const kind =
    action === 'add' || shown.length === 0 ? 'create' : action === 'edit' ? 'update' : 'delete'
  const itemId = kind === 'create' ? randomUUID() : shown[pick % shown.length]
  const notes = `Step ${index}`
  await device.queue.add([{ kind, itemId, fields: { ...BOX, notes } }])
  last.notes.set(itemId, kind === 'delete' ? null : notes)
}

/** Drives two devices through seeded random histories against the real server. */
export async function expectDevicesToConverge(historyCount) {
  const { app, context, db, signIn } = await testApp({ RATE_LIMIT: '1000000' })
  await seedSet(db)
  await seedPartsList(db, [99, 99])
  vi.stubGlobal('fetch', async (url, { method, headers, body }) => {
    const reply = await app.inject({ url, method, headers, body })
    return new Response(reply.body || null, { status: reply.statusCode })
  })
  onTestFinished(() => vi.unstubAllGlobals())

  let time = Date.now()
  context.now = () => new Date(time)
  const histories = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 30 }),
    fc.tuple(clockError, clockError),
    async (steps, clockErrors) => {
      const me = await signIn(`${randomUUID()}@example.com`)
      const counted = (await me.post('/owned-items', BOX)).body
      const callApi = createApiClient('/api', () => me.token)
      const devices = await Promise.all(
        clockErrors.map((error) => openDevice(callApi, () => time, error)),
      )
      const last = { notes: new Map(), counts: new Map(), countedId: counted.id }
      for (const [index, each] of steps.entries()) {
        time += MINUTE_MS
        await play(devices[each.device], each, index, last)
      }
      for (const device of [...devices, devices[0]]) await device.sync()

      const { parts } = (await me.get(`/inventory/${counted.id}`)).body
      expect(parts).toEqual(PART_IDS.flatMap((partId) => last.counts.get(partId) ?? []))
      const kept = [...last.notes].filter(([, notes]) => notes !== null)
      const expected = [...kept, [counted.id, '']].sort()
      for (const device of devices) {
        expect(device.edits).toEqual([])
        expect(
          device
            .shown()
            .map(({ id, notes }) => [id, notes])
            .sort(),
        ).toEqual(expected)
      }
    },
  )
  await fc.assert(histories, { seed: 10300, numRuns: historyCount })
}
