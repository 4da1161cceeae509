import { readFileSync } from 'node:fs'
import { seedSet } from '../backend/test/support/seed'
import { seedPartsList } from '../backend/test/support/seed-parts-list'
import { expect, test } from './support/fixtures'

test('all found but three lists those three, also after reopening', async ({
  page,
  db,
  signIn,
}) => {
  const button = (name) => page.getByRole('button', { name, exact: true })
  await seedSet(db, { usedPrice: 125 })
  await seedPartsList(db, [4, 2, 1, 12, 21])
  await signIn()
  await page.goto('/items/new?setNumber=10300-1')
  await button('Save').click()
  await page.getByRole('region', { name: 'Totals' }).waitFor()
  await db.updateTable('owned_items').set({ condition: 'used' }).execute()
  await page.goto('/')
  await page.getByRole('button', { name: 'Time Machine' }).click()
  await button('Check inventory').click()

  await button('Mark all found').click()
  await expect(page.getByText('100% complete')).toBeVisible()
  for (const brick of [1, 2, 3]) await button(`One fewer Red Brick ${brick}`).click()
  await expect(page.getByText('92.5% complete')).toBeVisible()

  await page.reload()
  await expect(page.getByText('92.5% complete')).toBeVisible()
  await page.getByRole('radio', { name: 'Missing (3)' }).click()
  await expect(page.getByText(/^Brick \d$/)).toHaveText(['Brick 1', 'Brick 2', 'Brick 3'])
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button('Share missing').click(),
  ])
  expect(readFileSync(await download.path(), 'utf8').match(/.*×.*/g)).toEqual([
    '1 × Red Brick 1 (3001)',
    '1 × Red Brick 2 (3002)',
    '1 × Red Brick 3 (3003)',
  ])
  const saved = db.selectFrom('inventory_progress').select('found_qty').orderBy('part_id')
  await expect
    .poll(async () => (await saved.execute()).map((row) => row.found_qty))
    .toEqual([3, 1, 0, 12, 21])
})
