import { DAY_MS, HOUR_MS, MINUTE_MS } from '@set-tracker/domain'
import fc from 'fast-check'
import { describe, expect, test, vi } from 'vitest'
import { resumeApi } from '../src/services/price-budget'
import { fireDueWatches } from '../src/services/watches'
import { priceApiSchema } from '../src/sources/price-api-settings'
import { readPriceReply } from '../src/sources/price-reply'
import { everyRow } from './support/every-row'
import {
  oauthSignature,
  SECRETS,
  servePerConditionPrices,
  servePerSetPrices,
} from './support/price-services'
import { pricedApp, untilTestEnds } from './support/priced-app'
import { ERROR_PAGE, reply, serveSource } from './support/source-server'

const A = '10300-1'

/** A collector who owns set A. */
async function ownerOf(starting, settings = () => ({})) {
  const service = await untilTestEnds(starting)
  const app = await pricedApp(service, settings(service))
  const user = await app.collector()
  await user.own(A)
  const quotes = async () =>
    (await user.open(A)).quotes
      .map(({ condition, price, currency }) => `${condition} ${price} ${currency}`)
      .sort()
  return { ...app, service, user, quotes }
}

describe('one reply a set', () => {
  test('gives both prices in one request, credited and rounded half up', async () => {
    const { service, user, quotes, sendDue } = await ownerOf(
      servePerSetPrices({ [A]: { new: 169.0549, used: 1.005 } }),
    )
    await sendDue()
    expect(await quotes()).toEqual(['new 169.05 USD', 'used 1.01 USD'])
    expect((await user.open(A)).quotes[0].source).toBe('BrickEconomy')
    expect(service.requests).toHaveLength(1)
  })

  test('an absent key is no price, and a reply in another currency stays in it', async () => {
    const { service, quotes, sendDue } = await ownerOf(
      servePerSetPrices({ [A]: { new: 200 } }),
      () => ({ currencies: ['EUR'] }),
    )
    await sendDue()
    await sendDue()
    expect(service.requests.map(({ url }) => url.search)).toEqual(['?currency=EUR'])
    expect(await quotes()).toEqual(['new 200 USD'])
  })

  test('a wild price is held until another agrees with it', async () => {
    const { service, quotes, sendDue, advance } = await ownerOf(servePerSetPrices())
    const values = []
    for (const price of [200, 700, 710]) {
      service.prices[A] = { new: price }
      await sendDue()
      await sendDue()
      values.push(...(await quotes()))
      advance(DAY_MS)
    }
    expect(values).toEqual(['new 200 USD', 'new 200 USD', 'new 710 USD'])
    expect(service.requests).toHaveLength(3)
  })

  test('brings part-out value and stock, and leaves stock that was set by hand', async () => {
    const extra = { partOut: '341.195', offers: [{ stock: 0 }] }
    const { user, sendDue, advance, db, context } = await ownerOf(
      servePerSetPrices({ [A]: { new: 200, extra } }),
      ({ api }) => ({
        reply: { ...api.reply, partOutValue: 'data.partOut', inStock: 'data.offers.0.stock' },
      }),
    )
    const nextDay = async () => {
      advance(DAY_MS)
      await sendDue()
      return user.open(A)
    }
    expect(await nextDay()).toMatchObject({ inStock: false, partOut: { value: 341.2 } })
    await user.watch(A, 'restock')
    extra.offers[0].stock = 3
    expect(await nextDay()).toMatchObject({ inStock: true })
    await fireDueWatches(context)
    expect((await user.get('/watches')).body.items).toMatchObject([{ state: 'fired' }])

    await db.updateTable('sets').set({ in_stock: 0 }).execute()
    expect(await nextDay()).toMatchObject({ inStock: false })
  })
})

