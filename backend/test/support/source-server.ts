import { once } from 'node:events'
import { writeFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { join } from 'node:path'

export function writeSources(dataDir, sources) {
  writeFileSync(join(dataDir, 'sources.json'), JSON.stringify(sources))
}

/**
 * An HTTP server on this machine that keeps its `requests`. Each handler pushed to `faults` answers
 * one request in place of `handle`.
 */
export async function serveSource(handle) {
  const requests = []
  const faults = []
  const server = createServer((request, response) => {
    const url = new URL(request.url, `http://${request.headers.host}`)
    const seen = { url, headers: request.headers, at: Date.now() }
    requests.push(seen)
    const answer = faults.shift() ?? handle
    answer(response, seen)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requests,
    faults,
    close() {
      server.close()
      server.closeAllConnections()
    },
  }
}

export const reply =
  (status, body = '', headers = {}) =>
  (response) =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body))

export const ERROR_PAGE = '<!doctype html><html><body><h1>Service unavailable</h1></body></html>'
