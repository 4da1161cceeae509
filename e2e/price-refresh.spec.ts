import { SECRETS, servePerSetPrices } from '../backend/test/support/price-services'
import { seedQuote, seedSet } from '../backend/test/support/seed'
import { reply, writeSources } from '../backend/test/support/source-server'
import { expect, test as base } from './support/fixtures'

// The price service is named in the data folder before the server starts and reads it.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  priceService: async ({}, use) => {
    const service = await servePerSetPrices()
    await use(service)
    service.close()
  },
  dataDir: async ({ dataDir, priceService }, use) => {
    writeSources(dataDir, { priceApis: [{ ...priceService.api, timeoutSeconds: 120 }] })
    await use(dataDir)
  },
})
test.use({ environment: SECRETS })

test('an old price gives way to a new one on Set Detail and in the total', async ({
  page,
  db,
  signIn,
  priceService,
}) => {
  await seedSet(db)
  await seedQuote(db, { price: 200, fetchedAt: '2025-01-01T00:00:00.000Z' })
  const heldResponse = new Promise((resolve) => priceService.faults.push(resolve))
  await signIn()
  await page.goto('/items/new?setNumber=10300-1')
  await page.getByLabel('Quantity').fill('2')
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  const totals = page.getByRole('region', { name: 'Totals' })
  await expect(totals).toContainText('$400.00')

  await page.getByRole('tab', { name: 'Explore' }).click()
  await page.getByText('Back to the Future Time Machine').filter({ visible: true }).click()
  const newPrice = page.getByRole('group', { name: 'New price' })
  await expect(newPrice).toContainText('Stale')
  await expect(page.getByText('Updating price')).toBeVisible()

  reply(200, { data: { current_value_new: 230, currency: 'USD' } })(await heldResponse)
  await expect(newPrice).toContainText('$230.00')
  await expect(page.getByText('Prices from BrickEconomy')).toBeVisible()
  await expect(page.getByText('Updating price')).toBeHidden()

  await page.getByRole('button', { name: 'Back', exact: true }).click()
  await page.getByRole('tab', { name: 'Portfolio' }).click()
  await expect(totals).toContainText('$460.00')
})
