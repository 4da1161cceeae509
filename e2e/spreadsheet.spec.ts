import { readFileSync } from 'node:fs'
import { seedSet } from '../backend/test/support/seed'
import { seriousFaults, smallTargets } from './support/accessibility'
import { expect, test } from './support/fixtures'

const FILE = [
  'My sets',
  'Set;Qty;Shop;Retail;Date;Notes',
  '10300;2;150,00;199,99;03/07/2025;=1+1 café',
  '6848;1;10,50;;;',
  '99999;1;5;;;',
].join('\r\n')

const button = (page, name) => page.getByRole('button', { name, exact: true })

async function chooseFile(page, buffer) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Choose a file').click()
  await (await chooser).setFiles({ name: 'sets.csv', mimeType: 'text/csv', buffer })
}

async function expectAccessible(page) {
  expect([...(await seriousFaults(page)), ...(await smallTargets(page))]).toEqual([])
}

test.beforeEach(async ({ db, signIn }) => {
  await seedSet(db, { newPrice: 200 })
  await seedSet(db, { setNumber: '6848-1', name: 'Inter-Planetary Shuttle', year: 1988 })
  await seedSet(db, { setNumber: '6848-2', name: 'Strategic Pursuer', year: 1985, newPrice: 30 })
  await signIn()
})

test('a file is previewed, corrected, saved, exported and undone', async ({ page }) => {
  test.slow()
  await button(page, 'Import a spreadsheet').click()
  await button(page, 'Choose a file').waitFor()
  await expectAccessible(page)
  await chooseFile(page, Buffer.from(FILE))
  await expect(page.getByText('Answer the marked questions to save.')).toBeVisible()
  await expectAccessible(page)

  await page.getByRole('radio', { name: 'Day first' }).click()
  await page.getByRole('radio', { name: 'Sealed' }).click()
  await button(page, 'Change columns').click()
  await page.getByRole('combobox', { name: 'Column for Price each' }).click()
  await page.getByRole('option', { name: 'Shop' }).click()
  await button(page, 'Done with columns').click()
  await button(page, 'Choose the set of line 4').click()
  await page.getByRole('button', { name: 'Strategic Pursuer' }).click()
  await expect(page.getByText('"99999" is not in the catalogue')).toBeVisible()
  await page.getByRole('radio', { name: 'To add (2)' }).click()
  await expect(page.getByText('Sealed × 2 · $150.00 each · 3 July 2025')).toBeVisible()
  await expect(page.getByRole('region', { name: 'Import totals' })).toContainText('$310.50')
  await expectAccessible(page)

  await button(page, 'Save 2 items').click()
  await page.getByText('2 items added').waitFor()
  await expectAccessible(page)
  await button(page, 'See your portfolio').click()
  const totals = page.getByRole('region', { name: 'Totals', exact: true })
  await expect(totals).toContainText('$430.00')
  await expect(totals).toContainText('+$119.50')

  await button(page, 'Profile').click()
  const download = page.waitForEvent('download')
  await button(page, 'Export').click()
  const exported = readFileSync(await (await download).path())
  expect(exported.toString()).toMatch(/^\uFEFFSet number,.*,100.00,33.3,'=1\+1 café\r\n/s)
  await expectAccessible(page)

  await button(page, 'Import').click()
  await chooseFile(page, exported)
  await expect(page.getByText('2 lines match what you already own.')).toBeVisible()
  await expect(button(page, 'Save 2 items')).toBeDisabled()
  await button(page, 'Cancel').click()
  await button(page, 'Undo sets.csv').click()
  await button(page, 'Remove 2 items').click()
  await expect(page.getByText('Earlier imports')).toHaveCount(0)
  await button(page, 'Back').click()
  await button(page, 'Back').click()
  await expect(page.getByText('No sets yet')).toBeVisible()
  await expectAccessible(page)
})

test('of 5,000 pasted rows, only those in view are drawn', async ({ page }) => {
  await button(page, 'Import a spreadsheet').click()
  const field = page.getByLabel('Or paste rows')
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write'])
  await page.evaluate((rows) => navigator.clipboard.writeText(rows), '10300\t2\n'.repeat(5000))
  await field.press('ControlOrMeta+V')
  await button(page, 'Preview rows').click()
  await expect(button(page, 'Save 5,000 items')).toBeEnabled()
  const rows = page.getByText('10300-1 · Built × 2')
  await rows.first().waitFor()
  expect(await rows.count()).toBeLessThan(50)
})
