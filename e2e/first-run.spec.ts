import AxeBuilder from '@axe-core/playwright'
import { DEMO_ITEM_IDS } from '../backend/src/sample/write-demo-collection'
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
const OTHER_SCREENS = ['/scan', '/alerts', '/profile', `${USED_ITEM}/edit`]

test('the sample is labelled, and no screen has a serious access fault', async ({
  page,
  signIn,
}) => {
  test.setTimeout(300_000)
  await signIn('demo@example.com')
  for (const address of [...SCREENS_WITH_MADE_UP_FIGURES, ...OTHER_SCREENS]) {
    await page.goto(address)
    await page.getByRole('main').last().waitFor()
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)
    if (SCREENS_WITH_MADE_UP_FIGURES.includes(address)) {
      await expect
        .soft(page.getByText('Sample data').filter({ visible: true }), address)
        .not.toHaveCount(0)
    }
    const { violations } = await new AxeBuilder({ page }).analyze()
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        address,
      )
      .toEqual([])
  }
})
