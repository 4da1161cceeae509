import compress from '@fastify/compress'
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'
import type { Context } from '../services/context'
import { routers } from '.'
import { limitEachAccount, requireSignIn } from './authentication'
import { replyWithError } from './error-replies'
import { describeApi } from './openapi'
import { addSecurityHeaders } from './security-headers'
import { serveWebApp } from './web-app'

/** Many clients label every request as JSON, a DELETE with no body too. */
function allowEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  )
}

/** The API under `/api`, and the web build everywhere else. */
export async function buildApp(context: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.log
  const app: FastifyInstance = Fastify({
    loggerInstance,
    trustProxy: context.settings.trustProxy,
    // The search index is built before the server listens, however large the catalogue is.
    pluginTimeout: 0,
    frameworkErrors: replyWithError,
  })
  app.setValidatorCompiler(validatorCompiler)
  // Replies are typed by their schemas, and the tests check them, so they are not parsed again.
  app.setSerializerCompiler(() => JSON.stringify)
  allowEmptyJson(app)
  app.setErrorHandler(replyWithError)
  addSecurityHeaders(app)

  await app.register(
    async (api) => {
      await api.register(compress, {
        encodings: ['gzip'],
        threshold: 4096,
        globalDecompression: false,
      })
      requireSignIn(api, context)
      await limitEachAccount(api, context)
      await describeApi(api)
      for (const router of routers) await api.register(async (scope) => router(scope, context))
    },
    { prefix: '/api' },
  )
  await app.register(serveWebApp)
  return app
}
