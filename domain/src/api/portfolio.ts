import { z } from 'zod'
import { listOf } from './common'
import type { Endpoint } from './endpoint'

export const historyRangeSchema = z.enum(['30d', '1y', 'all'], 'The range is 30d, 1y or all.')
export type HistoryRange = z.infer<typeof historyRangeSchema>

export const snapshotSchema = z.object({
  date: z.iso.date(),
  currency: z.string(),
  totalValue: z.number().nullable(),
  totalCost: z.number().nullable(),
  /** The part of the change since the previous point that came from prices. */
  priceChange: z.number(),
  isSample: z.boolean(),
})
export type Snapshot = z.infer<typeof snapshotSchema>

export const portfolioApi = {
  getPortfolioHistory: {
    method: 'GET',
    path: '/portfolio/history',
    summary: "Daily totals, oldest first; today's point is live",
    query: z.object({ range: historyRangeSchema.default('30d') }),
    reply: listOf(snapshotSchema),
  },
} as const satisfies Record<string, Endpoint>