describe('one reply a set and condition', () => {
  test("the stand-in's signing matches the OAuth 1.0a specification's own example", () => {
    const url = new URL('http://photos.example.net/photos?file=vacation.jpg&size=original')
    const parameters = {
      oauth_consumer_key: 'dpf43f3p2l4k3l03',
      oauth_token: 'nnch734d00sl2jdk',
      oauth_signature_method: 'HMAC-SHA1',
      oauth_timestamp: '1191242096',
      oauth_nonce: 'kllo9940pd9333jh',
      oauth_version: '1.0',
    }
    expect(oauthSignature(url, parameters, 'kd94hf93k423kf44', 'pfkkdhi9sl3r4s00')).toBe(
      'tR3+Ty81lMeYAr/Fid0kMTYa/WM=',
    )
  })

  test('signs each request, reads sold prices, and takes "0.0000" for none', async () => {
    const { service, quotes, sendDue } = await ownerOf(
      servePerConditionPrices({ [A]: { new: '169.0550' } }),
      ({ api }) => ({ url: `${api.url}&region=north+america&tags[]=a*b&tags[]=%C3%A9` }),
    )
    await sendDue()
    expect(await quotes()).toEqual(['new 169.06 USD'])
    expect(service.requests.map(({ url }) => url.searchParams.get('new_or_used'))).toEqual([
      'N',
      'U',
    ])
  })

  test("asks in the owner's currency, and in the one that was paid", async () => {
    const { user, quotes, sendDue } = await ownerOf(
      servePerConditionPrices({ [A]: { new: '200.0000', used: '125.0000' } }),
    )
    await user.put('/me', { currency: 'EUR' })
    await sendDue()
    expect(await quotes()).toEqual(['new 200 EUR', 'new 200 USD', 'used 125 EUR'])
  })

  test('an error inside a 200 is a failure, and the key that it quotes is hidden', async () => {
    const { sendDue, db } = await ownerOf(servePerConditionPrices({ [A]: { new: '200.0000' } }))
    vi.stubEnv('BRICKLINK_TOKEN_SECRET', 'mistyped')
    await expect(sendDue()).rejects.toThrow(
      'It answered 401. It says: SIGNATURE_INVALID: consumer [secret]',
    )
    expect(JSON.stringify(await everyRow(db))).not.toContain(SECRETS.BRICKLINK_CONSUMER_KEY)
  })

  test('a 404 inside a 200 is a set with no price', async () => {
    const { service, sendDue, quotes } = await ownerOf(servePerConditionPrices())
    await sendDue()
    expect([service.requests.length, await quotes()]).toEqual([2, []])
  })
})

test('a price is rounded from its text, whether it is sent as a number or a string', () => {
  const api = priceApiSchema.parse({
    name: 'Prices',
    url: 'https://prices.test/{setNumber}',
    reply: { newPrice: 'number', usedPrice: 'text' },
    limits: { perMinute: 1, perDay: 1 },
  })
  const lookup = { setNumber: A, condition: 'both', currency: 'USD' }
  const roundsHalfUp = fc.property(fc.integer({ min: 50, max: 1e9 }), (tenThousandths) => {
    const text = String(tenThousandths)
      .padStart(5, '0')
      .replace(/\d{4}$/, '.$&')
    const sent = JSON.parse(`{"number": ${text}, "text": "${text}"}`)
    const cents = Math.floor((tenThousandths + 50) / 100)
    expect(readPriceReply(api, lookup, sent).prices).toMatchObject([
      { minor: cents },
      { minor: cents },
    ])
  })
  fc.assert(roundsHalfUp, { seed: 1, examples: [[10_050], [11_150]] })
})

