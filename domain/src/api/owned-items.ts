import { z } from 'zod'
import { currencySchema, listOf, setNumberSchema, textSchema } from './common'
import type { Endpoint } from './endpoint'
import { setSummarySchema } from './sets'

export const MAX_OWNED_ITEMS = 10_000
export const MAX_QUANTITY = 99
export const MAX_NOTES_LENGTH = 500

export const itemConditionSchema = z.enum(
  ['sealed', 'built', 'used'],
  'The condition must be sealed, built or used.',
)
export type ItemCondition = z.infer<typeof itemConditionSchema>

const QUANTITY_MESSAGE = `The quantity must be a whole number from 1 to ${MAX_QUANTITY}.`

/** What a user enters about a purchase. A blank price or date is unknown; 0 is a gift. */
export const ownedItemFieldsSchema = z.object({
  setNumber: setNumberSchema,
  condition: itemConditionSchema,
  quantity: z.int(QUANTITY_MESSAGE).min(1, QUANTITY_MESSAGE).max(MAX_QUANTITY, QUANTITY_MESSAGE),
  purchasePrice: z
    .number('The price must be a number.')
    .min(0, 'The price cannot be negative.')
    .nullable(),
  currency: currencySchema,
  purchaseDate: z.iso.date('The purchase date must be a date, such as 2024-08-15.').nullable(),
  notes: textSchema(MAX_NOTES_LENGTH, 'Notes'),
})
export type OwnedItemFields = z.infer<typeof ownedItemFieldsSchema>

export const ownedItemSchema = ownedItemFieldsSchema.extend({
  id: z.uuid(),
  userId: z.uuid(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  set: setSummarySchema,
})
export type OwnedItem = z.infer<typeof ownedItemSchema>

export const totalSchema = z.object({
  currency: z.string(),
  value: z.number().nullable(),
  cost: z.number().nullable(),
  gain: z.number().nullable(),
  gainPercent: z.number().nullable(),
})
export type Total = z.infer<typeof totalSchema>

/** How long ago the edit was made, so that "last write" needs no trust in a device's clock. */
export const editAgeSchema = z.coerce.number<number>().min(0).optional()

/**
 * A device that names itself and numbers its edits has them applied in that order whatever the
 * network's delays, and gets a 409 for an edit that lost to a later one from elsewhere.
 */
export const editStampSchema = z.object({
  editAgeMs: editAgeSchema,
  deviceId: z.uuid().optional(),
  sequence: z.coerce.number<number>().int().min(0).optional(),
})
export type EditStamp = z.infer<typeof editStampSchema>

const itemParamsSchema = z.object({ id: z.string() })

export const ownedItemsApi = {
  listOwnedItems: {
    method: 'GET',
    path: '/owned-items',
    summary: 'Every owned item, and the totals per currency',
    reply: listOf(ownedItemSchema).extend({
      totals: z.array(totalSchema),
      etag: z.string().describe('Send it as If-None-Match to get a 304 while nothing has changed.'),
    }),
  },
  createOwnedItem: {
    method: 'POST',
    path: '/owned-items',
    summary: 'Add an item; repeating an id adds nothing',
    body: ownedItemFieldsSchema
      .partial({ purchasePrice: true, currency: true, purchaseDate: true, notes: true })
      .extend({ id: z.uuid('The id must be a uuid.').optional(), ...editStampSchema.shape }),
    reply: ownedItemSchema,
  },
  updateOwnedItem: {
    method: 'PUT',
    path: '/owned-items/:id',
    summary: 'Change the fields named, unless a later write stands',
    params: itemParamsSchema,
    body: ownedItemFieldsSchema.partial().extend(editStampSchema.shape),
    reply: ownedItemSchema,
  },
  deleteOwnedItem: {
    method: 'DELETE',
    path: '/owned-items/:id',
    summary: 'Delete an item, unless a later write stands',
    params: itemParamsSchema,
    query: editStampSchema,
  },
} as const satisfies Record<string, Endpoint>
