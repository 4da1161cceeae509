import { rss, serveFeeds } from '../backend/test/support/feed-server'
import { expect, test as base } from './support/fixtures'

const STORIES = [
  { title: 'A castle may return', category: 'Rumours', age: 5 },
  { title: 'The spring range is announced', age: 2 },
  { title: 'Train box art leaked', age: 3 },
  { title: 'Rumour: a new space base', age: 1 },
].map((story) => ({
  ...story,
  link: `https://news.test/${story.age}`,
  description: '<p>Fans expect about <b>3,000 pieces</b> and a release in January.</p>',
}))

// The feeds are named in the data folder before the server starts and reads them.
const test = base.extend({
  dataDir: async ({ dataDir }, use) => {
    const feeds = await serveFeeds(dataDir, [{ name: 'Brick Daily', body: rss(STORIES) }])
    await use(dataDir)
    feeds.close()
  },
})

test('the rumour filter leaves only rumours, newest first', async ({ page, signIn }) => {
  await signIn()
  await page.getByRole('tab', { name: 'News' }).click()
  const articles = page.getByRole('link').filter({ hasText: 'Brick Daily' })
  await expect(articles).toHaveCount(4)

  await page.getByRole('radio', { name: 'Rumour' }).click()
  await expect(articles.getByRole('heading')).toHaveText([
    'Rumour: a new space base',
    'A castle may return',
  ])
  await expect(articles.first()).toHaveAttribute('href', 'https://news.test/1')
})
