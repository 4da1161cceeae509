import rateLimit from '@fastify/rate-limit'
import { type Endpoint, MINUTE_MS, type User } from '@set-tracker/domain'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { RequestError, signedOut } from '../core/errors'
import type { Context } from '../services/context'
import { tokenReader } from '../services/sessions'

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
  const userOfToken = tokenReader(context)
  api.decorateRequest('user', null)
  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.endpoint?.isPublic) return
    request.user = await userOfToken(bearerToken(request))
    if (!request.user) throw signedOut()
  })
}

/** Counted in this server's memory, since a database write for each request would slow them all. */
export async function limitEachAccount(api: FastifyInstance, { settings }: Context): Promise<void> {
  await api.register(rateLimit, { global: false })
  const count = api.createRateLimit({
    max: settings.rateLimit,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.user?.id ?? '',
  })
  api.addHook('onRequest', async (request) => {
    if (!request.user) return
    const usage = await count(request)
    if (usage.isAllowed || !usage.isExceeded) return
    throw new RequestError(
      429,
      'rate_limited',
      'Too many requests. Try again in a minute.',
      usage.ttlInSeconds,
    )
  })
}
