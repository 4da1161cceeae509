import { once } from 'node:events'
import { request } from 'node:http'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { modulesOf } from '../src/decoder/symbology'
import { MAX_PICTURE_BYTES, MAX_PICTURES_IN_FLIGHT } from '../src/services/decoding'
import { drawBarcode, drawModules } from './support/draw-barcode'
import { testApp } from './support/test-app'

const CODE = '5702017416588'
// The EAN-8 96385074.
const EAN_8 = '1010001011010111101111010110111010101001110111001010001001011100101'

function upload(client, bytes, field = 'image') {
  const form = new FormData()
  form.append(field, new Blob([bytes]), 'photo.jpg')
  return client.post('/decode', form)
}

const signedIn = async () => (await testApp()).signIn()
const refusalOf = ({ status, body }) => [status, body.error?.code]
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } })

describe('POST /decode', () => {
  it('gives an EAN-13 as 13 digits and a UPC-A as 12', async () => {
    const user = await signedIn()
    expect((await upload(user, await drawBarcode(CODE))).body).toEqual({
      code: CODE,
      format: 'EAN-13',
    })
    expect((await upload(user, await drawBarcode('036000291452'))).body).toEqual({
      code: '036000291452',
      format: 'UPC-A',
    })
  })

  it('reads turned, mirrored, grey, inverted, transparent and large pictures', async () => {
    const user = await signedIn()
    const photo = await drawBarcode(CODE)
    const variants = [
      sharp(photo).rotate(270).withMetadata({ orientation: 6 }).jpeg(),
      sharp(photo).flop().withMetadata({ orientation: 2 }).jpeg(),
      sharp(photo).toColourspace('b-w').png(),
      sharp(photo).negate().jpeg(),
      sharp(photo).unflatten().webp(),
      sharp(photo).extend({ left: 2752, top: 2304, background: 'grey' }).jpeg(),
    ]
    for (const variant of variants) {
      expect((await upload(user, await variant.toBuffer())).body.code).toBe(CODE)
    }
  })

  it('tells another kind of barcode from none at all', async () => {
    const user = await signedIn()
    expect(refusalOf(await upload(user, await drawModules(EAN_8)))).toEqual([
      422,
      'unsupported_code',
    ])
    const unreadable = [
      await blank(640, 480).jpeg().toBuffer(),
      await blank(1, 1).png().toBuffer(),
      await drawModules(modulesOf(CODE).slice(0, 70)),
    ]
    for (const picture of unreadable) {
      expect(refusalOf(await upload(user, picture))).toEqual([422, 'nothing_read'])
    }
  })

  it('refuses what is not a whole JPEG, PNG or WebP', async () => {
    const user = await signedIn()
    const photo = await drawBarcode(CODE)
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
    for (const file of ['', 'a shopping list', svg, photo.subarray(0, photo.length / 2)]) {
      expect(refusalOf(await upload(user, file))).toEqual([415, 'not_a_picture'])
    }
    expect(refusalOf(await user.post('/decode', { image: 'x' }))).toEqual([415, 'not_a_picture'])
    expect(refusalOf(await upload(user, photo, 'photo'))).toEqual([400, 'invalid_request'])
  })

  it('refuses more than 15 MB or 60 megapixels', async () => {
    const user = await signedIn()
    const huge = await blank(8000, 7600).jpeg({ optimiseCoding: false }).toBuffer()
    for (const file of [Buffer.alloc(MAX_PICTURE_BYTES + 1), huge]) {
      expect(refusalOf(await upload(user, file))).toEqual([413, 'picture_too_large'])
    }
  })

  it('turns away overflow with Retry-After, then recovers', async () => {
    const user = await signedIn()
    const photo = await drawBarcode(CODE)
    const replies = await Promise.all(
      Array.from({ length: 2 * MAX_PICTURES_IN_FLIGHT }, () => upload(user, photo)),
    )
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 503]))
    expect(replies.find(({ status }) => status === 503).headers['retry-after']).toBe('2')
    expect((await upload(user, photo)).status).toBe(200)
  })

  it('counts uploads that are still arriving, and drops those that stall', async () => {
    const { app, signIn } = await testApp()
    const user = await signIn()
    const url = await app.listen({ host: '127.0.0.1', port: 0 })
    const headers = {
      authorization: `Bearer ${user.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      'content-length': 100_000,
    }
    const statuses = Array.from({ length: MAX_PICTURES_IN_FLIGHT + 1 }, async () => {
      const stalled = request(`${url}/api/decode`, { method: 'POST', headers })
      stalled.write(
        '--edge\r\ncontent-disposition: form-data; name="image"; filename="a"\r\n\r\nab',
      )
      const [reply] = await once(stalled, 'response')
      stalled.destroy()
      return reply.statusCode
    })
    expect(await Promise.race(statuses)).toBe(503)
    const dropped = (await Promise.all(statuses)).filter((status) => status === 408)
    expect(dropped).toHaveLength(MAX_PICTURES_IN_FLIGHT)
    expect((await upload(user, await drawBarcode(CODE))).status).toBe(200)
  }, 30_000)

  it('needs a signed-in user', async () => {
    const { anonymous } = await testApp()
    expect((await upload(anonymous, await drawBarcode(CODE))).status).toBe(401)
  })
})
