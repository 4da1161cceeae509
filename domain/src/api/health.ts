import { z } from 'zod'
import type { Endpoint } from './endpoint'

export const healthApi = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server can reach its database',
    isPublic: true,
    reply: z.object({
      status: z.literal('ok'),
      /** The address to sign in with, while the server holds sample data. */
      sampleAccount: z.string().optional(),
    }),
  },
} as const satisfies Record<string, Endpoint>
