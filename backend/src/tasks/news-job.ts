import { refreshNews } from '../services/news'
import type { DailyJob } from './scheduler'

export const newsJob: DailyJob = {
  name: 'news',
  async run(context) {
    for (const outcome of await refreshNews(context)) {
      if ('problem' in outcome)
        context.log.warn(`The news feed "${outcome.name}" was not read: ${outcome.problem}`)
    }
  },
}
