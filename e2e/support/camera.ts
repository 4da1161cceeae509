import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { drawBarcode } from '../../backend/test/support/draw-barcode'
import { chromiumOptions, PHONE } from './chromium'
import { test as base } from './fixtures'

/** Chromium plays one picture per launch, so each test gets a browser that shows `boxInView`. */
export const test = base.extend({
  boxInView: ['5702017153186', { option: true }],

  context: async ({ playwright, dataDir, boxInView, baseURL }, use) => {
    const picture = join(dataDir, 'camera.mjpeg')
    writeFileSync(picture, await drawBarcode(boxInView))
    const browser = await playwright.chromium.launch(chromiumOptions(picture))
    await use(await browser.newContext({ baseURL, viewport: PHONE, permissions: ['camera'] }))
    await browser.close()
  },
})
