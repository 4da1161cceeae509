import { DAY_MS, HOUR_MS, MINUTE_MS } from '@set-tracker/domain'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { openDatabase } from '../src/db/database'
import { resumeApi } from '../src/services/price-budget'
import { readLookupQueue, sendLookup } from '../src/services/price-lookups'
import { forgetOldOpenings, refreshRequests } from '../src/services/refresh-requests'
import { countFreshSets } from '../src/services/source-status'
import { everyRow } from './support/every-row'
import { servePerSetPrices } from './support/price-services'
import { pricedApp, untilTestEnds } from './support/priced-app'
import { seedQuote, seedSet } from './support/seed'
import { testApp } from './support/test-app'

const numbered = (prefix, count) => Array.from({ length: count }, (_, at) => `${prefix}${at}-1`)

/** The service prices every set but `unknown-1`. */
async function withBudget(perDay, perMinute = 100) {
  const everySet = { get: (_, setNumber) => setNumber !== 'unknown-1' && { new: 200, used: 125 } }
  const service = await untilTestEnds(servePerSetPrices(new Proxy({}, everySet)))
  const app = await pricedApp(service, { limits: { perDay, perMinute } })

  async function priceAged(setNumber, ageMs) {
    const fetchedAt = new Date(app.context.now() - ageMs).toISOString()
    for (const condition of ['new', 'used']) {
      await seedQuote(app.db, { setNumber, condition, price: 190, fetchedAt })
    }
  }

  /** Sends what is due, and gives the sets that were asked about. */
  async function asked() {
    await app.sendDue()
    const sets = service.askedSets()
    service.requests.length = 0
    return sets
  }
  return { ...app, service, priceAged, asked, user: await app.collector() }
}

describe('the queue', () => {
  test('takes owned sets, then watched, then opened, each oldest price first', async () => {
    const { user, priceAged, asked, advance } = await withBudget(100)
    await user.open('opened-1')
    await user.watch('watched-1')
    await user.own('newer-1')
    await user.own('older-1')
    await user.own('fresh-1')
    await user.delete(`/owned-items/${(await user.own('sold-1')).id}`)
    advance(DAY_MS)
    await priceAged('newer-1', 2 * DAY_MS)
    await priceAged('older-1', 9 * DAY_MS)
    await priceAged('fresh-1', HOUR_MS)
    expect(await asked()).toEqual(['older-1', 'newer-1', 'watched-1', 'opened-1'])
  })

  test('keeps a request for an owned set that falls due later in the day', async () => {
    const { user, priceAged, asked, advance } = await withBudget(2)
    await user.own('owned-1')
    await priceAged('owned-1', 20 * HOUR_MS)
    for (const setNumber of numbered('watched', 3)) await user.watch(setNumber)
    expect(await asked()).toEqual(['watched0-1'])
    advance(3 * HOUR_MS)
    expect(await asked()).toEqual(['owned-1'])
  })

  test('three quarters of the budget in owned sets stay under a day old, whatever is opened', async () => {
    const { user, asked, advance, context } = await withBudget(8)
    for (const setNumber of numbered('owned', 6)) await user.own(setNumber)
    for (let halfHour = 0; halfHour < 3 * 48; halfHour++) {
      await user.open(`opened${halfHour}-1`)
      await asked()
      expect(await countFreshSets(context)).toEqual({ fresh: 6, owned: 6 })
      advance(HOUR_MS / 2)
    }
  })

  test('a set with no price is asked for less and less often, until the settings change', async () => {
    const { user, asked, advance, context, api } = await withBudget(100)
    await resumeApi(context, api)
    await user.own('unknown-1')
    const days = []
    for (let day = 0; day < 16; day++) {
      if ((await asked()).length > 0) days.push(day)
      advance(DAY_MS)
    }
    expect(days).toEqual([0, 2, 6, 14])
    await resumeApi(context, api)
    expect(await asked()).toEqual([])
    await resumeApi(context, { ...api, url: `${api.url}&mended` })
    expect(await asked()).toEqual(['unknown-1'])
  })

  test('a set added after the backlog took its part is priced at once', async () => {
    const { user, asked, advance } = await withBudget(8)
    for (const setNumber of numbered('owned', 12)) await user.own(setNumber)
    advance(DAY_MS)
    expect(await asked()).toHaveLength(6)
    await user.own('added-1')
    expect(await asked()).toEqual(['added-1'])
    advance(15 * HOUR_MS)
    expect(await asked()).toEqual(['owned6-1'])
    expect(await asked()).toEqual([])
  })

  test("one account's large collection does not shut out another's", async () => {
    const { user, collector, priceAged, asked, advance } = await withBudget(8)
    for (const setNumber of numbered('many', 30)) await user.own(setNumber)
    const other = await collector('other@example.com')
    for (const setNumber of numbered('few', 2)) {
      await other.own(setNumber)
      await priceAged(setNumber, 0)
    }
    advance(DAY_MS)
    expect(await asked()).toEqual(expect.arrayContaining(numbered('few', 2)))
  })

  test('two servers share the limits, and send no request twice', async () => {
    const { user, context, api, service, advance } = await withBudget(3, 2)
    for (const setNumber of numbered('owned', 5)) await user.own(setNumber)
    const second = { ...context, db: await openDatabase(context.settings) }
    onTestFinished(() => second.db.destroy())
    const { lookups } = await readLookupQueue(context, api)
    const sendAll = async (server, queue) => {
      for (const queued of queue) await sendLookup(server, api, queued)
    }
    const extra = { ...lookups[0], lookup: { ...lookups[0].lookup, setNumber: 'owned4-1' } }

    const sentBy = []
    for (let step = 0; step < 8; step++) {
      await Promise.all([sendAll(context, lookups), sendAll(second, [...lookups, extra])])
      sentBy.push(service.requests.length)
      advance(20_000)
    }
    expect(sentBy).toEqual([1, 1, 2, 2, 3, 3, 3, 3])
    expect(new Set(service.askedSets()).size).toBe(3)
  })
})

