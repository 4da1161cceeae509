import { randomUUID } from 'node:crypto'
import { addDays, utcDate } from '@set-tracker/domain'
import { seedQuote, seedSet } from '../backend/test/support/seed'
import { expect, test } from './support/fixtures'

const TIME_MACHINE = { setNumber: '10300-1', quantity: '2', price: '150' }
const FIRE_TRUCK = { setNumber: '60393-1', quantity: '1', price: '12,50' }

const button = (page, name) => page.getByRole('button', { name, exact: true })
const totals = (page) => page.getByRole('region', { name: 'Totals' })
const row = (page, name) => page.getByRole('button', { name })

async function add(page, { setNumber, quantity, price }) {
  await page.goto(`/items/new?setNumber=${setNumber}`)
  await page.getByLabel('Quantity').fill(quantity)
  await page.getByLabel('Price each').fill(price)
  await button(page, 'Save').click()
  await totals(page).waitFor()
  await page.waitForURL('/')
}

test.beforeEach(async ({ db, signIn }) => {
  await seedSet(db, { newPrice: 200, usedPrice: 125 })
  await seedSet(db, {
    setNumber: '60393-1',
    name: '4x4 Fire Truck Rescue',
    theme: 'City',
    year: 2023,
    retailPrice: 10,
  })
  await signIn()
})

test('a new account is offered a scan and a search', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'No sets yet' })).toBeVisible()
  await expect(button(page, 'Scan')).toBeVisible()
  await button(page, 'Search').click()
  await expect(page).toHaveURL(/\/explore/)
})

test('two sealed boxes paid 150 and worth 200 gain 100, until an edit', async ({ page }) => {
  await add(page, TIME_MACHINE)
  await expect(totals(page)).toContainText('$400.00')
  await expect(totals(page)).toContainText('+$100.00 +33.3%')
  await expect(totals(page)).toContainText('Chart starts tomorrow')

  await row(page, 'Time Machine').click()
  await expect(page.getByText('2 × $200.00, new price of')).toBeVisible()
  await button(page, 'Edit').click()
  await page.getByRole('combobox', { name: 'Condition' }).click()
  await page.getByRole('option', { name: 'Built' }).click()
  await page.getByLabel('Purchase date').fill('2999-01-01')
  await button(page, 'Save').click()
  await expect(page.getByText('cannot be in the future')).toBeVisible()
  await button(page, 'Back').click()
  await button(page, 'Cancel').click()
  await page.getByLabel('Purchase date').fill('2024-08-15')
  await button(page, 'Save').click()
  await expect(page.getByText('15 August 2024')).toBeVisible()
  await button(page, 'Back').click()
  await expect(totals(page)).toContainText('−$50.00 −16.7%')
})

test('grouping changes the list and no total, and is remembered', async ({ page }) => {
  await add(page, TIME_MACHINE)
  await add(page, FIRE_TRUCK)
  const groups = page.getByRole('heading', { level: 2 })
  const expectGroups = async (...titles) => {
    for (const title of titles) await expect(groups.filter({ hasText: title })).toBeVisible()
    await expect(totals(page)).toContainText('$410.00')
    await expect(totals(page)).toContainText('+$97.50 +31.2%')
  }
  await page.getByRole('radio', { name: 'Theme' }).click()
  await expectGroups('City · 1$10.00', 'Icons · 1$400.00')
  await page.getByRole('radio', { name: 'Year', exact: true }).click()
  await expectGroups('2023 · 1$10.00', '2022 · 1$400.00')
  await page.reload()
  await expectGroups('2023 · 1$10.00', '2022 · 1$400.00')
})

test('sorting reorders a group, and is remembered', async ({ page, db }) => {
  await seedSet(db, { setNumber: '10273-1', name: 'Haunted House', newPrice: 900 })
  await add(page, TIME_MACHINE)
  await add(page, { setNumber: '10273-1', quantity: '1', price: '899' })
  const topOf = async (name) => (await row(page, name).boundingBox()).y
  const expectAbove = (upper, lower) =>
    expect(async () => expect(await topOf(upper)).toBeLessThan(await topOf(lower))).toPass()
  await expectAbove('Haunted House', 'Time Machine')
  await page.getByRole('combobox', { name: 'Sort by' }).click()
  await page.getByRole('option', { name: 'Gain' }).click()
  await expectAbove('Time Machine', 'Haunted House')
  await page.reload()
  await expectAbove('Time Machine', 'Haunted House')
})

