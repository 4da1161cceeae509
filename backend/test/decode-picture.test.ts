import { checkDigit } from '@set-tracker/domain'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { bestCodes } from '../src/decoder/best-codes'
import { decodePicture } from '../src/decoder/decode-picture'
import { provenCode } from '../src/decoder/weigh-readings'
import { drawBarcode } from './support/draw-barcode'

function photos(seed, numRuns, [leastBlur, mostBlur]) {
  const hundredths = (min, max) => fc.integer({ min, max }).map((value) => value / 100)
  const photo = fc.record({
    digits: fc.array(fc.nat(9), { minLength: 12, maxLength: 12 }).map((digits) => digits.join('')),
    moduleWidth: hundredths(250, 600),
    degrees: fc.nat(359),
    blur: hundredths(leastBlur, mostBlur),
    shade: hundredths(0, 70),
  })
  return fc.sample(photo, { seed, numRuns, unbiased: true })
}

async function decode(code, conditions) {
  return decodePicture({ bytes: await drawBarcode(code, conditions), longestSide: 1280 }, Infinity)
}

describe('decodePicture', () => {
  it.each(photos(1, 12, [15, 70]))(
    'reads $digits turned $degrees° with blur $blur',
    async (photo) => {
      const ean13 = photo.digits + checkDigit(photo.digits)
      expect(await decode(ean13, photo)).toEqual({ kind: 'read', ean13 })
    },
  )

  it.each(photos(2, 8, [90, 160]))(
    'gives no wrong code for $digits with blur $blur',
    async (photo) => {
      const ean13 = photo.digits + checkDigit(photo.digits)
      expect([{ kind: 'read', ean13 }, { kind: 'nothing' }]).toContainEqual(
        await decode(ean13, photo),
      )
    },
  )

  it.each(photos(3, 6, [15, 70]))(
    'does not mend a wrong check digit after $digits',
    async (photo) => {
      const misprint = photo.digits + ((checkDigit(photo.digits) + 3) % 10)
      expect((await decode(misprint, photo)).kind).not.toBe('read')
    },
  )
})

describe('bestCodes', () => {
  it('gives two different valid codes, cheapest first, whichever way the scanline runs', () => {
    const cost = fc.double({ min: 0, max: 1, noNaN: true })
    const patternCosts = fc.array(cost, { minLength: 20, maxLength: 20 })
    const table = fc.array(patternCosts, { minLength: 12, maxLength: 12 })
    fc.assert(
      fc.property(table, (costs) => {
        const [best, second] = bestCodes(costs)
        expect(best.choices).not.toEqual(second.choices)
        for (const { ean13 } of [best, second])
          expect(checkDigit(ean13.slice(0, 12))).toBe(Number(ean13[12]))
        expect(best.cost).toBeLessThanOrEqual(second.cost)
        const reversed = costs.toReversed().map((row) => [...row.slice(10), ...row.slice(0, 10)])
        expect(bestCodes(reversed)[1].cost).toBeCloseTo(second.cost)
      }),
      { seed: 4, numRuns: 50 },
    )
  })
})

describe('provenCode', () => {
  const faint = {
    ean13: '5702017416588',
    margin: 7,
    strain: 0,
    blur: 0.5,
    misfit: 0.09,
    worstMisfit: 0.1,
  }
  const rival = { ...faint, ean13: '5702017416595' }

  it('accepts a narrow margin only when it is confirmed', () => {
    expect(provenCode([faint])).toBeNull()
    expect(provenCode([faint, faint])).toBe(faint.ean13)
    expect(provenCode([faint], faint.ean13)).toBe(faint.ean13)
  })

  it('accepts nothing while a rival has support', () => {
    expect(provenCode([faint, faint, rival])).toBeNull()
  })

  it('distrusts a loose fit under heavy blur, however often it repeats', () => {
    const blurred = { ...faint, blur: 1.3 }
    expect(provenCode([blurred, blurred, blurred])).toBeNull()
  })

  it('never takes the second opinion alone', () => {
    expect(provenCode([faint], rival.ean13)).toBeNull()
  })
})
