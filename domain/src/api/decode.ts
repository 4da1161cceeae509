import { z } from 'zod'
import type { Endpoint } from './endpoint'

export const decodeApi = {
  decodeBarcode: {
    method: 'POST',
    path: '/decode',
    summary: 'Read an EAN-13 or UPC-A from the picture in the multipart field `image`',
    upload: 'multipart/form-data',
    reply: z.object({ code: z.string(), format: z.enum(['EAN-13', 'UPC-A']) }),
  },
} as const satisfies Record<string, Endpoint>
