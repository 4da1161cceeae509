import { z } from 'zod'
import { textSchema } from './common'
import type { Endpoint } from './endpoint'

export const foundPartSchema = z.object({
  partId: textSchema(200, 'The part'),
  color: textSchema(200, 'The colour'),
  foundQty: z.int('The count must be a whole number.'),
})
export type FoundPart = z.infer<typeof foundPartSchema>

const progressSchema = z.object({ parts: z.array(foundPartSchema) })
const params = z.object({ ownedItemId: z.string() })

export const inventoryApi = {
  getInventoryProgress: {
    method: 'GET',
    path: '/inventory/:ownedItemId',
    summary: 'The parts counted so far for an owned item',
    params,
    reply: progressSchema,
  },
  saveInventoryProgress: {
    method: 'PUT',
    path: '/inventory/:ownedItemId',
    summary: 'Set the counts of the parts named, each kept between 0 and the quantity expected',
    params,
    body: progressSchema,
    reply: progressSchema,
  },
} as const satisfies Record<string, Endpoint>
