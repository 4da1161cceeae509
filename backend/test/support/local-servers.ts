import { once } from 'node:events'
import { createServer } from 'node:net'
import { onTestFinished } from 'vitest'
import { startServer } from './server-process'

/** The built server, with no sample data, until the test ends. */
export async function serveForTest(environment) {
  const server = await startServer({ SAMPLE_DATA: 'off', ...environment })
  onTestFinished(() => server.stop())

  /** Calls the API with a token, and gives the status and the JSON reply. */
  async function call(token, method, path, payload) {
    const reply = await fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(payload && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(payload),
    })
    return { status: reply.status, body: reply.status === 204 ? null : await reply.json() }
  }
  return { ...server, call }
}

/** A TCP server on a free port, which it gives, until the test ends. */
export async function listenLocally(onConnection) {
  const server = createServer(onConnection).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => void server.close())
  return server.address().port
}
