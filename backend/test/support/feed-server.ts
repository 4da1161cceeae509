import { DAY_MS } from '@set-tracker/domain'
import { serveSource, writeSources } from './source-server'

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
  const server = await serveSource((response, { url }) => {
    const { body } = feeds[Number(url.pathname.slice(1))]
    if (typeof body === 'function') body(response)
    else response.end(body)
  })
  const news = feeds.map(({ name, tag, timeoutSeconds }, index) => ({
    name,
    tag,
    timeoutSeconds,
    url: `${server.origin}/${index}`,
  }))
  writeSources(dataDir, { news })
  return server
}
