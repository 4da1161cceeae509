import AsyncStorage from '@react-native-async-storage/async-storage'
import { DAY_MS, healthApi, inventoryApi, MINUTE_MS, ownedItemsApi } from '@set-tracker/domain'
import { act, cleanupAsync, screen } from 'expo-router/testing-library'
import { randomUUID } from 'node:crypto'
import { addItems, deleteItem, updateItem } from '@/services/collection'
import { cachedItems } from '@/services/collection-cache'
import { deviceStorage } from '@/services/device-storage'
import { clearDevice } from '@/services/session'
import { useSessionStore } from '@/stores/session'
import { useSyncStore } from '@/stores/sync'
import { TOKEN } from './fake-backend'
import { Refusal } from './fake-backend/refusal'
import { backend, openApp } from './support/open-app'

const BOX = {
  setNumber: '10300-1',
  condition: 'sealed',
  quantity: 1,
  purchasePrice: 150,
  currency: 'USD',
  purchaseDate: null,
  notes: '',
}

const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds))
const queued = () => useSyncStore.getState().edits

async function add(fields) {
  const id = randomUUID()
  await act(() => addItems([{ id, fields: { ...BOX, ...fields }, set: backend.sets[0] }]))
  return id
}

async function restart() {
  await cleanupAsync()
  await openApp()
}

function refuseNotes(refused) {
  backend.serve(ownedItemsApi.createOwnedItem, ({ body }) => {
    if (body.notes === refused) throw new Refusal(400, 'Not that one.')
    return backend.own(body)
  })
}

test.each(['network', 429, 503])(
  'edits made during a %s failure outlive a restart, and replay in order',
  async (failure) => {
    const old = backend.own()
    await openApp()
    await pass(1000)
    backend.failure = failure
    const id = await add()
    await act(() => updateItem(id, { quantity: 3 }))
    await act(() => deleteItem(old.id))

    await restart()
    expect(await screen.findByText('Offline')).toBeTruthy()
    expect(screen.getByText('3 changes to send')).toBeTruthy()
    expect(cachedItems()).toMatchObject([{ id: old.id }])

    backend.failure = null
    await pass(6000)
    expect(backend.ownedItems).toMatchObject([{ id, quantity: 3 }])
    expect(screen.queryByText('Offline')).toBeNull()
  },
)

test('a refusal goes to the open form, and nothing stays queued', async () => {
  await openApp()
  refuseNotes('bad')
  const item = { id: randomUUID(), fields: { ...BOX, notes: 'bad' }, set: backend.sets[0] }
  await act(() => expect(addItems([item])).rejects.toThrow('Not that one.'))
  expect(queued()).toEqual([])
})

test('a late refusal parks its edit while the rest go on, until the item is saved again', async () => {
  await openApp()
  refuseNotes('bad')
  backend.failure = 'network'
  const id = await add({ notes: 'bad' })
  await add({ notes: 'good' })
  backend.failure = null
  await pass(6000)
  expect(queued()).toMatchObject([{ itemId: id, refusal: 'Not that one.' }])
  expect(backend.ownedItems).toMatchObject([{ notes: 'good' }])

  await act(() => updateItem(id, { notes: 'mended' }))
  expect(backend.ownedItems).toMatchObject([{ notes: 'good' }, { id, notes: 'mended' }])
  expect(queued()).toEqual([])
})

test('the queue survives a 401, and only its own account sends it', async () => {
  backend.own()
  await openApp()
  await pass(1000)
  backend.failure = 401
  await add({ notes: 'Mine' })
  expect(useSessionStore.getState().token).toBeNull()

  backend.failure = 'network'
  const owner = backend.user
  backend.user = { ...owner, id: randomUUID() }
  await act(async () => useSessionStore.setState({ token: TOKEN, user: backend.user }))
  expect(cachedItems()).toBeUndefined()
  backend.failure = null
  await pass(6000)
  expect(backend.requestsTo(ownedItemsApi.createOwnedItem)).toEqual([])

  backend.user = owner
  await act(async () => useSessionStore.setState({ user: owner }))
  await pass(1000)
  expect(backend.ownedItems.at(-1).notes).toBe('Mine')
})

test.each([
  ['set back a day', -DAY_MS, 0],
  ['set forward ten minutes', 10 * MINUTE_MS, 0],
  ['left alone while the phone sleeps for a day', DAY_MS, DAY_MS],
])('a waiting edit keeps its age when the clock is %s', async (_, jump, timeAsleep) => {
  let clockError = 0
  backend.serve(healthApi.getTime, () => ({ now: new Date(Date.now() - clockError).toISOString() }))
  await openApp()
  await pass(1000)
  backend.failure = 'network'
  await add()
  await pass(MINUTE_MS)
  jest.setSystemTime(Date.now() + jump)
  clockError = jump - timeAsleep
  await restart()

  backend.failure = null
  await pass(5000)
  const [{ body }] = backend.requestsTo(ownedItemsApi.createOwnedItem)
  expect(body.editAgeMs).toBeGreaterThanOrEqual(MINUTE_MS + timeAsleep)
  expect(body.editAgeMs).toBeLessThan(MINUTE_MS + timeAsleep + 10_000)
})

