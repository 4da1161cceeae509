import { z } from 'zod'
import { textSchema } from './common'
import type { Endpoint } from './endpoint'
import { editAgeSchema, editStampSchema } from './owned-items'

export const foundPartSchema = z.object({
  partId: textSchema(200, 'The part'),
  color: textSchema(200, 'The colour'),
  foundQty: z.int('The count must be a whole number.'),
})
export type FoundPart = z.infer<typeof foundPartSchema>

/** Counts made at different times travel together, so each may have an age of its own. */
const partCountsSchema = editStampSchema.extend({
  parts: z.array(foundPartSchema.extend({ editAgeMs: editAgeSchema })),
})
export type PartCounts = z.infer<typeof partCountsSchema>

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
    body: partCountsSchema,
    reply: progressSchema,
  },
} as const satisfies Record<string, Endpoint>
