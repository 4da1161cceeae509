import { expect, test } from 'vitest'
import { findSetSummaries } from '../src/repositories/set-summaries'
import { seedSet } from './support/seed'
import { testApp } from './support/test-app'

test('health and the API description need no token', async () => {
  const { anonymous } = await testApp()
  expect((await anonymous.get('/health')).body).toEqual({ status: 'ok' })
  expect((await anonymous.get('/openapi.json')).body.paths['/me'].get.security).toEqual([
    { bearer: [] },
  ])
})

test('a token names its user, and an unknown address is a JSON error', async () => {
  const { anonymous, signIn } = await testApp()
  const collector = await signIn()
  expect((await anonymous.get('/me')).status).toBe(401)
  expect((await collector.get('/me')).body).toEqual(collector.user)
  expect((await collector.get('/nothing')).body.error.code).toBe('not_found')
})

test('a request labelled as JSON may have no body, but not a broken one', async () => {
  const { db, signIn } = await testApp()
  await seedSet(db)
  const collector = await signIn()
  const asJson = { 'content-type': 'application/json' }
  const watch = (await collector.post('/watches', { setNumber: '10300-1', type: 'restock' })).body
  expect((await collector.delete(`/watches/${watch.id}`, '', asJson)).status).toBe(204)
  for (const body of ['', '{broken'])
    expect((await collector.post('/watches', body, asJson)).status).toBe(400)
  expect((await collector.get('')).status).toBe(404)
})

test('set summaries carry their prices and leave out unknown sets', async () => {
  const { db } = await testApp()
  await seedSet(db, { newPrice: 200, retailPrice: 199.99 })
  const summaries = await findSetSummaries(db, ['10300-1', 'unknown'])
  expect([...summaries.values()]).toMatchObject([
    { retailPrices: [{ price: 199.99 }], quotes: [{ condition: 'new', price: 200 }] },
  ])
})
