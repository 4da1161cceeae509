import type { z } from 'zod'

/** One route, declared once: it validates requests, types the app's client and fills OpenAPI. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE'
  /** Under `/api`, with `:name` for each of `params`. */
  path: string
  summary: string
  /** Needs no bearer token. */
  isPublic?: true
  params?: z.ZodType
  query?: z.ZodType
  body?: z.ZodType
  /** The content type of a body that is not JSON. */
  upload?: 'multipart/form-data' | 'text/csv'
  /** The JSON reply. With neither this nor `download`, the reply is a 204. */
  reply?: z.ZodType
  download?: 'text/csv'
}

type RequestPart = 'params' | 'query' | 'body'

/** What a client passes. */
export type EndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>
}

/** What a handler receives, after validation. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>
}

export type EndpointReply<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : E extends { download: string }
    ? string
    : void