describe('opening a set', () => {
  test('asks for a missing or old price, and says so until it lands', async () => {
    const { user, db, priceAged, asked } = await withBudget(100)
    await seedSet(db, { setNumber: 'scanned-1', barcodes: ['5702017153186'] })
    const scan = async () => (await user.get('/sets/by-barcode/5702017153186')).body.items[0]
    await priceAged('old-1', 8 * DAY_MS)
    await priceAged('fresh-1', HOUR_MS)
    const pending = async () =>
      [await scan(), await user.open('old-1'), await user.open('fresh-1')].map(
        ({ refreshPending }) => refreshPending,
      )
    expect(await pending()).toEqual([true, true, false])
    expect(await asked()).toEqual(['scanned-1', 'old-1'])
    expect(await pending()).toEqual([false, false, false])
  })

  test('is not pending for long, nor once the service has said that it has no price', async () => {
    const { user, asked, advance } = await withBudget(100)
    await user.open('unknown-1')
    await asked()
    expect((await user.open('unknown-1')).refreshPending).toBe(false)
    expect((await user.open('slow-1')).refreshPending).toBe(true)
    advance(2 * MINUTE_MS)
    expect((await user.open('slow-1')).refreshPending).toBe(false)
  })

  test('spends no more than the share of one account', async () => {
    const { user, collector, asked } = await withBudget(20)
    const sets = numbered('browsed', 25)
    const opened = await Promise.all(sets.map((setNumber) => user.open(setNumber)))
    expect(opened.filter(({ refreshPending }) => refreshPending)).toHaveLength(5)
    expect(await asked()).toHaveLength(5)
    const other = await collector('other@example.com')
    expect((await other.open('wanted-1')).refreshPending).toBe(true)
    expect(await asked()).toEqual(['wanted-1'])
  })

  test('is forgotten after a week, and with the account', async () => {
    const { user, context, db, advance } = await withBudget(100)
    await user.open('early-1')
    advance(8 * DAY_MS)
    await user.open('late-1')
    await forgetOldOpenings(context)
    expect((await everyRow(db)).opened_sets).toMatchObject([{ set_number: 'late-1' }])
    await user.delete('/me')
    expect(JSON.stringify(await everyRow(db))).not.toContain(user.user.id)
  })

  test('touches no table when there is no price API', async () => {
    const { context, signIn } = await testApp()
    const { user } = await signIn()
    const queries = vi.spyOn(context.db, 'selectFrom')
    expect(await refreshRequests(context)(user, { setNumber: '1-1', quotes: [] })).toBe(false)
    expect(queries).not.toHaveBeenCalled()
  })
})
