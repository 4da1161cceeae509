import { DAY_MS, SAMPLE_SOURCE } from '@set-tracker/domain'
import type { Database } from '../db/database'

const STORIES = [
  [
    'official',
    'A lighthouse joins the spring range',
    'The tower has a turning lamp and a keeper’s cottage.',
  ],
  [
    'rumour',
    'A new modular corner shop may be coming',
    'Fans expect about 3,000 pieces and a January release.',
  ],
  [
    'leak',
    'Box art for a summer train set appears early',
    'A shop listing showed a goods train with three wagons.',
  ],
  [
    'rumour',
    'Talk of a classic space base returning',
    'The anniversary would suit it, but nothing is confirmed.',
  ],
  [
    'official',
    'Twelve large sets retire at the end of the year',
    'Stock is expected to run low from the autumn.',
  ],
] as const

export async function writeSampleNews(db: Database, now: Date): Promise<void> {
  const articles = STORIES.map(([tag, title, summary], index) => ({
    id: `sample-${index}`,
    source: SAMPLE_SOURCE,
    tag,
    title,
    summary,
    url: `https://example.com/sample-news/${index}`,
    published_at: new Date(now.getTime() - index * DAY_MS).toISOString(),
  }))
  await db.insertInto('news_articles').values(articles).execute()
}
