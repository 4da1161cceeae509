import { addDays, ownedItemsApi, portfolioApi, SAMPLE_SOURCE, utcDate } from '@set-tracker/domain'
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { usePortfolioChoices } from '@/features/portfolio/hooks/usePortfolioChoices'
import { Refusal } from './fake-backend/refusal'
import { fakeQuote, fakeSet } from './fake-backend/sets'
import { backend, openApp } from './support/open-app'

beforeEach(() => usePortfolioChoices.setState(usePortfolioChoices.getInitialState()))

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }))
const type = async (label, text) => {
  const input = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(input, text))
}
const totals = async () => within(await screen.findByLabelText('Totals'))
const ownTimeMachines = (fields) => backend.own({ quantity: 2, purchasePrice: 150, ...fields })

function ownTruck(set = {}) {
  const truck = { setNumber: '60393-1', name: 'Fire Truck', theme: 'City', year: 2023 }
  backend.sets.push(fakeSet({ ...truck, quotes: [fakeQuote('new', 10)], ...set }))
  return backend.own({ setNumber: '60393-1', purchasePrice: 80 })
}

describe('Portfolio', () => {
  test('loads, then offers an empty collection a scan and a search', async () => {
    backend.delayMs = 500
    await openApp()
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
    expect(await screen.findByText('No sets yet')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen()
  })

  test('a failure is not shown as an empty collection, and can be retried', async () => {
    ownTimeMachines()
    backend.failure = 'network'
    await openApp()
    await screen.findByText('Cannot connect')
    expect(screen.queryByText('No sets yet')).toBeNull()
    backend.failure = null
    await act(async () => fireEvent.press(screen.getByText('Try again')))
    expect((await totals()).getByText('+$100.00 +33.3%')).toBeOnTheScreen()
  })

  test('a 401 returns to sign-in', async () => {
    backend.failure = 401
    const app = await openApp()
    await waitFor(() => expect(app.getPathname()).toBe('/sign-in'))
  })

  test('says what the gain covers, and a count filters the list', async () => {
    ownTimeMachines()
    ownTruck({ quotes: [], retailPrices: [] })
    await openApp()
    expect((await totals()).getByText('Gain covers 1 of 2 items')).toBeOnTheScreen()
    await press('1 unpriced', 'checkbox')
    expect(screen.getByText('No price')).toBeOnTheScreen()
    expect(screen.queryByText('Icons · 1')).toBeNull()
    expect((await totals()).getByText('$400.00')).toBeOnTheScreen()
  })

  test('keeps a total for each currency', async () => {
    ownTimeMachines({ currency: 'EUR' })
    await openApp()
    const card = await totals()
    for (const text of ['Total value in USD', '$400.00', '€300.00', /no market price in EUR/])
      expect(card.getByText(text)).toBeOnTheScreen()
  })

  test('a stale price still counts, and the card dates the prices when most are stale', async () => {
    ownTruck({ quotes: [fakeQuote('new', 10, { fetchedAt: '2024-06-01T00:00:00.000Z' })] })
    await openApp()
    const card = await totals()
    for (const text of ['$10.00', '1 stale', 'Most prices are from 1 June 2024 or before.'])
      expect(card.getByText(text)).toBeOnTheScreen()
    await press(/^60393-1.*stale/)
    expect(await screen.findByText('Stale')).toBeOnTheScreen()
  })

  test('a made-up price is labelled in the totals and in its own row', async () => {
    ownTimeMachines()
    ownTruck({ quotes: [fakeQuote('new', 10, { source: SAMPLE_SOURCE })] })
    await openApp()
    expect((await totals()).getByText(SAMPLE_SOURCE)).toBeOnTheScreen()
    expect(screen.getAllByRole('button', { name: /sample/ })).toHaveLength(1)
    expect(screen.getByRole('button', { name: /^60393-1.*sample/ })).toBeOnTheScreen()
  })

  test('an unsent item is waiting, and says so when the server refuses it later', async () => {
    await openApp('/items/new?setNumber=10300-1')
    await screen.findByLabelText('Price each')
    backend.failure = 'network'
    await press('Save')
    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen()
    backend.serve(ownedItemsApi.createOwnedItem, () => {
      throw new Refusal(400, 'Your collection is full.')
    })
    backend.failure = null
    await act(() => jest.advanceTimersByTimeAsync(10_000))
    await press('Not saved')
    expect(await screen.findByText(/not saved. Your collection is full/)).toBeOnTheScreen()
  })

  test('a collection with no prices paid asks for them', async () => {
    ownTimeMachines({ purchasePrice: null })
    await openApp()
    expect((await totals()).getByText(/^Add the prices you paid/)).toBeOnTheScreen()
  })

  test('regroups, searches and shows each theme’s share', async () => {
    ownTimeMachines()
    ownTruck()
    await openApp()
    await press('Year', 'radio')
    expect(screen.getByText('2022 · 1')).toBeOnTheScreen()
    await type('Search your sets', 'truck city')
    expect(screen.getByText('Showing 1 of 2 items')).toBeOnTheScreen()
    await press('Performers and themes')
    expect(screen.getByText('97.6%')).toBeOnTheScreen()
  })

  test('the chart has a spoken summary, and splits the change', async () => {
    ownTimeMachines()
    const day = { currency: 'USD', totalCost: 150, isSample: false }
    const today = utcDate(new Date())
    backend.snapshots = [
      { ...day, date: addDays(today, -3), totalValue: 190, priceChange: 0 },
      { ...day, date: today, totalValue: 400, priceChange: 10 },
    ]
    await openApp()
    expect(
      await screen.findByLabelText(/^Value went from \$190.00 on .* to \$400.00/),
    ).toBeOnTheScreen()
    expect(screen.getByText('+$10.00 from prices, +$200.00 from sets added')).toBeOnTheScreen()
    backend.snapshots = []
    await press('1 year', 'radio')
    await screen.findByText('Chart starts tomorrow')
    expect(backend.requestsTo(portfolioApi.getPortfolioHistory).at(-1).query).toEqual({
      range: '1y',
    })
  })
})

describe('an owned item', () => {
  test('the form totals while typing, and saves a price with a decimal comma', async () => {
    await openApp('/items/new?setNumber=10300-1')
    await type('Quantity', '3')
    await type('Price each', '19,99')
    expect(screen.getByText('$59.97')).toBeOnTheScreen()
    await press('Save')
    await totals()
    expect(backend.ownedItems).toMatchObject([
      { quantity: 3, purchasePrice: 19.99, currency: 'USD' },
    ])
  })

  test('errors show beside their fields, and nothing is sent', async () => {
    await openApp('/items/new?setNumber=10300-1')
    await type('Quantity', '100')
    await type('Price each', '-5')
    await press('Save')
    expect(await screen.findByText(/whole number from 1 to 99/)).toBeOnTheScreen()
    expect(screen.getByText(/a price of 0 or more/)).toBeOnTheScreen()
    expect(backend.ownedItems).toEqual([])
  })

  test('a refusal shows the server’s message and keeps what was typed', async () => {
    backend.serve(ownedItemsApi.createOwnedItem, () => {
      throw new Refusal(400, 'Your collection is full.')
    })
    await openApp('/items/new?setNumber=10300-1&price=160&currency=USD')
    await press('Save')
    expect(await screen.findByText('Your collection is full.')).toBeOnTheScreen()
    expect(screen.getByLabelText('Price each')).toHaveDisplayValue('160.00')
  })

  test('shows its sum, and asks before an edit is dropped', async () => {
    await openApp(`/items/${ownTimeMachines().id}`)
    expect(await screen.findByText(/^2 × \$200.00, new price of /)).toBeOnTheScreen()
    expect(screen.queryByText('Check inventory')).toBeNull()
    await press('Edit')
    await type('Notes', 'Dented corner')
    await press('Back')
    await press('Discard')
    await screen.findByText('Current value')
    expect(backend.ownedItems[0].notes).toBe('')
  })

  test('a used one offers the inventory check, and deleting asks first', async () => {
    await openApp(`/items/${ownTimeMachines({ condition: 'used' }).id}`)
    await screen.findByRole('button', { name: 'Check inventory' })
    await press('Delete item')
    expect(backend.ownedItems).toHaveLength(1)
    await press('Delete')
    expect(await screen.findByText('No sets yet')).toBeOnTheScreen()
    expect(backend.ownedItems).toEqual([])
  })
})
