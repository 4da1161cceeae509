import { setTimeout as sleep } from 'node:timers/promises'
import { expect, onTestFinished, test } from 'vitest'
import { rss, serveFeeds } from './support/feed-server'
import { serveForTest } from './support/local-servers'
import { scratchEnvironment } from './support/scratch'
import { seedSet } from './support/seed'
import { testContext } from './support/test-app'

const PATIENTLY = { timeout: 60_000 }

/** Two processes that start at the same moment on an empty database, and so both migrate it. */
async function twoServers(environment) {
  const servers = await Promise.all([serveForTest(environment), serveForTest(environment)])
  return { servers, db: (await testContext(environment)).db }
}

function expectNoErrorLogged(servers) {
  for (const server of servers) expect(server.output()).not.toContain('"level":50')
}

test('a daily job runs on one server only', async () => {
  const environment = await scratchEnvironment()
  let downloads = 0
  const story = { title: 'A new set', link: 'https://news.test/1' }
  // A slow feed keeps the job running while the other server looks for work.
  const body = (response) => setTimeout(() => response.end(rss([story])), 2000, downloads++)
  const feeds = await serveFeeds(environment.DATA_DIR, [{ name: 'Feed', body }])
  onTestFinished(feeds.close)

  const { servers, db } = await twoServers(environment)
  const articles = () => db.selectFrom('news_articles').select('title').execute()
  await expect.poll(articles, PATIENTLY).toEqual([{ title: story.title }])
  // Stopping waits for whatever job is still running.
  await Promise.all(servers.map((server) => server.stop()))
  expect(downloads).toBe(1)
  expectNoErrorLogged(servers)
})

test('each watch fires once', async () => {
  const { servers, db } = await twoServers(await scratchEnvironment())
  const token = await servers[0].signIn('ada@example.com')
  const setNumbers = Array.from({ length: 40 }, (_, index) => `${10300 + index}-1`)
  for (const [index, setNumber] of setNumbers.entries()) {
    await seedSet(db, { setNumber, status: 'available' })
    await servers[index % 2].call(token, 'POST', '/watches', { setNumber, type: 'retiring' })
  }

  await db.updateTable('sets').set({ status: 'retiring_soon' }).execute()
  const alerts = () =>
    db.selectFrom('alert_events').select('set_number').orderBy('set_number').execute()
  await expect.poll(alerts, PATIENTLY).not.toEqual([])
  // Long enough for both servers to look again.
  await sleep(2000)
  expect(await alerts()).toEqual(setNumbers.map((set_number) => ({ set_number })))
  expectNoErrorLogged(servers)
})

test.each([
  ['POST', '/auth/sign-out'],
  ['DELETE', '/me'],
])('after %s %s on one server, the other refuses the token at once', async (method, path) => {
  const { servers } = await twoServers({ ...(await scratchEnvironment()), RATE_LIMIT: '1000000' })
  const [first, second] = servers
  const token = await first.signIn('ada@example.com')
  const statusOnSecond = async () => (await second.call(token, 'GET', '/me')).status
  expect(await statusOnSecond()).toBe(200)
  const keepAsking = async () => {
    while ((await statusOnSecond()) === 200);
  }
  const busy = Promise.all(Array.from({ length: 10 }, keepAsking))

  expect((await first.call(token, method, path)).status).toBe(204)
  expect(await statusOnSecond()).toBe(401)
  await busy
})
