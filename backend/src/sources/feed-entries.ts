import { parseFeed } from 'feedsmith'
import { SourceError } from './source-error'

const NOT_A_FEED = 'The reply is not an RSS or Atom feed.'

/** What RSS and Atom have in common. The title and summary may hold HTML. */
export interface FeedEntry {
  title: string | undefined
  summary: string | undefined
  link: string | undefined
  date: string | undefined
  categories: (string | undefined)[]
}

function parse(text: string): ReturnType<typeof parseFeed<string>> {
  try {
    return parseFeed(text)
  } catch {
    throw new SourceError(NOT_A_FEED)
  }
}

export function parseEntries(text: string): FeedEntry[] {
  const { format, feed } = parse(text)
  switch (format) {
    case 'rss':
      return (feed.items ?? []).map((item) => ({
        title: item.title,
        summary: item.description ?? item.content?.encoded,
        link: item.link ?? (item.guid?.isPermaLink === false ? undefined : item.guid?.value),
        date: item.pubDate ?? item.dc?.dates?.[0],
        categories: (item.categories ?? []).map((category) => category.name),
      }))
    case 'rdf':
      return (feed.items ?? []).map((item) => ({
        title: item.title,
        summary: item.description,
        link: item.link,
        date: item.dc?.dates?.[0],
        categories: item.dc?.subjects ?? [],
      }))
    case 'atom':
      return (feed.entries ?? []).map((entry) => ({
        title: entry.title?.value,
        summary: entry.summary?.value ?? entry.content?.value,
        link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
        date: entry.published ?? entry.updated,
        categories: (entry.categories ?? []).map((category) => category.term),
      }))
    default:
      throw new SourceError(NOT_A_FEED)
  }
}
