import http, { type IncomingMessage } from 'node:http'
import https from 'node:https'
import { DAY_MS } from '@set-tracker/domain'
import { reasonOf } from '../core/errors'
import { authorise, withoutCredentials, withoutSecrets } from './credentials'
import { oneLine, SourceError } from './source-error'
import type { Auth } from './source-fields'

const REDIRECTS = new Set([301, 302, 303, 307, 308])
const MAX_REDIRECTS = 5
const MEGABYTE = 2 ** 20

export type SourceResponse = IncomingMessage & { statusCode: number }

interface RequestOptions {
  auth?: Auth
  /** Covers the whole exchange, to the last byte. */
  timeoutSeconds: number
  headers?: Record<string, string>
}

// Not `fetch`, which takes a chunked reply that was cut off for a whole one when the connection
// was to close anyway, and carries a key in a custom header to any host that it is redirected to.
function get(
  url: URL,
  headers: Record<string, string>,
  signal: AbortSignal,
): Promise<SourceResponse> {
  const client = url.protocol === 'https:' ? https : http
  return new Promise((resolve, reject) => {
    client
      .get(url, { headers, signal }, (response) => resolve(response as SourceResponse))
      .on('error', reject)
  })
}

async function follow(
  address: URL,
  { auth, headers }: RequestOptions,
  signal: AbortSignal,
): Promise<SourceResponse> {
  const common = { 'user-agent': 'set-tracker', 'accept-encoding': 'identity', ...headers }
  let url = address
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    const hop = (url.origin === address.origin ? authorise : withoutCredentials)(url, auth)
    const response = await get(hop.url, { ...common, ...hop.headers }, signal)
    const { location } = response.headers
    if (!REDIRECTS.has(response.statusCode) || location === undefined) return response
    response.destroy()
    url = new URL(location, url)
  }
  throw new SourceError(`It redirected more than ${MAX_REDIRECTS} times.`)
}

function explain(error: unknown): SourceError {
  if (error instanceof SourceError) return error
  const isCut = (error as NodeJS.ErrnoException).code === 'ECONNRESET'
  return new SourceError(
    isCut ? 'The reply was cut off.' : `The request failed: ${reasonOf(error)}.`,
  )
}

/** GETs an address and reads the reply. Whatever goes wrong is a `SourceError`. */
export async function request<Result>(
  address: string,
  options: RequestOptions,
  read: (response: SourceResponse) => Promise<Result>,
): Promise<Result> {
  const { auth, timeoutSeconds } = options
  const timeout = AbortSignal.timeout(Math.ceil(timeoutSeconds * 1000))
  try {
    const response = await follow(new URL(address), options, timeout)
    const result = await read(response).finally(() => response.destroy())
    // A reply of no stated length just ends when the time-out closes its connection.
    timeout.throwIfAborted()
    return result
  } catch (error) {
    if (timeout.aborted) throw new SourceError(`It took more than ${timeoutSeconds} s to answer.`)
    const { message, status, retryAfterMs } = explain(error)
    throw new SourceError(oneLine(withoutSecrets(message, auth)), status, retryAfterMs)
  }
}

/** Retry-After is seconds or a date. */
export function retryAfterMs({ headers }: SourceResponse): number {
  const text = headers['retry-after'] ?? ''
  const delay = /^[\d.]+$/.test(text) ? Number(text) * 1000 : Date.parse(text) - Date.now()
  return delay > 0 ? Math.min(delay, DAY_MS) : 0
}

export function requireSuccess(response: SourceResponse): void {
  const { statusCode } = response
  if (statusCode !== 200) {
    throw new SourceError(`It answered ${statusCode}.`, statusCode, retryAfterMs(response))
  }
}

export async function* limitedBody(
  response: SourceResponse,
  maxMegabytes: number,
): AsyncGenerator<Buffer> {
  const requireRoomFor = (bytes: number): void => {
    if (bytes > maxMegabytes * MEGABYTE) {
      throw new SourceError(`The reply is larger than ${maxMegabytes} MB.`)
    }
  }
  requireRoomFor(Number(response.headers['content-length']))
  let size = 0
  for await (const chunk of response as AsyncIterable<Buffer>) {
    size += chunk.length
    requireRoomFor(size)
    yield chunk
  }
}
