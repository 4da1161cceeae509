import { seedSet } from '../backend/test/support/seed'
import { seedContents, seedMinifig } from '../backend/test/support/seed-contents'
import { expect, test } from './support/fixtures'

const TIME_MACHINE = 'Back to the Future Time Machine'

test.beforeEach(async ({ db, signIn }) => {
  await seedSet(db, {
    newPrice: 200,
    usedPrice: 124.45,
    retailPrice: 199.99,
    pieces: 1872,
    status: 'retiring_soon',
  })
  await seedSet(db, {
    setNumber: '75192-1',
    name: 'Millennium Falcon',
    theme: 'Star Wars',
    year: 2017,
    retailPrice: 849.99,
  })
  await signIn()
})

test('search forgives typos, and says when a filter hides a match', async ({ page }) => {
  await page.getByRole('tab', { name: 'Explore' }).click()
  await expect(page.getByText('2 sets')).toBeVisible()
  await page.getByRole('combobox', { name: 'Theme' }).click()
  await page.getByRole('option', { name: 'Icons' }).click()
  await page.getByLabel('Search by name or number').fill('milenium falcon')
  await expect(page.getByText('1 match hidden by filters')).toBeVisible()
  await page.getByRole('button', { name: 'Clear filters' }).click()
  await page.getByRole('button', { name: /Millennium Falcon/ }).click()
  await expect(page.getByRole('group', { name: 'New price' })).toContainText('Estimated')
})

test('a shelf price gets a verdict, and carries into the Add form', async ({ page, db }) => {
  await db.updateTable('price_quotes').set({ part_out_minor: 34120 }).execute()
  await page.goto('/sets/10300-1')
  await expect(page.getByRole('group', { name: 'Part-out price' })).toContainText('$341.20')
  await page.getByLabel('Shelf price').fill('160')
  await expect(page.getByText('$40.00 (20.0%) below online')).toBeVisible()
  await page.getByRole('button', { name: 'Add to collection' }).click()
  await expect(page.getByRole('textbox', { name: 'Price each' })).toHaveValue(/^160/)
})

test('a minifigure lists the sets that hold it, and each opens Set Detail', async ({
  page,
  db,
}) => {
  await seedMinifig(db, 'fig-1', 'Doc Brown', 1250)
  await seedContents(db, '10300-1', { minifigs: { 'fig-1': 2 } })
  await seedContents(db, '75192-1', { minifigs: { 'fig-1': 1 } })
  await page.getByRole('tab', { name: 'Explore' }).click()
  await page.getByRole('radio', { name: 'Minifigures' }).click()
  await page.getByLabel('Search by name').fill('doc')
  await page.getByRole('button', { name: /Doc Brown/ }).click()

  for (const [name, count] of [
    [TIME_MACHINE, '× 2'],
    ['Millennium Falcon', '× 1'],
  ]) {
    const row = page.getByRole('button', { name })
    await expect(row).toContainText(count)
    await row.click()
    await expect(page.getByRole('heading', { name })).toBeVisible()
    await page.getByRole('button', { name: 'Back', exact: true }).click()
  }
})

test('a search opened from Scan has no filters', async ({ page }) => {
  await page.getByRole('tab', { name: 'Explore' }).click()
  await page.getByRole('combobox', { name: 'Status' }).click()
  await page.getByRole('option', { name: 'Retired' }).click()
  await expect(page.getByText('No sets found')).toBeVisible()
  await page.getByRole('tab', { name: 'Scan' }).click()
  await page.getByRole('button', { name: /^Search/ }).click()
  await expect(page.getByRole('combobox', { name: 'Status' })).toHaveText('Status')
  await expect(page.getByText('2 sets')).toBeVisible()
})

test('scrolling loads later pages, and the list keeps its place behind a set', async ({
  page,
  db,
}) => {
  for (let n = 1; n <= 70; n++)
    await seedSet(db, { setNumber: `${n}-1`, name: `Castle ${n}`, year: 2020 - n })
  await page.getByRole('tab', { name: 'Explore' }).click()
  await page.getByRole('button', { name: /Millennium Falcon/ }).hover()
  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(page.getByText('Castle 70')).toBeVisible({ timeout: 500 })
  }).toPass()

  const lastRow = page.getByRole('button', { name: /Castle 70/ })
  await lastRow.click()
  await page.getByRole('button', { name: 'Back', exact: true }).click()
  await expect(lastRow).toBeInViewport()
})
