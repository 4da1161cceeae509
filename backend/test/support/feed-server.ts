import { once } from 'node:events'
import { writeFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { join } from 'node:path'
import { DAY_MS } from '@set-tracker/domain'

export const daysAgo = (days) => new Date(Date.now() - days * DAY_MS)

export function rss(items) {
  const entries = items.map(
    ({ title, link, age = 1, category, description = '' }) => `<item>
      <title>${title}</title><link><![CDATA[${link}]]></link>
      <pubDate>${daysAgo(age).toUTCString()}</pubDate>
      <description><![CDATA[${description}]]></description>
      ${category ? `<category>${category}</category>` : ''}
    </item>`,
  )
  return `<rss version="2.0"><channel><title>Feed</title>${entries.join('')}</channel></rss>`
}

/** Serves feeds on this machine and names them in `sources.json`. A `body` may be a handler. */
export async function serveFeeds(dataDir, feeds) {
  const server = createServer((request, response) => {
    const { body } = feeds[Number(request.url.slice(1))]
    if (typeof body === 'function') body(response)
    else response.end(body)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const origin = `http://127.0.0.1:${server.address().port}`
  const news = feeds.map(({ name, tag }, index) => ({ name, tag, url: `${origin}/${index}` }))
  writeFileSync(join(dataDir, 'sources.json'), JSON.stringify({ news }))
  return {
    origin,
    close() {
      server.close()
      server.closeAllConnections()
    },
  }
}
