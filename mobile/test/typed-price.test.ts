import { readPrice, writePrice } from '@/services/typed-price'

test.each([
  ['41,39', 4139],
  ['$1,234.56', 123456],
  ['1.234,56', 123456],
  ['0', 0],
])('"%s" is %i cents', (text, minor) => {
  expect(readPrice(text, 'USD')).toEqual({ money: { minor, currency: 'USD' } })
})

test('a blank is an unknown price', () => {
  expect(readPrice(' ', 'USD')).toEqual({ money: null })
})

test.each([
  ['12abc', 'USD'],
  ['1e3', 'USD'],
  ['-5', 'USD'],
  ['1.2345', 'USD'],
  ['99999999999', 'USD'],
  ['12.5', 'JPY'],
])('"%s" in %s is an error', (text, currency) => {
  expect(readPrice(text, currency)).toEqual({ error: expect.any(String) })
})

test.each(['USD', 'JPY', 'KWD'])('a written price in %s reads back', (currency) => {
  const money = { minor: 1234, currency }
  expect(readPrice(writePrice(money), currency)).toEqual({ money })
})
