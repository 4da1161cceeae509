import { z } from 'zod'
import { cursorSchema, filtersSchema, listOf, pageOf, setNumberSchema, textSchema } from './common'
import type { Endpoint } from './endpoint'

export const setStatusSchema = z.enum(['available', 'retiring_soon', 'retired'])
export type SetStatus = z.infer<typeof setStatusSchema>

export const marketConditionSchema = z.enum(['new', 'used'])
export type MarketCondition = z.infer<typeof marketConditionSchema>

export const quoteSchema = z.object({
  condition: marketConditionSchema,
  price: z.number(),
  partOutValue: z.number().nullable(),
  currency: z.string(),
  fetchedAt: z.iso.datetime(),
  source: z.string(),
})
export type Quote = z.infer<typeof quoteSchema>

/** Enough to show a set in a list and to value it with no connection. */
export const setSummarySchema = z.object({
  setNumber: z.string(),
  name: z.string(),
  theme: z.string().nullable(),
  year: z.int().nullable(),
  pieces: z.int().nullable(),
  imageUrl: z.string().nullable(),
  status: setStatusSchema.nullable(),
  retailPrices: z.array(z.object({ price: z.number(), currency: z.string() })),
  quotes: z.array(quoteSchema),
})
export type SetSummary = z.infer<typeof setSummarySchema>

export const reviewSchema = z.object({
  id: z.string(),
  setNumber: z.string(),
  rating: z.int().nullable(),
  text: z.string(),
  source: z.string().nullable(),
  postedAt: z.iso.datetime().nullable(),
})
export type Review = z.infer<typeof reviewSchema>

export const partOutSchema = z.object({
  value: z.number(),
  currency: z.string(),
  fetchedAt: z.iso.datetime().nullable(),
  source: z.string().nullable(),
  /** The percentage of pieces that have a price, where the value is summed from parts. */
  coveragePercent: z.number().nullable(),
})
export type PartOut = z.infer<typeof partOutSchema>

export const setDetailSchema = setSummarySchema.extend({
  quotes: z.array(quoteSchema.extend({ setNumber: z.string() })),
  minifigCount: z.int().nullable(),
  /** In `currency`: the user's where the set has a retail price in it, else USD. */
  retailPrice: z.number().nullable(),
  currency: z.string(),
  barcodes: z.array(z.string()),
  inStock: z.boolean().nullable(),
  exitDate: z.iso.date().nullable(),
  updatedAt: z.iso.datetime(),
  partOut: partOutSchema.nullable(),
  reviews: z.array(reviewSchema),
  reviewsNextCursor: z.string().nullable(),
  reviewAverage: z.number().nullable(),
  reviewCount: z.int(),
})
export type SetDetail = z.infer<typeof setDetailSchema>

export const openedSetSchema = setDetailSchema.extend({
  /** Opening the set asked for a newer price, which should land within a minute or so. */
  refreshPending: z.boolean(),
})
export type OpenedSetDetail = z.infer<typeof openedSetSchema>

export const pricePointSchema = z.object({
  date: z.iso.date(),
  condition: marketConditionSchema,
  price: z.number(),
  currency: z.string(),
  source: z.string(),
})
export type PricePoint = z.infer<typeof pricePointSchema>

/** A line of a parts list, for one copy of the set. `partId` and `color` together are its key. */
export const setPartSchema = z.object({
  partId: z.string(),
  color: z.string(),
  name: z.string(),
  imageUrl: z.string().nullable(),
  quantity: z.int(),
})
export type SetPart = z.infer<typeof setPartSchema>

export const setParamsSchema = z.object({ setNumber: setNumberSchema })

const setSearchSchema = z
  .object({
    q: textSchema(200, 'The search'),
    theme: textSchema(200, 'The theme'),
    year: z.coerce.number<number>('The year must be a number.').int().min(0).max(9999),
    status: z.enum(
      setStatusSchema.options,
      'The status must be available, retiring_soon or retired.',
    ),
    cursor: cursorSchema,
  })
  .partial()
export type SetSearch = z.infer<typeof setSearchSchema>

export const setsApi = {
  searchSets: {
    method: 'GET',
    path: '/sets',
    summary: 'Search sets by name or number',
    query: filtersSchema(setSearchSchema),
    reply: pageOf(setSummarySchema).extend({ total: z.int(), hiddenByFilters: z.int() }),
  },
  getSetFilters: {
    method: 'GET',
    path: '/catalogue/filters',
    summary: 'The themes and years that sets can be filtered by',
    reply: z.object({ themes: z.array(z.string()), years: z.array(z.int()) }),
  },
  findSetsByBarcode: {
    method: 'GET',
    path: '/sets/by-barcode/:code',
    summary: 'The sets that carry an EAN-13 or UPC-A',
    params: z.object({ code: z.string() }),
    reply: listOf(openedSetSchema),
  },
  getSet: {
    method: 'GET',
    path: '/sets/:setNumber',
    summary: 'A set with its newest quotes and first reviews',
    params: setParamsSchema,
    reply: openedSetSchema,
  },
  listSetReviews: {
    method: 'GET',
    path: '/sets/:setNumber/reviews',
    summary: "A page of a set's reviews, newest first",
    params: setParamsSchema,
    query: z.object({ cursor: cursorSchema.optional() }),
    reply: pageOf(reviewSchema),
  },
  getPriceHistory: {
    method: 'GET',
    path: '/sets/:setNumber/history',
    summary: "A set's accepted prices, oldest first",
    params: setParamsSchema,
    reply: listOf(pricePointSchema),
  },
  listSetParts: {
    method: 'GET',
    path: '/sets/:setNumber/parts',
    summary: "A set's parts with those of its minifigures, and no spares; empty when unknown",
    params: setParamsSchema,
    reply: listOf(setPartSchema),
  },
} as const satisfies Record<string, Endpoint>
