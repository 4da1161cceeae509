import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { Agent, request } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'
import { createApiClient } from '../../mobile/src/services/api-client'
import { ownedItemsApi } from '@set-tracker/domain'
import { expect, test } from 'vitest'
import { serveForTest } from './support/local-servers'
import { scratchEnvironment } from './support/scratch'
import { seedSet } from './support/seed'
import { testContext } from './support/test-app'

const ITEM = { setNumber: '10300-1', condition: 'sealed', quantity: 1 }

async function installation() {
  const environment = { ...(await scratchEnvironment()), RATE_LIMIT: '1000000' }
  const { db } = await testContext(environment)
  await seedSet(db)
  const start = () => serveForTest(environment)
  const first = await start()
  const token = await first.signIn('collector@example.com')
  return { db, start, first, token }
}

test('20 kills under writes lose no saved item', async () => {
  const { db, start, first, token } = await installation()
  const saved = []
  for (let kills = 0, server = first; kills < 20; kills++, server = await start()) {
    const callApi = createApiClient(`${server.url}/api`, () => token)
    const killAfter = saved.length + 10 + kills
    const keepWriting = async () => {
      for (;;) {
        saved.push(
          (await callApi(ownedItemsApi.createOwnedItem, { body: { ...ITEM, id: randomUUID() } }))
            .id,
        )
        if (saved.length === killAfter) await server.stop('SIGKILL')
      }
    }
    await Promise.allSettled(Array.from({ length: 4 }, keepWriting))
    expect(saved.length).toBeGreaterThanOrEqual(killAfter)
  }
  const stored = await db.selectFrom('owned_items').select('id').execute()
  expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(saved))
})

test('shutdown finishes a request in flight, and does not wait on its open connection', async () => {
  const { first, token } = await installation()
  const upload = request(`${first.url}/api/owned-items`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  })
  upload.flushHeaders()
  await once(upload, 'continue')
  const stopped = first.stop()
  await sleep(300)
  upload.end(JSON.stringify(ITEM))
  const [reply] = await once(upload, 'response')
  reply.resume()
  expect(reply.statusCode).toBeLessThan(300)
  // Left alone, the server would hold the connection for 72 seconds.
  expect(
    await Promise.race([stopped, sleep(30_000, 'still running', { ref: false })]),
  ).toBeUndefined()
})
