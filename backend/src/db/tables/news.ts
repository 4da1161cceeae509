import type { NewsTag } from '@set-tracker/domain'

export interface NewsArticleRow {
  id: string
  source: string
  title: string
  summary: string
  url: string
  tag: NewsTag
  published_at: string
}

export interface NewsTables {
  news_articles: NewsArticleRow
}
