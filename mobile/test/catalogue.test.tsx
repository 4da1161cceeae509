import { setsApi } from '@set-tracker/domain'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'
import { fakeQuote, fakeSet } from './fake-backend/sets'
import { backend, openApp } from './support/open-app'

const NAME = 'Back to the Future Time Machine'
const press = async (text) => fireEvent.press(await screen.findByText(text))
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen()
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds))
const card = (label) => within(screen.getByLabelText(`${label} price`))
const review = (id, text) => ({
  id,
  text,
  setNumber: '10300-1',
  rating: 5,
  source: null,
  postedAt: null,
})

describe('Set Detail', () => {
  test('marks stale, estimated and unknown figures', async () => {
    backend.sets = [
      fakeSet({ quotes: [fakeQuote('new', 200, { fetchedAt: '2020-01-01T00:00:00.000Z' })] }),
    ]
    await openApp('/sets/10300-1')
    await see('1,872 pieces · 2 minifigures')
    expect(card('New').getByText('Stale')).toBeOnTheScreen()
    expect(card('Used').getByText('$199.99')).toBeOnTheScreen()
    expect(card('Used').getByText('Estimated')).toBeOnTheScreen()
    expect(card('Part-out').getByText('Not available')).toBeOnTheScreen()
    await see('No reviews yet')
  })

  test('judges a shelf price, and carries it to the Add form', async () => {
    const app = await openApp('/sets/10300-1')
    fireEvent.changeText(await screen.findByLabelText('Shelf price'), '12abc')
    await see(/Enter a price/)
    fireEvent.changeText(screen.getByLabelText('Shelf price'), '160')
    await see('$40.00 (20.0%) below online')
    await press('Add to collection')
    await act(async () => {})
    expect(app.getPathname()).toBe('/items/new')
    expect(app.getSearchParams()).toEqual({ setNumber: '10300-1', price: '160', currency: 'USD' })
  })

  test('folds long reviews and loads more', async () => {
    const reviews = [review('a', `${'A fine build. '.repeat(30)}The end.`)]
    backend.sets = [fakeSet({ reviews, reviewsNextCursor: '5', reviewCount: 2, reviewAverage: 5 })]
    backend.laterReviews['10300-1'] = [review('b', 'An older view')]
    await openApp('/sets/10300-1')
    await see('Read more')
    expect(screen.queryByText(/The end/)).toBeNull()
    await press('Read more')
    await see(/The end/)
    await press('More reviews')
    await see('An older view')
    expect(backend.requestsTo(setsApi.listSetReviews)).toMatchObject([{ query: { cursor: '5' } }])
    expect(screen.queryByText('More reviews')).toBeNull()
  })

  test('says what the user owns, and opens it', async () => {
    const { id } = backend.own({ quantity: 2, purchasePrice: 150 })
    const app = await openApp('/sets/10300-1')
    await press('You own 2, paid $150.00 each')
    await act(async () => {})
    expect(app.getPathname()).toBe(`/items/${id}`)
  })

  test('offers a choice between several purchases', async () => {
    backend.own({ quantity: 2, purchasePrice: 150 })
    const { id } = backend.own({ condition: 'used', quantity: 1, purchasePrice: 90 })
    const app = await openApp('/sets/10300-1')
    await press('You own 3, from 2 purchases')
    await see('Sealed × 2, paid $150.00 each')
    await press('Used × 1, paid $90.00')
    await act(async () => {})
    expect(app.getPathname()).toBe(`/items/${id}`)
  })

  test('explains a set that is not in the catalogue', async () => {
    await openApp('/sets/1-1')
    await see('That set is not in the catalogue.')
    expect(screen.queryByText('Add to collection')).toBeNull()
  })

  test('opens the parts list', async () => {
    backend.parts['10300-1'] = [
      { partId: '3001', color: 'Red', name: 'Brick 2 x 4', imageUrl: null, quantity: 4 },
    ]
    await openApp('/sets/10300-1')
    await press('Parts list')
    await see('Red · 3001')
    await see('× 4')
  })
})

describe('Explore', () => {
  const type = (text) => fireEvent.changeText(screen.getByLabelText(/^Search by name/), text)

  test('with no connection, finds and opens a set that was seen before', async () => {
    await openApp('/explore')
    await see(NAME)
    backend.failure = 'network'
    type('10300')
    await see('1 set saved on this device')
    await press(NAME)
    await see('Reviews, watches and parts need a connection.')
    expect(card('New').getByText('$200.00')).toBeOnTheScreen()
  })

  test('a slow server does not hold up the sets on the device', async () => {
    await openApp('/explore')
    await see(NAME)
    backend.delayMs = 8000
    type('time machine')
    await pass(300)
    await pass(1500)
    expect(screen.getByText('1 set saved on this device')).toBeOnTheScreen()
    await pass(7000)
    expect(screen.getByText('1 set')).toBeOnTheScreen()
  })

  test('a search from Scan replaces the last one, every time', async () => {
    await openApp('/explore?q=10300&from=scan')
    await see(NAME)
    type('castle')
    await see('No sets found')
    await act(async () => router.navigate('/explore?q=10300&from=scan'))
    await see(NAME)
  })

  test('a minifigure lists the sets that hold it', async () => {
    const sets = [{ ...fakeSet(), quantity: 2 }]
    backend.minifigs = [
      {
        figId: 'fig-1',
        name: 'Doc Brown',
        imageUrl: null,
        value: null,
        currency: 'USD',
        source: null,
        sets,
      },
    ]
    await openApp('/explore')
    await press('Minifigures')
    await press('Doc Brown')
    await see('Not available')
    await see('× 2')
    await press(NAME)
    await press('Minifigures')
    await see('fig-1 · 2 in the set')
  })
})
