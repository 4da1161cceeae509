import { MINUTE_MS } from '@set-tracker/domain'
import { expect, test, vi } from 'vitest'
import { sendAlertMails } from '../src/services/alert-mail'
import { openContext } from '../src/services/context'
import { fireDueWatches } from '../src/services/watches'
import { seedSet } from './support/seed'
import { testApp } from './support/test-app'

const setNumber = '10300-1'

async function watching(type, columns) {
  const { context, db, signIn } = await testApp()
  context.mailer = { send: vi.fn(async () => {}) }
  await seedSet(db, columns)
  const user = await signIn()
  const watch = (await user.post('/watches', { setNumber, type })).body
  const edit = (changes) => db.updateTable('sets').set(changes).execute()
  async function alerts() {
    await fireDueWatches(context)
    return (await user.get('/alerts')).body.items
  }
  return { context, db, signIn, user, watch, edit, alerts }
}

test.each(['available', null])(
  'a retirement watch fires when %s turns to retiring soon',
  async (status) => {
    const { user, watch, edit, alerts } = await watching('retiring', { status })
    expect(await alerts()).toEqual([])
    await edit({ status: 'retiring_soon' })
    expect(await alerts()).toMatchObject([
      { watchId: watch.id, message: 'Back to the Future Time Machine (10300-1) is retiring soon.' },
    ])
    expect((await user.get('/watches')).body.items).toMatchObject([
      { state: 'fired', firedAt: expect.any(String) },
    ])
  },
)

test('a new watch on a retiring set fires at once; a repeated or re-armed one does not', async () => {
  const { user, watch, edit, alerts } = await watching('retiring', { status: 'retiring_soon' })
  expect(watch.state).toBe('fired')
  expect((await user.post('/watches', { setNumber, type: 'retiring' })).body).toEqual(watch)
  expect((await user.post(`/watches/${watch.id}/rearm`)).body).toMatchObject({
    state: 'active',
    firedAt: null,
  })
  await edit({ status: 'retiring_soon' })
  expect(await alerts()).toHaveLength(1)

  await edit({ status: 'available' })
  await edit({ status: 'retiring_soon' })
  expect(await alerts()).toHaveLength(2)
})

test('a restock watch fires once, however brief the change, and not from unknown stock', async () => {
  const { edit, alerts } = await watching('restock', { in_stock: null })
  await edit({ in_stock: 1, status: 'retiring_soon' })
  expect(await alerts()).toEqual([])
  for (let round = 0; round < 2; round++) {
    for (const in_stock of [0, 1, 0]) await edit({ in_stock })
    expect(await alerts()).toMatchObject([{ message: expect.stringContaining('back in stock') }])
  }
})

test('two servers fire and e-mail a watch once, and the app collects it once', async () => {
  const { context, user, edit, alerts } = await watching('restock', { in_stock: 0 })
  const other = { ...(await openContext(context.settings)), mailer: context.mailer }
  await edit({ in_stock: 1 })
  await Promise.all([context, other].map(fireDueWatches))
  await Promise.all([context, other].map(sendAlertMails))
  await other.db.destroy()

  expect(await alerts()).toHaveLength(1)
  expect(context.mailer.send.mock.calls).toMatchObject([[{ to: 'collector@example.com' }]])
  const replies = await Promise.all([user.post('/alerts/collect'), user.post('/alerts/collect')])
  expect(replies.flatMap(({ body }) => body.items)).toHaveLength(1)
})

test('a watch whose alert cannot be written stays active', async () => {
  const { context, db, user, edit } = await watching('restock', { in_stock: 0 })
  await edit({ in_stock: 1 })
  await db.schema.dropTable('alert_events').execute()
  await expect(fireDueWatches(context)).rejects.toThrow()
  expect((await user.get('/watches')).body.items).toMatchObject([{ state: 'active' }])
})

test('an e-mail that fails is tried again later', async () => {
  const { context } = await watching('retiring', { status: 'retiring_soon' })
  context.mailer.send.mockRejectedValueOnce(new Error('Refused'))
  await expect(sendAlertMails(context)).rejects.toThrow('Refused')
  for (const [minutes, tries] of [
    [1, 1],
    [6, 2],
    [60, 2],
  ]) {
    context.now = () => new Date(Date.now() + minutes * MINUTE_MS)
    await sendAlertMails(context)
    expect(context.mailer.send).toHaveBeenCalledTimes(tries)
  }
})

test('with notifications off, an alert is only history', async () => {
  const { context, user, edit, alerts } = await watching('restock', { in_stock: 0 })
  await user.put('/me', { notificationsEnabled: false })
  await edit({ in_stock: 1 })
  expect(await alerts()).toMatchObject([{ isRead: true }])

  await user.put('/me', { notificationsEnabled: true })
  await sendAlertMails(context)
  expect(context.mailer.send).not.toHaveBeenCalled()
  expect((await user.post('/alerts/collect')).body.items).toEqual([])
})

test("a watch is its owner's alone, and its history outlives it", async () => {
  const { signIn, user, watch, alerts } = await watching('retiring', { status: 'retiring_soon' })
  const stranger = await signIn('other@example.com')
  expect((await stranger.post(`/watches/${watch.id}/rearm`)).status).toBe(404)
  expect((await stranger.delete(`/watches/${watch.id}`)).status).toBe(404)
  expect((await stranger.get('/watches')).body.items).toEqual([])
  expect((await stranger.get('/alerts')).body.items).toEqual([])

  expect((await user.delete(`/watches/${watch.id}`)).status).toBe(204)
  await user.post('/alerts/read', { upTo: watch.firedAt })
  expect(await alerts()).toMatchObject([{ isRead: true }])
})

test('an unknown set or type is refused', async () => {
  const { user } = await watching('restock')
  expect((await user.post('/watches', { setNumber: '0-1', type: 'restock' })).status).toBe(404)
  expect((await user.post('/watches', { setNumber, type: 'price' })).status).toBe(400)
})

test('retiring sets are ranked by the people who own or watch them', async () => {
  const { db, user, signIn } = await watching('restock', { status: 'available' })
  for (const each of ['1-1', '2-1', '3-1'])
    await seedSet(db, { setNumber: each, status: 'retiring_soon' })
  for (const type of ['retiring', 'restock'])
    await user.post('/watches', { setNumber: '2-1', type })
  await user.post('/watches', { setNumber: '3-1', type: 'restock' })
  const owner = await signIn('owner@example.com')
  await owner.post('/owned-items', {
    setNumber: '3-1',
    condition: 'sealed',
    quantity: 1,
    purchasePrice: 10,
    purchaseDate: '2024-01-01',
  })

  const { items } = (await user.get('/catalogue/retiring-soon')).body
  expect(items.map((set) => set.setNumber)).toEqual(['3-1', '2-1', '1-1'])
})
