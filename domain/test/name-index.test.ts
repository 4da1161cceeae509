import fc from 'fast-check'
import { expect, test } from 'vitest'
import { NameIndex } from '../src'

function indexOf(entries) {
  const index = new NameIndex()
  for (const entry of entries) index.put(entry)
  return index
}

const idsFound = (index, text, offset = 0, limit = 100) =>
  index.search(text, { offset, limit }).entries.map(({ id }) => id)

const catalogue = indexOf([
  { id: '75192-1', name: 'Millennium Falcon', theme: 'Star Wars', year: 2017, pieces: 7541 },
  { id: '7965-1', name: 'Millennium Falcon', theme: 'Star Wars', year: 2011, pieces: 1254 },
  { id: '75355-1', name: 'X-Wing Starfighter', theme: 'Star Wars', year: 2023, pieces: 1953 },
  { id: 'XWING-1', name: 'Mini X-wing', theme: 'Star Wars', year: 2019, pieces: 60 },
  { id: '9516-1', name: 'Jabba’s Palace', theme: 'Star Wars', year: 2012, pieces: 717 },
  { id: '71043-1', name: 'Hogwarts™ Castle', theme: 'Harry Potter', year: 2018, pieces: 6020 },
  { id: '10274-1', name: 'ECTO-1', theme: 'Icons', year: 2020, pieces: 2352 },
  { id: '42115-1', name: 'Lamborghini Sián', theme: 'Technic', year: 2020, pieces: 3696 },
  { id: '71039-10', name: 'Beast' },
  { id: '71039-2', name: 'Moon Knight' },
  { id: 'SWMP-1', name: 'Mosaic' },
])

test.each([
  ['71039', ['71039-2', '71039-10']],
  ['# 7965', ['7965-1']],
  ['lego set 7965', ['7965-1']],
  ['swmp', ['SWMP-1']],
  ['star wars x wing', ['75355-1', 'XWING-1']],
  ['starwars palace', ['9516-1']],
  ["jabba's palace", ['9516-1']],
  ['hogwrats', ['71043-1']],
  ['lamborgini sian', ['42115-1']],
  ['ecto-1', ['10274-1']],
  ['ecto1', ['10274-1']],
  ['falcon 2011', ['7965-1']],
  ['ucs millennium falcon', ['75192-1', '7965-1']],
  ['10274 ghostbusters', ['10274-1']],
  ['purple falcon', []],
  ['75193', []],
  ['?!', []],
])('"%s" finds %j', (text, expected) => {
  expect(idsFound(catalogue, text)).toEqual(expected)
})

const anyEntry = fc.record({
  id: fc.integer({ min: 100, max: 130 }).map((number) => `${number}-1`),
  name: fc.constantFrom('Castle', 'Castle Gate', 'Cattle', 'Fire Station'),
  theme: fc.constantFrom('Castle', 'City', null),
  pieces: fc.constantFrom(10, 500, null),
})
const anySearch = fc.constantFrom('', 'c', 'castle', 'castel', 'city fire', '11')

test('pages of any size add up to the whole ranking', () => {
  const pageSize = fc.integer({ min: 1, max: 7 })
  const property = fc.property(
    fc.array(anyEntry, { size: 'medium' }),
    anySearch,
    pageSize,
    (entries, text, size) => {
      const index = indexOf(entries)
      const pages = Array.from({ length: 32 }, (_, page) =>
        idsFound(index, text, page * size, size),
      )
      expect(pages.flat()).toEqual(idsFound(index, text))
    },
  )
  fc.assert(property, { seed: 1 })
})

test('an index that followed changes answers as one built from what is left', () => {
  const changes = fc.array(fc.tuple(anyEntry, fc.boolean()), { size: 'medium' })
  const property = fc.property(changes, anySearch, (history, text) => {
    const index = new NameIndex()
    const left = new Map()
    for (const [entry, isRemoval] of history) {
      if (isRemoval) index.remove(entry.id)
      else index.put(entry)
      left.set(entry.id, isRemoval ? null : entry)
    }
    const fresh = indexOf([...left.values()].filter(Boolean).reverse())
    expect(idsFound(index, text)).toEqual(idsFound(fresh, text))
  })
  fc.assert(property, { seed: 1 })
})
