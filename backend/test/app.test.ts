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

test('set summaries carry their prices and leave out unknown sets', async () => {
  const { db } = await testApp()
  await seedSet(db, { newPrice: 200, retailPrice: 199.99 })
  const summaries = await findSetSummaries(db, ['10300-1', 'unknown'])
  expect([...summaries.values()]).toMatchObject([
    { retailPrices: [{ price: 199.99 }], quotes: [{ condition: 'new', price: 200 }] },
  ])
})
