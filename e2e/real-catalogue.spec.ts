import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { runCommand } from '../backend/test/support/server-process'
import { realData } from '../bench/measure'
import { test } from './support/camera'
import { expect } from './support/fixtures'

const catalogue = realData('catalogue')

test.skip(catalogue === null, 'The real catalogue is not in REAL_DATA_DIR.')
test.use({ environment: { SAMPLE_DATA: 'on' } })

test('scan a box, see its prices, add it, and see the gain', async ({ page, dataDir, signIn }) => {
  test.setTimeout(300_000)
  const prices = join(dataDir, 'prices.csv')
  const today = new Date().toISOString().slice(0, 10)
  writeFileSync(prices, `setNumber,condition,price,currency,date\n10300-1,new,200,USD,${today}\n`)
  for (const path of [catalogue, prices]) {
    expect((await runCommand(['import', path], { DATA_DIR: dataDir })).exitCode).toBe(0)
  }
  const press = (name) => page.getByRole('button', { name, exact: true }).click()

  await signIn()
  await page.getByRole('tab', { name: 'Scan' }).click()
  await press('Capture')
  await expect(page).toHaveURL(/sets\/10300-1$/)
  await expect(page.getByText('$200.00').first()).toBeVisible()
  await expect(page.getByText(/Brickset/).first()).toBeVisible()
  await expect(page.getByText('No reviews yet')).toHaveCount(0)
  await expect(page.getByText('Sample data')).toHaveCount(0)

  await press('Add to collection')
  await page.getByLabel('Quantity').fill('2')
  await page.getByLabel('Price each').fill('150')
  await press('Save')
  await expect(page.getByText('You own 2, paid $150.00 each')).toBeVisible()
  await press('Back')
  await page.getByRole('tab', { name: 'Portfolio' }).click()
  const totals = page.getByRole('region', { name: 'Totals' })
  await expect(totals).toContainText('$400.00')
  await expect(totals).toContainText('+$100.00 +33.3%')
})
