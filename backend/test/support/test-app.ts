import { errorReplySchema } from '@set-tracker/domain'
import { expect, onTestFinished } from 'vitest'
import { readSettings } from '../../src/core/settings'
import { buildApp } from '../../src/routers/app'
import { openContext } from '../../src/services/context'
import { startSession } from '../../src/services/sessions'
import { scratchEnvironment } from './scratch'

/** A context on an empty database. Assign `context.now` to move its clock. */
export async function testContext(environment = {}) {
  const context = await openContext(
    readSettings({ ...(await scratchEnvironment()), ...environment }),
  )
  onTestFinished(() => context.db.destroy())
  return context
}

/** The real app in this process. Every JSON reply is checked against its endpoint's schema. */
export async function testApp(environment = {}) {
  const context = await testContext(environment)
  const app = await buildApp(context)
  const endpoints = new WeakMap()
  app.addHook('onRequest', async (request) => {
    endpoints.set(request.raw, request.routeOptions.config.endpoint)
  })
  onTestFinished(() => app.close())

  function client(token) {
    const send = (method) => async (path, payload, headers) => {
      const authorization = token ? { authorization: `Bearer ${token}` } : {}
      const reply = await app.inject({
        method,
        url: `/api${path}`,
        payload,
        headers: { ...authorization, ...headers },
      })
      const isJson = reply.body !== '' && reply.headers['content-type']?.includes('json')
      const body = isJson ? reply.json() : reply.body
      const schema = reply.statusCode < 400 ? endpoints.get(reply.raw.req)?.reply : errorReplySchema
      if (isJson && schema) expect(body).toEqual(schema.parse(body))
      return { status: reply.statusCode, headers: reply.headers, body }
    }
    return { get: send('GET'), post: send('POST'), put: send('PUT'), delete: send('DELETE') }
  }

  async function signIn(email = 'collector@example.com') {
    const session = await startSession(context, email)
    return { ...session, ...client(session.token) }
  }

  return { app, context, db: context.db, anonymous: client(), client, signIn }
}
