import { newsApi } from '@set-tracker/domain'

export default function newsRoutes(backend) {
  backend.articles = []
  backend.serve(newsApi.listNews, ({ query }) => ({
    items: backend.articles.filter(({ tag }) => !query.tag || tag === query.tag),
    nextCursor: null,
  }))
}
