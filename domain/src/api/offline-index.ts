import { z } from 'zod'
import { listOf } from './common'
import type { Endpoint } from './endpoint'
import { setSummarySchema } from './sets'

export const indexedSetSchema = setSummarySchema.extend({ barcodes: z.array(z.string()) })
export type IndexedSet = z.infer<typeof indexedSetSchema>

export const offlineIndexApi = {
  getOfflineIndex: {
    method: 'GET',
    path: '/catalogue/offline-index',
    summary: 'The sets to keep on a device: on sale, from the last three years, owned or watched',
    reply: listOf(indexedSetSchema),
  },
} as const satisfies Record<string, Endpoint>
