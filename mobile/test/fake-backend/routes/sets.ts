import { minifigsApi, normaliseSetNumber, readBarcode, setsApi } from '@set-tracker/domain'
import { Refusal } from '../refusal'
import { fakeSet } from '../sets'

const holds = (text, q = '') => text.toLowerCase().includes(normaliseSetNumber(q))
const distinct = (values) => [...new Set(values)].filter((value) => value !== null)

export default function setRoutes(backend) {
  backend.sets = [fakeSet()]
  /** Lists by set number. `laterReviews` is the page after the set's own `reviews`. */
  backend.priceHistory = {}
  backend.parts = {}
  backend.laterReviews = {}
  backend.minifigs = []

  backend.findSet = (setNumber) => {
    const set = backend.sets.find((each) => each.setNumber === setNumber)
    if (!set) throw new Refusal(404, 'That set is not in the catalogue.', 'not_found')
    return set
  }
  const listFrom =
    (name) =>
    ({ params }) => ({
      items: backend[name][backend.findSet(params.setNumber).setNumber] ?? [],
      nextCursor: null,
    })

  backend.serve(setsApi.getSet, ({ params }) => backend.findSet(params.setNumber))
  backend.serve(setsApi.getPriceHistory, listFrom('priceHistory'))
  backend.serve(setsApi.listSetParts, listFrom('parts'))
  backend.serve(setsApi.listSetReviews, listFrom('laterReviews'))

  backend.serve(setsApi.findSetsByBarcode, ({ params }) => {
    const { ean13 } = readBarcode(params.code)
    if (!ean13) throw new Refusal(400, 'That is not a barcode.', 'invalid_request')
    const items = backend.sets.filter((set) => set.barcodes.includes(ean13))
    if (items.length === 0) throw new Refusal(404, 'No set has that barcode.', 'not_found')
    return { items }
  })

  backend.serve(setsApi.searchSets, ({ query }) => {
    const matches = backend.sets.filter((set) => holds(`${set.setNumber} ${set.name}`, query.q))
    const items = matches.filter((set) =>
      ['theme', 'year', 'status'].every((name) => !query[name] || set[name] === query[name]),
    )
    const hiddenByFilters = query.q ? matches.length - items.length : 0
    return { items, nextCursor: null, total: items.length, hiddenByFilters }
  })
  backend.serve(setsApi.getSetFilters, () => ({
    themes: distinct(backend.sets.map((set) => set.theme)),
    years: distinct(backend.sets.map((set) => set.year)),
  }))

  backend.serve(minifigsApi.searchMinifigs, ({ query }) => {
    const items = backend.minifigs.filter((minifig) => holds(minifig.name, query.q))
    return { items, nextCursor: null, total: items.length }
  })
  backend.serve(minifigsApi.getMinifig, ({ params }) => {
    const minifig = backend.minifigs.find((each) => each.figId === params.figId)
    if (!minifig) throw new Refusal(404, 'That minifigure is not in the catalogue.', 'not_found')
    return minifig
  })
  backend.serve(minifigsApi.listSetMinifigs, ({ params }) => ({
    items: backend.minifigs.flatMap((minifig) =>
      minifig.sets
        .filter((set) => set.setNumber === params.setNumber)
        .map(({ quantity }) => ({ ...minifig, quantity })),
    ),
  }))
}