test('a queue in the first format is still sent', async () => {
  const { id: itemId } = backend.own()
  const part = { partId: '3001', color: 'Red', foundQty: 2 }
  const stamp = { itemId, madeAt: Date.now() - DAY_MS, refusal: null }
  const edits = [
    {
      ...stamp,
      sequence: 1,
      kind: 'update',
      fields: { ...BOX, notes: 'Old' },
      set: backend.sets[0],
    },
    { ...stamp, sequence: 2, kind: 'count', parts: [part] },
  ]
  const queue = { version: 1, deviceId: randomUUID(), nextSequence: 3, edits }
  await AsyncStorage.setItem(`edits:${backend.user.id}`, JSON.stringify(queue))
  await openApp()
  await pass(1000)
  expect(backend.ownedItems).toMatchObject([{ notes: 'Old' }])
  const [{ body }] = backend.requestsTo(inventoryApi.saveInventoryProgress)
  expect(body).toMatchObject({ deviceId: queue.deviceId, parts: [part] })
  expect(body.parts[0].editAgeMs / DAY_MS).toBeCloseTo(1)
})

test('a collection cached in the first format still shows', async () => {
  const state = { data: [backend.own()], dataUpdatedAt: Date.now(), status: 'success' }
  const queries = [{ queryKey: ['owned-items'], queryHash: '["owned-items"]', state }]
  const saved = { version: 1, userId: backend.user.id, mutations: [], queries }
  await AsyncStorage.setItem('cache:owned-items', JSON.stringify(saved))
  backend.failure = 'network'
  await openApp()
  expect(await screen.findByText(backend.sets[0].name)).toBeTruthy()
})

test('clearing the device leaves nothing of the account', async () => {
  backend.own()
  await openApp()
  backend.failure = 'network'
  await add()
  await act(clearDevice)
  await pass(1000)
  expect(JSON.stringify(AsyncStorage.__INTERNAL_MOCK_STORAGE__)).not.toContain(backend.user.id)
  expect(queued()).toEqual([])
})

/** From now on the store takes `spare` more characters than it holds, as a full phone would. */
function limitStore(spare) {
  const sizeOf = (values) => Object.values(values).join('').length
  const limit = sizeOf(AsyncStorage.__INTERNAL_MOCK_STORAGE__) + spare
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    if (sizeOf({ ...AsyncStorage.__INTERNAL_MOCK_STORAGE__, [key]: value }) > limit) {
      throw new Error('database or disk is full')
    }
    await AsyncStorage.multiSet([[key, value]])
  })
}
afterEach(() => limitStore(Infinity))

test('a full device drops the catalogue, then the cached collection, and never an edit', async () => {
  for (let count = 0; count < 10; count++) backend.own()
  await openApp()
  await pass(1000)
  await deviceStorage.setItem('cache:set', JSON.stringify('x'.repeat(3000)))
  await deviceStorage.setItem('scan-tray', '{}')
  backend.failure = 'network'
  limitStore(0)
  const ids = [await add()]
  expect(await deviceStorage.getItem('cache:set')).toBeNull()
  expect(await deviceStorage.getItem('cache:owned-items')).not.toBeNull()

  const addUntilRefused = async () => {
    for (;;) {
      const id = randomUUID()
      await addItems([{ id, fields: BOX, set: backend.sets[0] }])
      ids.push(id)
    }
  }
  await act(() => expect(addUntilRefused()).rejects.toThrow('Free some space'))
  expect(await deviceStorage.getItem('cache:owned-items')).toBeNull()
  expect(await deviceStorage.getItem('scan-tray')).toBe('{}')
  await restart()
  expect(queued().map(({ itemId }) => itemId)).toEqual(ids)
})

test('5,000 items are stored in values under 1 MB, and a failed write keeps the old ones', async () => {
  for (let count = 0; count < 5000; count++) backend.own({ notes: '🧱'.repeat(100) })
  const text = JSON.stringify(backend.ownedItems)
  await deviceStorage.setItem('large', text)
  const sizes = Object.values(AsyncStorage.__INTERNAL_MOCK_STORAGE__).map((value) =>
    Buffer.byteLength(value),
  )
  expect(Math.max(...sizes)).toBeLessThan(1_000_000)

  limitStore(500_000)
  await expect(deviceStorage.setItem('large', ` ${text}`)).rejects.toThrow()
  expect((await deviceStorage.getItem('large')) === text).toBe(true)
  await deviceStorage.removeItem('large')
  expect(await AsyncStorage.getAllKeys()).toEqual([])
})