describe('credentials', () => {
  const query = { type: 'query', name: 'key', env: 'BRICKECONOMY_API_KEY' }
  const priced = reply(200, { data: { current_value_new: 200, currency: 'USD' } })

  test.each([
    ['header', {}],
    ['query', { auth: query }],
  ])('in a %s follow a redirect on the same host, and no further', async (_, settings) => {
    const elsewhere = await untilTestEnds(serveSource(priced))
    const { service, quotes, sendDue } = await ownerOf(servePerSetPrices(), () => settings)
    service.faults.push(reply(302, '', { location: '/moved' }), (response, { url }) =>
      reply(307, '', { location: `${elsewhere.origin}/cached${url.search}` })(response),
    )
    await sendDue()
    const carriesKey = ({ url, headers }) =>
      [...url.searchParams.values(), ...Object.values(headers)].includes(
        SECRETS.BRICKECONOMY_API_KEY,
      )
    expect([...service.requests, ...elsewhere.requests].map(carriesKey)).toEqual([
      true,
      true,
      false,
    ])
    expect(await quotes()).toEqual(['new 200 USD'])
  })

  test('an address may hold the bare number of a first variant, and a header a prefix', async () => {
    const { service, user, sendDue } = await ownerOf(servePerSetPrices(), ({ origin }) => ({
      url: `${origin}/sets/{bareNumber}`,
      auth: { type: 'header', name: 'Authorization', prefix: 'Bearer ', env: 'BRICKLINK_TOKEN' },
    }))
    await user.own('10300-2')
    expect((await user.open('10300-2')).refreshPending).toBe(false)
    service.faults.push(priced)
    await sendDue()
    expect(service.requests).toMatchObject([
      {
        url: { pathname: '/sets/10300' },
        headers: { authorization: `Bearer ${SECRETS.BRICKLINK_TOKEN}` },
      },
    ])
  })
})

describe('faults', () => {
  const figures = (data) => reply(200, { data: { currency: 'USD', ...data } })
  const cutOff = (response) => response.write('{"data":', () => response.destroy())

  test.each([
    ['It took more than 1 s', (response) => response.write('{')],
    ['It answered 503.', reply(503, ERROR_PAGE)],
    ['The reply is not JSON.', reply(200, ERROR_PAGE)],
    ['The reply was cut off.', cutOff],
    ['It answered QuotaExceeded.', reply(200, { error: 'QuotaExceeded' })],
    ['is not a price: 1,234', figures({ current_value_new: '1,234' })],
    ['no currency code', figures({ current_value_new: 1, currency: undefined })],
    ['larger than 5 MB', reply(200, ' '.repeat(6 * 2 ** 20))],
  ])('the last price stays, and the next run brings the new one: %s', async (message, fault) => {
    const { service, quotes, sendDue, advance } = await ownerOf(
      servePerSetPrices({ [A]: { new: 200 } }),
      () => ({ timeoutSeconds: 1 }),
    )
    await sendDue()
    advance(DAY_MS)
    service.prices[A].new = 210
    service.faults.push(fault)
    await expect(sendDue()).rejects.toThrow(message)
    await sendDue()
    expect(await quotes()).toEqual(['new 200 USD'])
    advance(MINUTE_MS)
    await sendDue()
    expect(await quotes()).toEqual(['new 210 USD'])
  })

  test.each([
    ['seconds', () => '3600'],
    ['a date', () => new Date(Date.now() + HOUR_MS).toUTCString()],
  ])('Retry-After in %s is obeyed, also after a restart', async (_, retryAfter) => {
    const { service, sendDue, advance, context, api, quotes } = await ownerOf(
      servePerSetPrices({ [A]: { new: 200 } }),
    )
    service.faults.push(reply(429, {}, { 'retry-after': retryAfter() }))
    await expect(sendDue()).rejects.toThrow('429')
    advance(58 * MINUTE_MS)
    await resumeApi(context, api)
    await sendDue()
    expect(service.requests).toHaveLength(1)
    advance(2 * MINUTE_MS)
    await sendDue()
    expect(await quotes()).toEqual(['new 200 USD'])
  })

  test('a set that fails does not block the next', async () => {
    const { service, user, sendDue, advance } = await ownerOf(servePerSetPrices())
    await user.own('2-1')
    service.faults.push(reply(500))
    await expect(sendDue()).rejects.toThrow('500')
    advance(MINUTE_MS)
    await sendDue()
    expect(service.askedSets()).toEqual([A, '2-1', A])
  })
})
