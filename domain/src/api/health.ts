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
  getTime: {
    method: 'GET',
    path: '/time',
    summary: "The server's clock, by which a device notices that its own was changed",
    reply: z.object({ now: z.iso.datetime() }),
  },
} as const satisfies Record<string, Endpoint>
