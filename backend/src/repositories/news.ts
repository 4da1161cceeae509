import { randomUUID } from 'node:crypto'
import type { NewsArticle, NewsTag } from '@set-tracker/domain'
import { inBatches } from '../db/batches'
import type { Database } from '../db/database'

export type NewArticle = Omit<NewsArticle, 'id'>

interface ArticleFilter {
  tag: NewsTag | undefined
  since: string
  offset: number
  limit: number
}

export function findArticles(
  db: Database,
  { tag, since, offset, limit }: ArticleFilter,
): Promise<NewsArticle[]> {
  return db
    .selectFrom('news_articles')
    .select(['id', 'source', 'title', 'summary', 'url', 'tag', 'published_at as publishedAt'])
    .where((eb) => eb.and({ tag }))
    .where('published_at', '>=', since)
    .orderBy('published_at', 'desc')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute()
}

/** Drops articles whose address is already there, and gives the number added. */
export async function insertArticles(db: Database, articles: NewArticle[]): Promise<number> {
  let added = 0
  for (const batch of inBatches(articles)) {
    const rows = await db
      .insertInto('news_articles')
      .values(
        batch.map(({ publishedAt, ...article }) => ({
          ...article,
          id: randomUUID(),
          published_at: publishedAt,
        })),
      )
      .onConflict((conflict) => conflict.column('url').doNothing())
      .returning('id')
      .execute()
    added += rows.length
  }
  return added
}

export async function deleteArticlesBefore(db: Database, instant: string): Promise<void> {
  await db.deleteFrom('news_articles').where('published_at', '<', instant).execute()
}

export async function deleteArticlesFrom(db: Database, source: string): Promise<void> {
  await db.deleteFrom('news_articles').where('source', '=', source).execute()
}
