import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'
import { PHONE } from './chromium'

const TOUCH_TARGET = 44

export async function finishLoading(page: Page): Promise<void> {
  await page.getByRole('main').last().waitFor()
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)
  await expect(page.getByText('Something went wrong')).toHaveCount(0)
}

/** Axe's serious and critical findings, as lines fit for a failure message. */
export async function seriousFaults(page: Page): Promise<string[]> {
  // The code's input is invisible on purpose: the cells beneath it show its digits.
  const axe = new AxeBuilder({ page }).exclude('[autocomplete=one-time-code]')
  const { violations } = await axe.analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
}

/** The controls in view that are too small for a thumb. */
export function smallTargets(page: Page): Promise<string[]> {
  return page
    .locator('button, a, input, textarea, [role=radio], [role=combobox], [role=option]')
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map((control) => control.ariaLabel ?? control.textContent),
      TOUCH_TARGET,
    )
}

/** The text that leaves the screen when a phone's browser is zoomed to 200%. */
export async function textLostWhenZoomed(page: Page): Promise<string[]> {
  await page.setViewportSize({ width: PHONE.width / 2, height: PHONE.height / 2 })
  await page.reload()
  await finishLoading(page)
  const lost = await page
    .getByRole('main')
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect()
          return left < 0 || right > innerWidth
        })
        .map((text) => text.textContent),
    )
  await page.setViewportSize(PHONE)
  return lost
}
