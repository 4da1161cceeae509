import { z } from 'zod'
import { cursorSchema, filtersSchema, pageOf } from './common'
import type { Endpoint } from './endpoint'

export const newsTagSchema = z.enum(
  ['rumour', 'leak', 'official'],
  'The tag must be rumour, leak or official.',
)
export type NewsTag = z.infer<typeof newsTagSchema>

export const newsArticleSchema = z.object({
  id: z.string(),
  source: z.string(),
  title: z.string(),
  summary: z.string(),
  url: z.string(),
  tag: newsTagSchema,
  publishedAt: z.iso.datetime(),
})
export type NewsArticle = z.infer<typeof newsArticleSchema>

export const newsApi = {
  listNews: {
    method: 'GET',
    path: '/news',
    summary: 'A page of articles, newest first',
    query: filtersSchema(z.object({ tag: newsTagSchema, cursor: cursorSchema }).partial()),
    reply: pageOf(newsArticleSchema),
  },
} as const satisfies Record<string, Endpoint>
