import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { drawBarcode } from '../backend/test/support/draw-barcode'
import { seedSet } from '../backend/test/support/seed'
import { test } from './support/camera'
import { expect } from './support/fixtures'

const TIME_MACHINE = '5702017153186'
const FALCON = '673419267656'
const UNKNOWN = '4006381333931'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const heading = (page, name) => page.getByRole('heading', { name })
const openScan = (page) => page.getByRole('tab', { name: 'Scan' }).click()

const capture = (page) => button(page, 'Capture').click()

async function typeCode(page, code) {
  await button(page, 'Type it').click()
  await page.getByLabel('Barcode or set number').fill(code)
  await button(page, 'Find set').click()
}

async function choosePicture(page, buffer) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Choose a picture').click()
  await (await chooser).setFiles({ name: 'box.jpg', mimeType: 'image/jpeg', buffer })
}

test.beforeEach(async ({ db }) => {
  await seedSet(db, { barcodes: [TIME_MACHINE], newPrice: 200, usedPrice: 125 })
  await seedSet(db, {
    setNumber: '75192-1',
    name: 'Millennium Falcon',
    year: 2017,
    status: 'available',
    barcodes: [`0${FALCON}`],
    newPrice: 850,
  })
})

test('a known box opens its prices, part-out value and reviews', async ({ page, db, signIn }) => {
  await db
    .updateTable('price_quotes')
    .set({ part_out_minor: 34120 })
    .where('condition', '=', 'new')
    .execute()
  await db
    .insertInto('reviews')
    .values({ id: randomUUID(), set_number: '10300-1', rating: 5, text: 'Great Scott!' })
    .execute()
  await signIn()
  await openScan(page)
  await capture(page)

  await expect(page).toHaveURL(/sets\/10300-1$/)
  for (const text of ['$200.00', '$125.00', '$341.20', 'Great Scott!'])
    await expect(page.getByText(text).first()).toBeVisible()
  await expect(page.locator('video')).toHaveCount(0)

  await button(page, 'Back').click()
  const largePhoto = await sharp(await drawBarcode(FALCON))
    .resize(4000)
    .jpeg()
    .toBuffer()
  await choosePicture(page, largePhoto)
  await expect(page).toHaveURL(/sets\/75192-1$/)
})

test.describe('with an unknown box in view', () => {
  test.use({ boxInView: UNKNOWN })

  test('"Set not found" appears with manual search', async ({ page, signIn }) => {
    await signIn()
    await openScan(page)
    await capture(page)
    await expect(heading(page, 'Set not found')).toBeVisible()
    await button(page, 'Search by name or number').click()
    await expect(page).toHaveURL(/explore\?from=scan/)
  })
})

test('a denied camera shows why, a settings button and manual entry', async ({
  page,
  server,
  signIn,
}) => {
  await page.context().clearPermissions()
  await page.context().grantPermissions([], { origin: server.url })
  await signIn()
  await openScan(page)
  await expect(heading(page, 'Camera access is off')).toBeVisible()
  await button(page, 'Open settings').click()
  await expect(page.getByText(/allow the camera, and reload/)).toBeVisible()
  await typeCode(page, '5 702017 153186')
  await expect(page).toHaveURL(/sets\/10300-1$/)
})

test('each other failure has its own message', async ({ page, signIn }) => {
  await signIn()
  await openScan(page)
  const blank = sharp({ create: { width: 640, height: 480, channels: 3, background: 'grey' } })
  await choosePicture(page, await blank.jpeg().toBuffer())
  await expect(heading(page, 'No barcode found')).toBeVisible()
  await button(page, 'Scan again').click()

  await typeCode(page, '5702017416589')
  await expect(page.getByText(/That code has a typo/)).toBeVisible()
  await page.getByLabel('Barcode or set number').fill('96385074')
  await button(page, 'Find set').click()
  await expect(page.getByText(/Unsupported code/)).toBeVisible()
  await button(page, 'Close').click()

  await page.route('**/api/**', (route) => route.abort())
  await capture(page)
  await expect(heading(page, 'Cannot connect')).toBeVisible()
})

test('a code that two sets share opens a picker', async ({ page, db, signIn }) => {
  await seedSet(db, { setNumber: '10300-2', name: 'Reissue', barcodes: [TIME_MACHINE] })
  await signIn()
  await openScan(page)
  await capture(page)
  await expect(heading(page, 'Which set is it?')).toBeVisible()
  await page.getByRole('button', { name: /Reissue/ }).click()
  await expect(page).toHaveURL(/sets\/10300-2$/)
})

test('Scan many keeps its tray over a restart, and one Save adds it all', async ({
  page,
  db,
  signIn,
}) => {
  await signIn()
  await openScan(page)
  await page.getByRole('radio', { name: 'Scan many' }).click()
  await capture(page)
  await expect(page.getByText('1 box', { exact: true })).toBeVisible()
  await typeCode(page, FALCON)
  await expect(page.getByText('2 boxes')).toBeVisible()
  await capture(page)
  await expect(page.getByText('$1,250.00')).toBeVisible()

  await page.reload()
  await button(page, 'Review and add').click()
  await page.getByLabel('Paid each for 10300-1').fill('150')
  await button(page, 'Save 3 boxes').click()
  await expect(page.getByText('No boxes yet')).toBeVisible()

  const saved = db
    .selectFrom('owned_items')
    .select(['set_number', 'quantity', 'purchase_price_minor'])
    .orderBy('set_number')
  await expect
    .poll(() => saved.execute())
    .toEqual([
      { set_number: '10300-1', quantity: 2, purchase_price_minor: 15000 },
      { set_number: '75192-1', quantity: 1, purchase_price_minor: null },
    ])
})

test('with no signal after a restart, a typed code finds a set on sale, which can be added', async ({
  page,
  db,
  signIn,
}) => {
  await signIn()
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('Millennium Falcon')),
  )
  await page.route('**/api/**', (route) => route.abort())
  await page.reload()
  await openScan(page)
  await typeCode(page, FALCON)
  await expect(page).toHaveURL(/sets\/75192-1$/)
  await expect(page.getByText('$850.00').first()).toBeVisible()

  await button(page, 'Add to collection').click()
  await page.getByLabel('Price each').fill('700')
  await button(page, 'Save').click()
  await expect(page.getByLabel('Price each')).toHaveCount(0)
  await page.unroute('**/api/**')
  const saved = db.selectFrom('owned_items').select(['set_number', 'purchase_price_minor'])
  await expect
    .poll(() => saved.execute(), { timeout: 15_000 })
    .toEqual([{ set_number: '75192-1', purchase_price_minor: 70_000 }])
})
