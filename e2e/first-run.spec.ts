import { DEMO_ITEM_IDS } from '../backend/src/sample/write-demo-collection'
import { finishLoading } from './support/accessibility'
import { expect, test } from './support/fixtures'

test.use({ environment: { SAMPLE_DATA: 'on' } })

const USED_ITEM = `/items/${DEMO_ITEM_IDS[6]}`
const SCREENS_WITH_MADE_UP_FIGURES = [
  '/',
  '/explore?q=falcon',
  '/news',
  '/sets/10300-1',
  '/sets/10300-1/parts',
  '/sets/10300-1/minifigs',
  '/minifigs/sample-fig-1',
  USED_ITEM,
  `${USED_ITEM}/inventory`,
]

test('every screen with made-up figures says so', async ({ page, signIn }) => {
  await signIn('demo@example.com')
  for (const address of SCREENS_WITH_MADE_UP_FIGURES) {
    await page.goto(address)
    await finishLoading(page)
    const labels = page.getByText(/Sample (data|brick)/).filter({ visible: true })
    await expect.soft(labels, address).not.toHaveCount(0)
  }
})
