import {
  DAY_MS,
  type EndpointReply,
  formatCount,
  type newsApi,
  type NewsTag,
  SAMPLE_SOURCE,
} from '@set-tracker/domain'
import {
  deleteArticlesBefore,
  deleteArticlesFrom,
  findArticles,
  insertArticles,
  type NewArticle,
} from '../repositories/news'
import { downloadFeed } from '../sources/download-feed'
import { toArticle } from '../sources/news-articles'
import type { NewsFeed } from '../sources/sources-file'
import type { Context } from './context'
import { recordRun } from './source-runs'

const KEPT_DAYS = 90
const PAGE_LENGTH = 50

function oldestKept(now: Date): string {
  return new Date(now.getTime() - KEPT_DAYS * DAY_MS).toISOString()
}

export async function listNews(
  { db, now }: Context,
  { tag, cursor }: { tag?: NewsTag; cursor?: string },
): Promise<EndpointReply<typeof newsApi.listNews>> {
  const offset = Number(cursor ?? 0)
  const found = await findArticles(db, {
    tag,
    since: oldestKept(now()),
    offset,
    limit: PAGE_LENGTH + 1,
  })
  return {
    items: found.slice(0, PAGE_LENGTH),
    nextCursor: found.length > PAGE_LENGTH ? String(offset + PAGE_LENGTH) : null,
  }
}

/** The feed's articles that are young enough to keep. */
export async function fetchArticles(context: Context, feed: NewsFeed): Promise<NewArticle[]> {
  // The parser is slow to load, and neither a request nor a server with no feed needs it.
  const { parseEntries } = await import('../sources/feed-entries')
  const entries = parseEntries(await downloadFeed(feed))
  const now = context.now()
  return entries
    .flatMap((entry) => toArticle(entry, feed, now) ?? [])
    .filter((article) => article.publishedAt >= oldestKept(now))
}

/** Stores the feed's new articles, and says how many there were. */
export function importNewsFeed(context: Context, feed: NewsFeed): Promise<string> {
  return recordRun(context, feed, async () => {
    const articles = await fetchArticles(context, feed)
    if (articles.length > 0) await deleteArticlesFrom(context.db, SAMPLE_SOURCE)
    return formatCount(await insertArticles(context.db, articles), 'new article')
  })
}

export function dropOldNews({ db, now }: Context): Promise<void> {
  return deleteArticlesBefore(db, oldestKept(now()))
}
