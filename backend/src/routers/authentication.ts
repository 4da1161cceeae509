import type { Endpoint, User } from '@set-tracker/domain'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { RequestError } from '../core/errors'
import type { Context } from '../services/context'
import { userOfToken } from '../services/sessions'

declare module 'fastify' {
  interface FastifyRequest {
    user: User | null
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint
  }
}

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
}

/** Every route needs a token unless its endpoint says that it is public. */
export function requireSignIn(api: FastifyInstance, context: Context): void {
  api.decorateRequest('user', null)
  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.endpoint?.isPublic) return
    request.user = await userOfToken(context, bearerToken(request))
    if (!request.user) throw new RequestError(401, 'unauthorized', 'Please sign in again.')
  })
}
