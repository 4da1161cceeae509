import fc from 'fast-check'
import { expect, test } from 'vitest'
import { checkDigit, printedBarcode, readBarcode } from '../src'

test('a UPC-A equals its EAN-13 with a leading 0', () => {
  expect(readBarcode('673419355681')).toEqual({ kind: 'valid', ean13: '0673419355681' })
  expect(readBarcode('0673419355681')).toEqual({ kind: 'valid', ean13: '0673419355681' })
  expect(printedBarcode('0673419355681')).toEqual({ code: '673419355681', format: 'UPC-A' })
})

test('typed codes may hold spaces and hyphens', () => {
  expect(readBarcode('5 702017-153186')).toEqual({ kind: 'valid', ean13: '5702017153186' })
})

test.each(['20499525', '10300-1', '5.70202E+12', ''])('"%s" is unsupported', (text) => {
  expect(readBarcode(text).kind).toBe('unsupported')
})

test('any one mistyped digit is caught', () => {
  const typo = [fc.stringMatching(/^\d{12}$/), fc.nat(12), fc.integer({ min: 1, max: 9 })]
  fc.assert(
    fc.property(...typo, (body, position, offset) => {
      const digits = [...body, checkDigit(body)]
      expect(readBarcode(digits.join('')).kind).toBe('valid')
      digits[position] = (Number(digits[position]) + offset) % 10
      expect(readBarcode(digits.join('')).kind).toBe('wrong-check-digit')
    }),
    { seed: 10300 },
  )
})
