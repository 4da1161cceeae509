import {
  type Endpoint,
  type EndpointReply,
  type EndpointRequest,
  errorReplySchema,
  type User,
} from '@set-tracker/domain'
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify'
import { z } from 'zod'
import type { Context } from '../services/context'

export type Router = (api: FastifyInstance, context: Context) => void | Promise<void>

type Call<E extends Endpoint> = EndpointRequest<E> & {
  user: E extends { isPublic: true } ? null : User
  request: FastifyRequest
  reply: FastifyReply
}

type JsonText = string & { readonly isJsonText: true }

/** The endpoint's reply, as a value or already serialised, or `reply.send(...)` of its bytes. */
type Outcome<E extends Endpoint> = EndpointReply<E> | JsonText | FastifyReply

/** For a handler to return: Fastify sends text that is labelled as JSON as it is. */
export function jsonText(reply: FastifyReply, json: string): JsonText {
  reply.type('application/json; charset=utf-8')
  return json as JsonText
}

function schemaOf({
  summary,
  isPublic,
  params,
  query,
  body,
  reply,
  download,
}: Endpoint): FastifySchema {
  const success = reply ? { 200: reply } : download ? { 200: z.string() } : { 204: z.null() }
  return {
    summary,
    security: isPublic ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...success, default: errorReplySchema },
  }
}

/** Serves an endpoint that `domain/` declares. */
export function route<E extends Endpoint>(
  api: FastifyInstance,
  endpoint: E,
  handle: (call: Call<E>) => Outcome<E> | Promise<Outcome<E>>,
): void {
  api.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: schemaOf(endpoint),
    config: { endpoint },
    handler: async (request, reply) => {
      const { params, query, body, user } = request
      const outcome = await handle({ params, query, body, user, request, reply } as Call<E>)
      return outcome === undefined && !reply.sent ? reply.code(204).send() : outcome
    },
  })
}
