import {
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
  errorReplySchema,
} from '@set-tracker/domain'
import { ApiError } from './api-error'

const TIMEOUT_MS = 10_000
const NOT_MODIFIED = 304

export interface CallOptions {
  /** The body of an endpoint that takes an upload. */
  upload?: RequestInit['body']
  timeoutMs?: number
  /** An earlier reply, which comes back as it is when the server says that nothing has changed. */
  known?: { etag?: string }
}

export type CallApi = <E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: CallOptions,
) => Promise<EndpointReply<E>>

interface RequestParts {
  params?: Record<string, string>
  query?: Record<string, string | number | boolean | undefined>
  body?: unknown
}

function addressOf({ path }: Endpoint, { params = {}, query = {} }: RequestParts): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined)
  const search = new URLSearchParams(
    given.map(([name, value]): [string, string] => [name, String(value)]),
  ).toString()
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  )
  return search ? `${filled}?${search}` : filled
}

function unreachable(): ApiError {
  return new ApiError(null, 'unreachable', 'Cannot connect. Check your connection and try again.')
}

async function readReply(endpoint: Endpoint, response: Response): Promise<unknown> {
  if (response.ok) {
    if (endpoint.reply) return response.json()
    if (endpoint.download) return response.text()
    // A store's sign-in portal answers 200 to anything; our empty replies are 204.
    if (response.status === 204) return undefined
    throw unreachable()
  }
  const { error } = errorReplySchema.parse(await response.json())
  throw new ApiError(response.status, error.code, error.message)
}

/** A typed client for the endpoints in `domain/`. It knows nothing of React or the device. */
export function createApiClient(baseUrl: string, currentToken: () => string | null): CallApi {
  return async (endpoint, input, { upload, timeoutMs = TIMEOUT_MS, known } = {}) => {
    const parts = input as RequestParts
    const token = currentToken()
    const headers: Record<string, string> = {}
    if (token) headers.authorization = `Bearer ${token}`
    if (known?.etag) headers['if-none-match'] = known.etag
    if (endpoint.body) headers['content-type'] = 'application/json'
    if (endpoint.upload === 'text/csv') headers['content-type'] = endpoint.upload

    const timeout = new AbortController()
    const timer = setTimeout(() => timeout.abort(), timeoutMs)
    try {
      const response = await fetch(baseUrl + addressOf(endpoint, parts), {
        method: endpoint.method,
        headers,
        body: upload ?? JSON.stringify(parts.body),
        signal: timeout.signal,
      })
      const isUnchanged = known && response.status === NOT_MODIFIED
      const reply = isUnchanged ? known : await readReply(endpoint, response)
      return reply as EndpointReply<typeof endpoint>
    } catch (error) {
      // A reply that is not ours came from a proxy or a portal, so the server was not reached.
      throw error instanceof ApiError ? error : unreachable()
    } finally {
      clearTimeout(timer)
    }
  }
}
