import { seedSet } from '../backend/test/support/seed'
import { expect, test } from './support/fixtures'

const NAME = 'Back to the Future Time Machine'
const ARRIVAL = { timeout: 10_000 }

async function watchFromSetDetail(page, subject) {
  await page.goto('/sets/10300-1')
  await page.getByRole('button', { name: `Watch for ${subject}` }).click()
  await expect(page.getByRole('button', { name: `Watching ${subject}` })).toBeVisible()
}

const editSet = (db, columns) => db.updateTable('sets').set(columns).execute()

test('a retirement alert arrives, and its watch shows fired', async ({ page, db, signIn }) => {
  await seedSet(db, { status: 'available' })
  await signIn()
  await watchFromSetDetail(page, 'retirement')
  await page.getByRole('button', { name: 'Back', exact: true }).click()

  await editSet(db, { status: 'retiring_soon' })
  await expect(page.getByText(`${NAME} (10300-1) is retiring soon.`)).toBeVisible(ARRIVAL)
  const tab = page.getByRole('tab', { name: 'Alerts' })
  await expect(tab).toContainText('1')

  await tab.click()
  await expect(page.getByText('Fired', { exact: true })).toBeVisible()
  await expect(tab).not.toContainText('1')
  await page.getByRole('button', { name: `Re-arm retirement watch on ${NAME}` }).click()
  await expect(page.getByText('Active', { exact: true })).toBeVisible()
})

test('a restock sends one alert, and a second restock sends none', async ({ page, db, signIn }) => {
  await seedSet(db, { in_stock: 0 })
  await signIn()
  await watchFromSetDetail(page, 'restock')

  const alert = page.getByText(`${NAME} (10300-1) is back in stock.`)
  await editSet(db, { in_stock: 1 })
  await expect(alert).toBeVisible(ARRIVAL)
  await expect(alert).toBeHidden(ARRIVAL)

  await editSet(db, { in_stock: 0 })
  await editSet(db, { in_stock: 1 })
  for (let round = 0; round < 2; round++) {
    const reply = await page.waitForResponse('**/api/alerts/collect')
    expect(await reply.json()).toEqual({ items: [] })
  }
  await page.goto('/alerts')
  await expect(alert).toHaveCount(1)
})

test('an alert fired while the app was closed shows at the next launch', async ({
  page,
  db,
  signIn,
}) => {
  await seedSet(db, { in_stock: 0 })
  await signIn()
  await watchFromSetDetail(page, 'restock')
  await page.goto('about:blank')

  await editSet(db, { in_stock: 1 })
  await expect.poll(() => db.selectFrom('alert_events').select('id').execute()).toHaveLength(1)
  await page.goto('/')
  await expect(page.getByText('is back in stock.')).toBeVisible()
})

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true })

  test('a swipe deletes a watch', async ({ page, db, signIn }) => {
    await seedSet(db)
    await signIn()
    await watchFromSetDetail(page, 'restock')
    await page.goto('/alerts')
    const { y } = await page.getByText(NAME).boundingBox()

    const browser = await page.context().newCDPSession(page)
    const touch = (type, touchPoints) =>
      browser.send('Input.dispatchTouchEvent', { type, touchPoints })
    await touch('touchStart', [{ x: 300, y }])
    for (let x = 280; x >= 60; x -= 20) await touch('touchMove', [{ x, y }])
    await touch('touchEnd', [])
    await expect(page.getByText('No watches yet')).toBeVisible()
  })
})
