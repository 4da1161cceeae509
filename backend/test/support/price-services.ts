import { createHmac } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { reply, serveSource } from './source-server'

// Stand-ins for the two shapes of price service. They are reached with the settings that the
// documentation gives, and differ from those only in their host and their limit per minute.

export const SECRETS = {
  BRICKECONOMY_API_KEY: 'header/key+5c1e',
  BRICKLINK_CONSUMER_KEY: 'consumer-key-7f74',
  BRICKLINK_CONSUMER_SECRET: 'consumer&secret-0b85',
  BRICKLINK_TOKEN: 'token-4a14',
  BRICKLINK_TOKEN_SECRET: 'token secret-4edd',
}

export function documentedExamples() {
  const page = readFileSync(new URL('../../../docs/data-sources.md', import.meta.url), 'utf8')
  return [...page.matchAll(/```json\n(.*?)```/gs)].map(([, text]) => JSON.parse(text))
}

/** `prices` is by set number, and may be changed later. Other sets are unknown to the service. */
async function servePrices(name, prices, answer) {
  const server = await serveSource((response, request) => answer(request)(response))
  const documented = documentedExamples()
    .flatMap(({ priceApis = [] }) => priceApis)
    .find((api) => api.name === name)
  const api = {
    ...documented,
    url: documented.url.replace(/^https:\/\/[^/]+/, server.origin),
    limits: { ...documented.limits, perMinute: 100_000 },
  }
  const askedSets = () => server.requests.map(({ url }) => /[^/]+-\d+/.exec(url.pathname)[0])
  return { ...server, api, prices, askedSets }
}

/** One reply a set: a key in a header, numbers, no key for no price, and always US dollars. */
export function servePerSetPrices(prices = {}) {
  return servePrices('BrickEconomy', prices, ({ url, headers }) => {
    if (headers['x-apikey'] !== SECRETS.BRICKECONOMY_API_KEY) {
      return reply(401, { error: `Invalid key ${headers['x-apikey']}` })
    }
    const set = prices[/^\/api\/v1\/set\/([^/]+)$/.exec(url.pathname)?.[1]]
    if (!set) return reply(400, { error: 'Unknown set' })
    const figures = { current_value_new: set.new, current_value_used: set.used }
    return reply(200, { data: { ...set.extra, ...figures, currency: 'USD' } })
  })
}

const percentEncode = (text) =>
  [...Buffer.from(text)]
    .map((byte) => {
      const character = String.fromCharCode(byte)
      return /[\w.~-]/.test(character)
        ? character
        : `%${byte.toString(16).toUpperCase().padStart(2, '0')}`
    })
    .join('')

/** The HMAC-SHA1 signature of RFC 5849, written without the library that the server signs with. */
export function oauthSignature(url, protocolParameters, consumerSecret, tokenSecret) {
  const parameters = [...url.searchParams, ...Object.entries(protocolParameters)]
    .map((pair) => pair.map(percentEncode).join('\0'))
    .sort()
    .map((pair) => pair.replace('\0', '='))
  const base = ['GET', url.origin + url.pathname, parameters.join('&')].map(percentEncode)
  const key = [consumerSecret, tokenSecret].map(percentEncode)
  return createHmac('sha1', key.join('&')).update(base.join('&')).digest('base64')
}

/** One reply a set and condition: OAuth 1.0a, decimal text, "0.0000", and errors inside a 200. */
export function servePerConditionPrices(prices = {}) {
  const nonces = new Set()
  const failure = (code, description) => reply(200, { meta: { code, description }, data: {} })
  return servePrices('BrickLink', prices, ({ url, headers }) => {
    const pairs = [...(headers.authorization ?? '').matchAll(/(\w+)="([^"]*)"/g)]
    const { oauth_signature, ...signed } = Object.fromEntries(
      pairs.map(([, name, value]) => [name, decodeURIComponent(value)]),
    )
    const { BRICKLINK_CONSUMER_SECRET, BRICKLINK_TOKEN_SECRET } = SECRETS
    const isAuthentic =
      signed.oauth_consumer_key === SECRETS.BRICKLINK_CONSUMER_KEY &&
      signed.oauth_token === SECRETS.BRICKLINK_TOKEN &&
      signed.oauth_signature_method === 'HMAC-SHA1' &&
      Math.abs(signed.oauth_timestamp - Date.now() / 1000) < 300 &&
      !nonces.has(signed.oauth_nonce) &&
      oauth_signature ===
        oauthSignature(url, signed, BRICKLINK_CONSUMER_SECRET, BRICKLINK_TOKEN_SECRET)
    nonces.add(signed.oauth_nonce)
    if (!isAuthentic)
      return failure(401, `SIGNATURE_INVALID: consumer ${signed.oauth_consumer_key}`)

    const set = prices[/^\/api\/store\/v1\/items\/SET\/([^/]+)\/price$/.exec(url.pathname)?.[1]]
    if (!set) return failure(404, 'RESOURCE_NOT_FOUND')
    const query = Object.fromEntries(url.searchParams)
    const soldPrice = set[{ N: 'new', U: 'used' }[query.new_or_used]] ?? '0.0000'
    const avg_price = query.guide_type === 'sold' ? soldPrice : '9999.0000'
    const data = { avg_price, currency_code: query.currency_code }
    return reply(200, { meta: { code: 200, message: 'OK', description: 'OK' }, data })
  })
}
