import { expect, onTestFinished, test } from 'vitest'
import { writeSampleNews } from '../src/sample/write-news'
import { dropOldNews, importNewsFeed } from '../src/services/news'
import { readSources } from '../src/sources/sources-file'
import { daysAgo, rss, serveFeeds } from './support/feed-server'
import { scratchFolder } from './support/scratch'
import { runCommand } from './support/server-process'
import { testApp } from './support/test-app'

const story = (id, fields) => ({ title: `Story ${id}`, link: `https://news.test/${id}`, ...fields })

/** Each feed's summary, or its problem. */
async function refreshNews(context) {
  const outcomes = []
  for (const feed of readSources(context.settings.dataDir).news) {
    outcomes.push(await importNewsFeed(context, feed).catch(({ message }) => message))
  }
  return outcomes
}

async function readFeeds(feeds) {
  const { context, signIn } = await testApp()
  onTestFinished((await serveFeeds(context.settings.dataDir, feeds)).close)
  const outcomes = await refreshNews(context)
  const user = await signIn()
  const list = async (query = '') => (await user.get(`/news${query}`)).body.items
  return { context, user, outcomes, list }
}

test('RSS and Atom become plain articles, newest first', async () => {
  const description =
    '<h2>Big</h2><p>A <a href="/x">new</a> set &amp; more<img src="a.png"></p><script>x()</script>'
  const atom = `<?xml version="1.0" encoding="ISO-8859-1"?><feed xmlns="http://www.w3.org/2005/Atom">
    <id>f</id><title>Feed</title><entry><id>1</id><title>Café corner</title>
    <link rel="replies" href="https://news.test/replies"/><link href="https://news.test/cafe"/>
    <updated>${daysAgo(1).toISOString()}</updated><summary>Open again</summary></entry></feed>`
  const { list } = await readFeeds([
    { name: 'One', body: rss([story(1, { age: 2, description })]) },
    { name: 'Two', body: Buffer.from(atom, 'latin1') },
  ])
  expect(await list()).toMatchObject([
    { source: 'Two', title: 'Café corner', summary: 'Open again', url: 'https://news.test/cafe' },
    { source: 'One', title: 'Story 1', summary: 'Big A new set & more' },
  ])
})

test("a charset in an article's HTML is not taken for the feed's", async () => {
  const description = '<p>Open again</p><meta charset="windows-1252">'
  const body = rss([story(1, { title: 'Café corner', description })])
  const { list } = await readFeeds([{ name: 'One', body }])
  expect(await list()).toMatchObject([{ title: 'Café corner' }])
})

test("the tag comes from the feed's setting, then the categories, then the title", async () => {
  const { list, user } = await readFeeds([
    { name: 'Tagged', tag: 'leak', body: rss([story(1, { category: 'Rumours', age: 1 })]) },
    {
      name: 'Mixed',
      body: rss([
        story(2, { category: 'Rumors', title: 'Leaked box', age: 2 }),
        story(3, { title: 'Official pictures leaked', age: 3 }),
        story(4, { title: 'A bleak castle', age: 4 }),
      ]),
    },
  ])
  expect((await list()).map(({ tag }) => tag)).toEqual(['leak', 'rumour', 'leak', 'official'])
  expect(await list('?tag=rumour')).toMatchObject([{ title: 'Leaked box' }])
  expect(await list('?tag=')).toHaveLength(4)
  expect((await user.get('/news?tag=gossip')).status).toBe(400)
})

test('a story is kept once, without tracking, and only with a web address', async () => {
  const links = [
    'https://news.test/a?id=1&utm_source=x',
    'https://news.test/a?id=1',
    'javascript:void(0)',
  ]
  const { list, context } = await readFeeds([
    { name: 'One', body: rss(links.map((link) => ({ title: 'Story', link }))) },
  ])
  expect(await refreshNews(context)).toEqual(['0 new articles'])
  expect(await list()).toMatchObject([{ url: 'https://news.test/a?id=1' }])
})

test('articles last 90 days from publication, and none is dated in the future', async () => {
  const { list, context } = await readFeeds([
    {
      name: 'One',
      body: rss([story(1, { age: 91 }), story(2, { age: 89 }), story(3, { age: -9 })]),
    },
  ])
  const articles = await list()
  expect(articles.map(({ title }) => title)).toEqual(['Story 3', 'Story 2'])
  expect(Date.parse(articles[0].publishedAt)).toBeLessThanOrEqual(Date.now())

  context.now = () => daysAgo(-2)
  await dropOldNews(context)
  const kept = await context.db.selectFrom('news_articles').select('title').execute()
  expect(kept).toEqual([{ title: 'Story 3' }])
})

test('a broken feed stops no other', async () => {
  const { outcomes } = await readFeeds([
    { name: 'Down', body: (response) => response.writeHead(500).end() },
    { name: 'Not a feed', body: '<html></html>' },
    { name: 'Huge', body: Buffer.alloc(6 * 1024 * 1024) },
    { name: 'Endless', body: (response) => response.write('<rss>'), timeoutSeconds: 0.1 },
    { name: 'Good', body: rss([story(1)]) },
  ])
  expect(outcomes).toEqual([
    'It answered 500.',
    'The reply is not an RSS or Atom feed.',
    'The reply is larger than 5 MB.',
    'It took more than 0.1 s to answer.',
    '1 new article',
  ])
})

test('real articles replace the sample ones, and are paged', async () => {
  const stories = Array.from({ length: 51 }, (_, id) => story(id))
  const { context, user, list } = await readFeeds([{ name: 'One', body: rss(stories) }])
  await writeSampleNews(context.db, new Date())
  await refreshNews(context)
  const { items, nextCursor } = (await user.get('/news')).body
  const all = [...items, ...(await list(`?cursor=${nextCursor}`))]
  expect(all.map(({ title }) => title).sort()).toEqual(stories.map(({ title }) => title).sort())
})

test('an import with no path reads the feeds, and fails if one does', async () => {
  const dataDir = scratchFolder()
  const feeds = [
    { name: 'Broken', body: '<html></html>' },
    { name: 'Sound', body: rss([story(1)]) },
  ]
  onTestFinished((await serveFeeds(dataDir, feeds)).close)
  expect(await runCommand(['import'], { DATA_DIR: dataDir })).toMatchObject({
    exitCode: 1,
    stdout: 'Sound: 1 new article\n',
    stderr: expect.stringContaining('Broken: '),
  })
})
