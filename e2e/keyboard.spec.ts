import { seedSet } from '../backend/test/support/seed'
import { expect, test } from './support/fixtures'

const EMAIL = 'collector@example.com'
const BARCODE = '5702017153186'
const MOST_TABS = 25

const button = (page, name) => page.getByRole('button', { name, exact: true })

/** Presses Tab until the control has focus. Every stop on the way must be named and in sight. */
async function tabTo(page, control) {
  await expect(control).toBeEnabled()
  for (let presses = 0; presses < MOST_TABS; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) return
    await page.keyboard.press('Tab')
    const stop = await page.evaluate(() => {
      const focused = document.activeElement
      if (focused === document.body) return null
      return {
        name: focused.ariaLabel ?? focused.textContent,
        hasRing: getComputedStyle(focused).outlineStyle !== 'none',
        isHidden: focused.closest('[aria-hidden=true]') !== null,
      }
    })
    if (stop)
      expect(stop).toEqual({ name: expect.stringMatching(/\S/), hasRing: true, isHidden: false })
  }
  await expect(control).toBeFocused()
}

async function activate(page, control, key = 'Enter') {
  await tabTo(page, control)
  await page.keyboard.press(key)
}

async function typeInto(page, field, text) {
  await tabTo(page, field)
  await page.keyboard.type(text)
}

test.beforeEach(({ db }) => seedSet(db, { barcodes: [BARCODE], newPrice: 200, usedPrice: 125 }))

test('a set is found by its code and added, by keyboard alone', async ({ page, server }) => {
  await page.goto('/')
  await typeInto(page, page.getByLabel('E-mail address'), `${EMAIL}\n`)
  await typeInto(page, page.getByLabel('Sign-in code'), await server.takeCode(EMAIL))

  await activate(page, page.getByRole('tab', { name: 'Scan' }))
  await activate(page, button(page, 'Type it'))
  await expect(page.getByLabel('Barcode or set number')).toBeFocused()
  await page.keyboard.type(`${BARCODE}\n`)

  await typeInto(page, page.getByLabel('Shelf price'), '150')
  await expect(page.getByText('$50.00 (25.0%) below online')).toBeVisible()
  await activate(page, button(page, 'Add to collection'))
  await activate(page, button(page, 'Save'))
  await expect(page.getByText('You own 1, paid $150.00')).toBeVisible()

  await activate(page, button(page, 'Back'))
  await activate(page, page.getByRole('tab', { name: 'Portfolio' }))
  for (const figure of ['$200.00', '+$50.00'])
    await expect(page.getByText(figure).filter({ visible: true }).first()).toBeVisible()
})

test('a dialog takes focus, closes on Escape and gives focus back', async ({ page, signIn }) => {
  await signIn()
  await page.goto('/scan')
  await activate(page, button(page, 'Type it'))
  const dialog = page.getByRole('dialog', { name: 'Type the barcode' })
  await dialog.waitFor()
  for (let presses = 0; presses < 6; presses++) {
    await expect(dialog.locator(':focus')).toHaveAccessibleName(/\S/)
    await page.keyboard.press('Tab')
  }
  await page.keyboard.press('Escape')
  await expect(dialog).toBeHidden()
  await expect(button(page, 'Type it')).toBeFocused()
})

test('chips and lists work by keyboard', async ({ page, signIn }) => {
  await signIn()
  await page.goto('/explore')
  const status = page.getByRole('combobox', { name: 'Status' })
  await activate(page, status)
  await activate(page, page.getByRole('option', { name: 'Retired' }))
  await expect(status).toHaveText('Retired')
  await expect(status).toBeFocused()

  await activate(page, page.getByRole('radio', { name: 'Minifigures' }), 'Space')
  await expect(page.getByText('No minifigures found')).toBeVisible()
})
