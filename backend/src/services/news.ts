import {
  DAY_MS,
  type EndpointReply,
  type newsApi,
  type NewsTag,
  SAMPLE_SOURCE,
} from '@set-tracker/domain'
import {
  deleteArticlesBefore,
  deleteArticlesFrom,
  findArticles,
  insertArticles,
} from '../repositories/news'
import { downloadFeed } from '../sources/download-feed'
import { parseEntries } from '../sources/feed-entries'
import { toArticle } from '../sources/news-articles'
import { type NewsFeed, readSources } from '../sources/sources-file'
import type { Context } from './context'

const KEPT_DAYS = 90
const PAGE_LENGTH = 50

export type FeedOutcome = { name: string; added: number } | { name: string; problem: string }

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

async function readFeed(context: Context, feed: NewsFeed): Promise<number> {
  const entries = parseEntries(await downloadFeed(feed.url))
  const now = context.now()
  const articles = entries
    .flatMap((entry) => toArticle(entry, feed, now) ?? [])
    .filter((article) => article.publishedAt >= oldestKept(now))
  if (articles.length > 0) await deleteArticlesFrom(context.db, SAMPLE_SOURCE)
  return insertArticles(context.db, articles)
}

/** Reads each configured feed, whatever became of the others, and drops old articles. */
export async function refreshNews(context: Context): Promise<FeedOutcome[]> {
  await deleteArticlesBefore(context.db, oldestKept(context.now()))
  const outcomes: FeedOutcome[] = []
  for (const feed of readSources(context.settings.dataDir).news) {
    try {
      outcomes.push({ name: feed.name, added: await readFeed(context, feed) })
    } catch (error) {
      outcomes.push({ name: feed.name, problem: (error as Error).message })
    }
  }
  return outcomes
}
