import { CURRENCY_CODES, MAX_PRICE_MINOR, toAmount } from '@set-tracker/domain'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { spreadsheetApp } from './support/spreadsheet'

it('writes values and gains for Excel, and keeps text as text', async () => {
  const { post, get } = await spreadsheetApp()
  const paid = { purchasePrice: 250, purchaseDate: '2024-08-15', notes: '=SUM(A1)' }
  for (const item of [
    { setNumber: '10300-1', condition: 'sealed', quantity: 2, ...paid },
    { setNumber: '6848-1', condition: 'used', quantity: 1, notes: 'a;=1' },
    { setNumber: '0011-2', condition: 'built', quantity: 1, purchasePrice: 0, notes: "'tis" },
  ]) {
    await post('/owned-items', item)
  }
  const { headers, body } = await get('/owned-items/export')
  expect(headers['content-type']).toBe('text/csv; charset=utf-8')
  expect(body.split('\r\n').sort()).toEqual([
    '',
    `'6848-1,Inter-Planetary Shuttle,Icons,1988,used,1,,USD,,,,,,no price,,,"a;=1"`,
    "0011-2,'=Town Mini-Figures,Icons,1982,built,1,0.00,USD,,0.00,,,,no price,,,'tis",
    "10300-1,Back to the Future Time Machine,Icons,2022,sealed,2,250.00,USD,2024-08-15,500.00,200.00,400.00,USD,market,-100.00,-20.0,'=SUM(A1)",
    '\ufeffSet number,Name,Theme,Release year,Condition,Quantity,Price each,Currency,Purchase date,Total paid,Value each,Value,Value currency,Value basis,Gain,Gain %,Notes',
  ])
})

const awkward = fc.constantFrom(...'=+-@\'",; \t\r\n\u00a0a1é🧱', 'n/a')
const anyItem = fc
  .record({
    setNumber: fc.constantFrom('10300-1', '75192-1', '6848-2', '0011-2', '1-1'),
    condition: fc.constantFrom('sealed', 'built', 'used'),
    quantity: fc.integer({ min: 1, max: 99 }),
    minor: fc.option(fc.oneof(fc.nat(9999), fc.integer({ min: 0, max: MAX_PRICE_MINOR }))),
    currency: fc.oneof(fc.constantFrom('USD', 'JPY', 'KWD'), fc.constantFrom(...CURRENCY_CODES)),
    purchaseDate: fc.option(
      fc
        .date({ min: new Date('1950-01-01'), max: new Date('2025-01-01'), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 10)),
    ),
    notes: fc.string({ unit: awkward, maxLength: 6 }),
  })
  .map(({ minor, ...item }) => ({
    ...item,
    purchasePrice: minor && toAmount(minor, item.currency),
  }))

it('imports back to equal items and totals', { timeout: 60_000 }, async () => {
  const { collector } = await spreadsheetApp()
  let accounts = 0
  async function entered(user) {
    const { items, totals } = (await user.get('/owned-items')).body
    const origin = { id: null, userId: null, createdAt: null, updatedAt: null }
    return { items: items.map((item) => ({ ...item, ...origin })), totals }
  }
  const collections = fc.array(anyItem, { minLength: 1, maxLength: 20, size: 'max' })
  const property = fc.asyncProperty(collections, async (items) => {
    const from = await collector(`${accounts++}@example.com`)
    const to = await collector(`${accounts++}@example.com`)
    for (const item of items)
      expect((await from.post('/owned-items', item)).status).toBeLessThan(300)
    const { body } = await to.send((await from.get('/owned-items/export')).body)
    expect(body).toMatchObject({ added: items.length, skipped: [], warnings: [] })
    expect(await entered(to)).toEqual(await entered(from))
  })
  await fc.assert(property, { seed: 1, numRuns: 30 })
})