test('the form is filled in and saved by keyboard alone', async ({ page, db }) => {
  await seedQuote(db, { condition: 'used', price: 110, currency: 'EUR' })
  await page.goto('/items/new?setNumber=10300-1')
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key)
  }
  async function choose(list, option) {
    const trigger = page.getByRole('combobox', { name: list })
    await expect(trigger).toBeFocused()
    await press('Enter')
    await expect(async () => {
      await press('Tab')
      expect(await page.evaluate(() => document.activeElement.textContent)).toBe(option)
    }).toPass({ intervals: [50] })
    await press('Enter')
    await expect(trigger).toBeFocused()
  }

  await page.getByLabel('Price each').waitFor()
  await button(page, 'Back').focus()
  await press('Tab')
  await choose('Condition', 'Built')
  await press('Tab', '3', 'Tab', '9', '9', ',', '5', 'Tab')
  await choose('Paid in', 'EUR')
  await expect(page.getByText('€298.50')).toBeVisible()
  await press('Shift+Tab', 'Enter')
  await expect(totals(page)).toContainText('$375.00')
  await expect(totals(page)).toContainText('+€31.50 +10.6%')
})

test('deleting an item lowers the total', async ({ page }) => {
  await add(page, TIME_MACHINE)
  await add(page, FIRE_TRUCK)
  await expect(totals(page)).toContainText('$410.00')
  await row(page, 'Time Machine').click()
  await button(page, 'Delete item').click()
  await button(page, 'Delete').click()
  await expect(totals(page)).toContainText('$10.00')
  await page.waitForURL('/')
  await page.reload()
  await expect(row(page, 'Fire Truck')).toBeVisible()
  await expect(row(page, 'Time Machine')).toHaveCount(0)
})

test('a pointer reads any day of the chart, which ends at the headline', async ({ page, db }) => {
  const user = await db.selectFrom('users').select('id').executeTakeFirstOrThrow()
  await db
    .insertInto('portfolio_snapshots')
    .values({
      user_id: user.id,
      date: addDays(utcDate(new Date()), -10),
      currency: 'USD',
      total_value_minor: 19000,
      total_cost_minor: 15000,
      price_change_minor: 0,
    })
    .execute()
  await add(page, TIME_MACHINE)
  await add(page, FIRE_TRUCK)
  const chart = page.getByRole('img', { name: /^Value went from \$190.00 .* to \$410.00/ })
  await chart.hover({ position: { x: 10, y: 40 } })
  await expect(totals(page)).toContainText('Value $190.00')
  await expect(totals(page)).toContainText('Cost $150.00')
  await chart.hover({ position: { x: 260, y: 40 } })
  await expect(totals(page)).toContainText('Value $410.00')
})

test('5,000 items have exact totals, and only rows in view are mounted', async ({ page, db }) => {
  test.slow()
  const user = await db.selectFrom('users').select('id').executeTakeFirstOrThrow()
  const now = new Date().toISOString()
  const purchase = () => ({
    id: randomUUID(),
    user_id: user.id,
    set_number: '10300-1',
    condition: 'sealed',
    quantity: 1,
    purchase_price_minor: 1999,
    currency: 'USD',
    notes: '',
    created_at: now,
    updated_at: now,
  })
  for (let batch = 0; batch < 5; batch++)
    await db
      .insertInto('owned_items')
      .values(Array.from({ length: 1000 }, purchase))
      .execute()
  await add(page, FIRE_TRUCK)
  await page.reload()
  await expect(totals(page)).toContainText('$1,000,010.00', { timeout: 30_000 })
  await expect(totals(page)).toContainText('$99,962.50')
  await expect(row(page, 'Time Machine').first()).toBeAttached()
  expect(await row(page, 'Time Machine').count()).toBeLessThan(50)
})
