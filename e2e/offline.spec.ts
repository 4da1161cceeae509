import { seedSet } from '../backend/test/support/seed'
import { expect, test } from './support/fixtures'

const button = (page, name) => page.getByRole('button', { name, exact: true })

test('edits made offline outlive a restart, and reach the server when it is back', async ({
  page,
  db,
  signIn,
}) => {
  const totals = page.getByRole('region', { name: 'Totals' })
  const row = (name) => page.getByRole('button', { name })
  const liveItems = () =>
    db
      .selectFrom('owned_items')
      .select(['set_number', 'quantity'])
      .where('deleted_at', 'is', null)
      .orderBy('set_number')
      .execute()
  await seedSet(db, { newPrice: 200 })
  await seedSet(db, { setNumber: '60393-1', name: 'Fire Truck', newPrice: 10 })
  await seedSet(db, { setNumber: '75192-1', name: 'Millennium Falcon', newPrice: 800 })
  await signIn()
  for (const setNumber of ['10300-1', '60393-1']) {
    await page.goto(`/items/new?setNumber=${setNumber}`)
    await button(page, 'Save').click()
    await totals.waitFor()
  }
  await page.goto('/items/new?setNumber=75192-1')
  await button(page, 'Save').waitFor()

  // Only the API is cut off: a phone holds the app itself, and can start it again.
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'))
  await button(page, 'Save').click()
  await row('Time Machine').click()
  await button(page, 'Edit').click()
  await page.getByLabel('Quantity').fill('2')
  await button(page, 'Save').click()
  await expect(button(page, 'Save')).toHaveCount(0)
  await button(page, 'Back').click()
  await row('Fire Truck').click()
  await button(page, 'Delete item').click()
  await button(page, 'Delete').click()
  await expect(totals).toContainText('$1,200.00')

  await page.waitForURL('/')
  await page.reload()
  await expect(page.getByText('Offline', { exact: true })).toBeVisible()
  await expect(page.getByText('3 changes to send')).toBeVisible()
  await expect(totals).toContainText('$1,200.00')
  await expect(page.getByText('Waiting to sync')).toHaveCount(2)

  await page.unroute('**/api/**')
  await expect.poll(liveItems, { timeout: 20_000 }).toEqual([
    { set_number: '10300-1', quantity: 2 },
    { set_number: '75192-1', quantity: 1 },
  ])
  await expect(page.getByText('Offline', { exact: true })).toHaveCount(0)
  await expect(page.getByText('Waiting to sync')).toHaveCount(0)
  await expect(totals).toContainText('$1,200.00')
})
