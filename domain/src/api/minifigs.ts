import { z } from 'zod'
import { cursorSchema, listOf, pageOf, textSchema } from './common'
import type { Endpoint } from './endpoint'
import { setParamsSchema, setSummarySchema } from './sets'

export const minifigSchema = z.object({
  figId: z.string(),
  name: z.string(),
  imageUrl: z.string().nullable(),
  /** In `currency`: the user's where the minifigure has a value in it, else USD. */
  value: z.number().nullable(),
  currency: z.string(),
  source: z.string().nullable(),
})
export type Minifig = z.infer<typeof minifigSchema>

export const setMinifigSchema = minifigSchema.extend({ quantity: z.int() })
export type SetMinifig = z.infer<typeof setMinifigSchema>

export const minifigDetailSchema = minifigSchema.extend({
  sets: z.array(setSummarySchema.extend({ quantity: z.int() })),
})
export type MinifigDetail = z.infer<typeof minifigDetailSchema>

export const minifigsApi = {
  searchMinifigs: {
    method: 'GET',
    path: '/minifigs',
    summary: 'Search minifigures by name or id',
    query: z.object({ q: textSchema(200, 'The search'), cursor: cursorSchema }).partial(),
    reply: pageOf(minifigSchema).extend({ total: z.int() }),
  },
  getMinifig: {
    method: 'GET',
    path: '/minifigs/:figId',
    summary: 'A minifigure and the sets that hold it, newest first',
    params: z.object({ figId: textSchema(64, 'The minifigure id') }),
    reply: minifigDetailSchema,
  },
  listSetMinifigs: {
    method: 'GET',
    path: '/sets/:setNumber/minifigs',
    summary: "A set's minifigures",
    params: setParamsSchema,
    reply: listOf(setMinifigSchema),
  },
} as const satisfies Record<string, Endpoint>
