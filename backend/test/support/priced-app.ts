import { randomUUID } from 'node:crypto'
import { onTestFinished, vi } from 'vitest'
import { readLookupQueue, sendLookup } from '../../src/services/price-lookups'
import { readSources } from '../../src/sources/sources-file'
import { SECRETS } from './price-services'
import { scratchEnvironment } from './scratch'
import { seedSet } from './seed'
import { writeSources } from './source-server'
import { testApp } from './test-app'

export async function untilTestEnds(starting) {
  const server = await starting
  onTestFinished(server.close)
  return server
}

/** The app with one price API, its secrets, and a clock that starts at 08:00 UTC today. */
export async function pricedApp(service, settings = {}) {
  for (const [name, value] of Object.entries(SECRETS)) vi.stubEnv(name, value)
  onTestFinished(() => vi.unstubAllEnvs())
  const environment = { ...(await scratchEnvironment()), LOG_LEVEL: 'silent' }
  writeSources(environment.DATA_DIR, { priceApis: [{ ...service.api, ...settings }] })
  const [api] = readSources(environment.DATA_DIR).priceApis
  const app = await testApp(environment)
  const { context, db } = app

  let time = new Date().setUTCHours(8, 0, 0, 0)
  const advance = (ms) => (time += ms)
  context.now = () => new Date(time)

  const seeded = new Set()
  async function listSet(setNumber) {
    if (!seeded.has(setNumber)) await seedSet(db, { setNumber })
    seeded.add(setNumber)
    advance(1)
  }

  /** An account, with ways to take an interest in a set. */
  async function collector(email) {
    const user = await app.signIn(email)
    return {
      ...user,
      async own(setNumber, fields) {
        await listSet(setNumber)
        const item = { id: randomUUID(), setNumber, condition: 'sealed', quantity: 1, ...fields }
        return (await user.post('/owned-items', item)).body
      },
      async watch(setNumber, type = 'retiring') {
        await listSet(setNumber)
        await user.post('/watches', { setNumber, type })
      },
      async open(setNumber) {
        await listSet(setNumber)
        return (await user.get(`/sets/${setNumber}`)).body
      },
    }
  }

  /** Sends what is due, a second apart, as the server would. Rejects at the first failure. */
  async function sendDue() {
    for (const queued of (await readLookupQueue(context, api)).lookups) {
      advance(1000)
      await sendLookup(context, api, queued)
    }
  }

  return { ...app, api, environment, advance, listSet, collector, sendDue }
}
