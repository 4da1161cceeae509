import { type Migration, primaryKey, required } from './migration'

export const createNews: Migration = async (db) => {
  await db.schema
    .createTable('news_articles')
    .addColumn('id', 'text', primaryKey)
    .addColumn('source', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('summary', 'text', required)
    .addColumn('url', 'text', required)
    .addColumn('tag', 'text', required)
    .addColumn('published_at', 'text', required)
    .execute()
  await db.schema
    .createIndex('news_articles_by_url')
    .on('news_articles')
    .columns(['url'])
    .unique()
    .execute()
  await db.schema
    .createIndex('news_articles_by_published_at')
    .on('news_articles')
    .columns(['published_at'])
    .execute()
}
