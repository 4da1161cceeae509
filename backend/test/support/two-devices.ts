import { randomUUID } from 'node:crypto'
import { DAY_MS, ownedItemsApi } from '@set-tracker/domain'
import fc from 'fast-check'
import { expect, onTestFinished, vi } from 'vitest'
import { createApiClient } from '../../../mobile/src/services/api-client'
import { ApiError } from '../../../mobile/src/services/api-error'
import { EditQueue } from '../../../mobile/src/services/edit-queue'
import { applyEdits } from '../../../mobile/src/services/edits'
import { seedSet } from './seed'
import { testApp } from './test-app'

const BOX = {
  setNumber: '10300-1',
  condition: 'sealed',
  quantity: 1,
  purchasePrice: 150,
  currency: 'USD',
  purchaseDate: null,
}

const step = fc.record({
  device: fc.nat(1),
  action: fc.constantFrom('add', 'edit', 'edit', 'delete', 'sync', 'sync', 'lose reply', 'restart'),
  pick: fc.nat(5),
})
const clockError = fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS })

/** The app's own queue and client, with a disk in memory and a connection that drops replies. */
async function openDevice(callApi, now) {
  const device = { disk: null, items: [], edits: [], losesReplies: false }
  const host = {
    now,
    newId: randomUUID,
    read: async () => device.disk,
    write: async (text) => void (device.disk = text),
    onChange: (edits) => (device.edits = edits),
    async callApi(...call) {
      if (!device.losesReplies) return callApi(...call)
      await callApi(...call).catch(() => undefined)
      throw new ApiError(null, 'unreachable', 'The reply was lost.')
    },
    async onReceipt({ itemId }, { kind, item }) {
      if (kind === 'superseded') return
      device.items = device.items.filter(({ id }) => id !== itemId).concat(item ?? [])
    },
  }
  device.shown = () => applyEdits(device.items, device.edits, '')
  device.restart = async () => {
    device.queue?.close()
    device.queue = await EditQueue.open(host)
  }
  device.sync = async ({ losesReplies = false } = {}) => {
    device.losesReplies = losesReplies
    await device.queue.flush()
    if (!losesReplies) device.items = (await callApi(ownedItemsApi.listOwnedItems, {})).items
  }
  await device.restart()
  return device
}

/** Plays one step. `lastNotes` follows the rule itself: whatever was done last stands. */
async function play(device, { action, pick }, notes, lastNotes) {
  if (action === 'restart') return device.restart()
  if (action === 'sync') return device.sync()
  if (action === 'lose reply') return device.sync({ losesReplies: true })

  const shown = [...lastNotes.keys()].filter((id) => device.shown().some((item) => item.id === id))
  const kind =
    action === 'add' || shown.length === 0 ? 'create' : action === 'edit' ? 'update' : 'delete'
  const itemId = kind === 'create' ? randomUUID() : shown[pick % shown.length]
  await device.queue.add([{ kind, itemId, fields: { ...BOX, notes } }])
  lastNotes.set(itemId, kind === 'delete' ? null : notes)
}

/** Drives two devices through seeded random histories against the real server. */
export async function expectDevicesToConverge(historyCount) {
  const { app, context, db, signIn } = await testApp({ RATE_LIMIT: '1000000' })
  await seedSet(db)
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
      const { token } = await signIn(`${randomUUID()}@example.com`)
      const callApi = createApiClient('/api', () => token)
      const devices = await Promise.all(
        clockErrors.map((error) => openDevice(callApi, () => time + error)),
      )
      const lastNotes = new Map()
      for (const [index, each] of steps.entries()) {
        time += 1000
        await play(devices[each.device], each, `Step ${index}`, lastNotes)
      }
      for (const device of [...devices, devices[0]]) await device.sync()

      const expected = [...lastNotes].filter(([, notes]) => notes !== null).sort()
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
