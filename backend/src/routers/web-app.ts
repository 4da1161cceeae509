import { existsSync } from 'node:fs'
import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { notFound } from '../core/errors'
import { webBuildFolder } from '../package-files'

const API = /^\/api(\/|\?|$)/
// The export names these files by their content, so they never change.
const FINGERPRINTED = /^\/(_expo|assets)\//

/** Serves the app's web build, with its page for every address that the app routes itself. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const isBuilt = existsSync(webBuildFolder)
  if (isBuilt) await app.register(fastifyStatic, { root: webBuildFolder, preCompressed: true })

  app.addHook('onSend', (request, reply, payload, done) => {
    if (reply.statusCode === 200 && FINGERPRINTED.test(request.url)) {
      reply.header('cache-control', 'public, max-age=31536000, immutable')
    }
    done(null, payload)
  })
  app.setNotFoundHandler((request, reply) => {
    const isRead = request.method === 'GET' || request.method === 'HEAD'
    const isScreen = isRead && !API.test(request.url) && !FINGERPRINTED.test(request.url)
    if (isBuilt && isScreen) return reply.sendFile('index.html')
    throw notFound('There is nothing at this address.')
  })
}
