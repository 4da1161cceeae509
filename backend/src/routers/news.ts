import { newsApi } from '@set-tracker/domain'
import { listNews } from '../services/news'
import { route, type Router } from './route'

export const newsRouter: Router = (api, context) => {
  route(api, newsApi.listNews, ({ query }) => listNews(context, query))
}
