import { DEMO_ITEM_IDS } from '../backend/src/sample/write-demo-collection'
import {
  finishLoading,
  seriousFaults,
  smallTargets,
  textLostWhenZoomed,
} from './support/accessibility'
import { test } from './support/camera'
import { expect } from './support/fixtures'

test.use({ environment: { SAMPLE_DATA: 'on' } })

const USED_ITEM = `/items/${DEMO_ITEM_IDS[6]}`
const SCREENS = [
  '/',
  '/scan',
  '/explore?q=falcon',
  '/news',
  '/alerts',
  '/profile',
  '/import',
  '/sets/10300-1',
  '/sets/10300-1/parts',
  '/sets/10300-1/minifigs',
  '/minifigs/sample-fig-1',
  '/items/new?setNumber=10300-1',
  USED_ITEM,
  `${USED_ITEM}/edit`,
  `${USED_ITEM}/inventory`,
  '/no-such-screen',
]

const button = (page, name) => page.getByRole('button', { name, exact: true })

async function expectAccessible(page, what) {
  await finishLoading(page)
  expect.soft(await seriousFaults(page), what).toEqual([])
  expect.soft(await smallTargets(page), `${what}: small targets`).toEqual([])
}

test('every screen passes axe, fits a thumb and survives 200% zoom', async ({ page, signIn }) => {
  test.setTimeout(300_000)
  await signIn('demo@example.com')
  await page.goto('/sets/10300-1')
  await button(page, 'Watch for restock').click()
  await button(page, 'Watching restock').waitFor()

  for (const address of SCREENS) {
    await page.goto(address)
    await expectAccessible(page, address)
    expect.soft(await textLostWhenZoomed(page), `${address}: zoomed`).toEqual([])
  }
})

test('so do sign-in, the dialogs, the lists and the shelf price', async ({ page, server }) => {
  test.setTimeout(300_000)
  await page.goto('/')
  await page.getByLabel('E-mail address').fill('demo@example.com')
  await expectAccessible(page, 'the address')
  await button(page, 'Send code').click()
  await page.getByLabel('Sign-in code').waitFor()
  await expectAccessible(page, 'the code')
  await page.getByLabel('Sign-in code').fill(await server.takeCode('demo@example.com'))

  await page.getByRole('tab', { name: 'Scan' }).click()
  await page.getByRole('radio', { name: 'Scan many' }).click()
  await button(page, 'Capture').click()
  for (const opener of ['Review and add', 'Type it', 'Search']) {
    await button(page, opener).click()
    await page.getByRole('dialog').waitFor()
    await expectAccessible(page, opener)
    await button(page, 'Close').click()
  }

  await page.goto('/sets/10300-1')
  await page.getByLabel('Shelf price').fill('160')
  await expectAccessible(page, 'the shelf price')

  await page.goto('/explore')
  for (const list of ['Status', 'Year']) {
    await page.getByRole('combobox', { name: list }).click()
    await page.getByRole('dialog', { name: list }).waitFor()
    await expectAccessible(page, `the ${list} list`)
    await page.keyboard.press('Escape')
  }
})
