import { z } from 'zod'
import { listOf, setNumberSchema, textSchema } from './common'
import type { Endpoint } from './endpoint'
import { setDetailSchema, setSummarySchema } from './sets'

export const watchTypeSchema = z.enum(['retiring', 'restock'], 'Watch for retiring or restock.')
export type WatchType = z.infer<typeof watchTypeSchema>

export const watchSchema = z.object({
  id: z.string(),
  userId: z.string(),
  setNumber: z.string(),
  type: watchTypeSchema,
  state: z.enum(['active', 'fired']),
  createdAt: z.iso.datetime(),
  firedAt: z.iso.datetime().nullable(),
  set: setDetailSchema.pick({ name: true, imageUrl: true, status: true, inStock: true }),
})
export type Watch = z.infer<typeof watchSchema>

export const alertEventSchema = z.object({
  id: z.string(),
  userId: z.string(),
  watchId: z.string(),
  setNumber: z.string().nullable(),
  message: z.string(),
  sentAt: z.iso.datetime(),
  isRead: z.boolean(),
})
export type AlertEvent = z.infer<typeof alertEventSchema>

const watchParamsSchema = z.object({ id: textSchema(64, 'The watch id') })

export const watchesApi = {
  listWatches: {
    method: 'GET',
    path: '/watches',
    summary: "The user's watches, newest first",
    reply: listOf(watchSchema),
  },
  createWatch: {
    method: 'POST',
    path: '/watches',
    summary: 'Watch a set; a repeat gives the same watch',
    body: z.object({ setNumber: setNumberSchema, type: watchTypeSchema }),
    reply: watchSchema,
  },
  rearmWatch: {
    method: 'POST',
    path: '/watches/:id/rearm',
    summary: 'Make a fired watch wait for the next change',
    params: watchParamsSchema,
    reply: watchSchema,
  },
  deleteWatch: {
    method: 'DELETE',
    path: '/watches/:id',
    summary: 'Delete a watch; its alerts stay',
    params: watchParamsSchema,
  },
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    summary: 'The latest 200 alerts, newest first',
    reply: listOf(alertEventSchema),
  },
  collectAlerts: {
    method: 'POST',
    path: '/alerts/collect',
    summary: 'The alerts not yet delivered to the app, oldest first; each is given once',
    reply: listOf(alertEventSchema),
  },
  markAlertsRead: {
    method: 'POST',
    path: '/alerts/read',
    summary: 'Mark as read the alerts sent up to an instant',
    body: z.object({ upTo: z.iso.datetime() }),
  },
  listRetiringSets: {
    method: 'GET',
    path: '/catalogue/retiring-soon',
    summary: 'A few sets that are retiring soon, the most owned and watched first',
    reply: listOf(setSummarySchema),
  },
} as const satisfies Record<string, Endpoint>
