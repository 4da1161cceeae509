import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { Refusal } from './refusal'

export const TOKEN = 'fake-token'

const jsonReply = (status, body) => new Response(JSON.stringify(body), { status })

function matchPath(pattern, path) {
  const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path)
  const params = Object.entries(match?.groups ?? {}).map(([name, value]) => [
    name,
    decodeURIComponent(value),
  ])
  return match && Object.fromEntries(params)
}

function wait(milliseconds, signal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, milliseconds)
    signal?.addEventListener('abort', () => reject(new Error('Aborted')))
  })
}

/**
 * The backend's routes in memory, behind `fetch`. Each file in `routes/` adds its data and
 * handlers. Set `delayMs`, or `failure` to 'network', 401 or any other status.
 */
export function createFakeBackend() {
  const routes = []
  const backend = {
    delayMs: 0,
    failure: null,
    requests: [],
    /** A later handler for an endpoint replaces an earlier one. */
    serve: (endpoint, handle) => routes.unshift({ endpoint, handle }),
    requestsTo: (endpoint) => backend.requests.filter((request) => request.endpoint === endpoint),
  }

  async function answer(address, { method, headers, body }) {
    const [path, search] = address.replace(/^.*?\/api/, '').split('?')
    const route = routes.find(
      ({ endpoint }) => endpoint.method === method && matchPath(endpoint.path, path),
    )
    if (!route) throw new Refusal(404, `The fake has no ${method} ${path}.`)
    const { endpoint, handle } = route
    if (!endpoint.isPublic && headers.authorization !== `Bearer ${TOKEN}`) throw new Refusal(401)

    const request = {
      endpoint,
      params: endpoint.params?.parse(matchPath(endpoint.path, path)),
      query: endpoint.query?.parse(Object.fromEntries(new URLSearchParams(search))),
      body: endpoint.body ? endpoint.body.parse(JSON.parse(body)) : body,
    }
    backend.requests.push(request)
    const reply = await handle(request)
    if (endpoint.reply) return jsonReply(200, endpoint.reply.parse(reply))
    return endpoint.download ? new Response(reply) : new Response(null, { status: 204 })
  }

  backend.fetch = async (address, init) => {
    if (backend.delayMs > 0) await wait(backend.delayMs, init.signal)
    if (backend.failure === 'network') throw new TypeError('Network request failed')
    try {
      if (backend.failure) throw new Refusal(backend.failure)
      return await answer(address, init)
    } catch (error) {
      // The app would show a fault in the fake as "Cannot connect", so name it here.
      if (!(error instanceof Refusal)) console.error(error)
      return jsonReply(error.status ?? 500, { error: { code: error.code, message: error.message } })
    }
  }

  for (const file of readdirSync(join(__dirname, 'routes')))
    require(`./routes/${file}`).default(backend)
  return backend
}
