export interface NewsArticleRow {
  id: string
  source: string
  title: string
  summary: string
  url: string
  tag: 'rumour' | 'leak' | 'official'
  published_at: string
}

export interface NewsTables {
  news_articles: NewsArticleRow
}
