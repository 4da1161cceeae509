import { text } from 'node:stream/consumers'
import { bareSetNumber } from '@set-tracker/domain'
import type { Lookup } from '../repositories/price-lookups'
import { PLACEHOLDER, type PriceApi } from './price-api-settings'
import { errorCodeIn, explanationIn, type PriceReading, readPriceReply } from './price-reply'
import { limitedBody, type SourceResponse, request, retryAfterMs } from './request'
import { SourceError } from './source-error'

const MAX_MEGABYTES = 5
/** Services answer either for a set that they do not list. */
const UNKNOWN_SET_STATUSES = [400, 404]

export interface PriceAnswer extends PriceReading {
  /** How the service turned the set down, if it did. */
  refusal?: string
}

function addressOf(api: PriceApi, { setNumber, condition, currency }: Lookup): string {
  const values: Record<string, string> = {
    setNumber,
    bareNumber: bareSetNumber(setNumber),
    condition: condition === 'both' ? '' : api.conditions[condition],
    currency,
  }
  return api.url.replace(PLACEHOLDER, (_, name: string) => encodeURIComponent(values[name] ?? ''))
}

/** Null for anything but a JSON object or list. */
async function jsonBody(response: SourceResponse): Promise<object | null> {
  const body = await text(limitedBody(response, MAX_MEGABYTES))
  try {
    const reply: unknown = JSON.parse(body)
    return typeof reply === 'object' ? reply : null
  } catch {
    return null
  }
}

async function readResponse(
  api: PriceApi,
  lookup: Lookup,
  response: SourceResponse,
): Promise<PriceReading> {
  const reply = await jsonBody(response)
  const isOk = response.statusCode < 300
  if (isOk && !reply) throw new SourceError('The reply is not JSON.')
  const code = isOk ? errorCodeIn(api, reply) : String(response.statusCode)
  if (code === null) return readPriceReply(api, lookup, reply)
  throw new SourceError(
    `It answered ${code}.${explanationIn(api, reply)}`,
    /^[45]\d\d$/.test(code) ? Number(code) : null,
    retryAfterMs(response),
  )
}

/** Sends one request. The caller has paid for it from the budget. */
export async function askPriceApi(api: PriceApi, lookup: Lookup): Promise<PriceAnswer> {
  const options = { ...api, headers: { accept: 'application/json' } }
  try {
    return await request(addressOf(api, lookup), options, (response) =>
      readResponse(api, lookup, response),
    )
  } catch (error) {
    const { status, message } = error as SourceError
    if (!UNKNOWN_SET_STATUSES.includes(status ?? 0)) throw error
    return { prices: [], partOut: null, inStock: null, refusal: message }
  }
}
