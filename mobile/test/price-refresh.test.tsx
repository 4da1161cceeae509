import { ownedItemsApi, portfolioApi, setsApi } from '@set-tracker/domain'
import { act, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'
import { fakeQuote, fakeSet } from './fake-backend/sets'
import { backend, openApp } from './support/open-app'

const UPDATING = 'Updating price…'
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))
const countRequests = (...endpoints) => endpoints.map((each) => backend.requestsTo(each).length)

beforeEach(() => {
  const quotes = [fakeQuote('new', 200, { fetchedAt: '2020-01-01T00:00:00.000Z' })]
  backend.sets = [fakeSet({ quotes, refreshPending: true })]
})

test('a pending price is polled for, credited when it lands, and counted in the portfolio', async () => {
  backend.own({ quantity: 2, purchasePrice: 150 })
  await openApp()
  await screen.findByLabelText('Totals')
  act(() => router.push('/sets/10300-1'))
  await screen.findByText(UPDATING)
  const showingPrices = [
    ownedItemsApi.listOwnedItems,
    portfolioApi.getPortfolioHistory,
    setsApi.getPriceHistory,
  ]
  await wait(2000)
  const before = countRequests(...showingPrices)

  const quotes = [fakeQuote('new', 230, { source: 'Brick Market' })]
  Object.assign(backend.sets[0], { quotes, refreshPending: false })
  await wait(2500)
  expect(within(screen.getByLabelText('New price')).getByText('$230.00')).toBeOnTheScreen()
  expect(screen.getByText('Prices from Brick Market')).toBeOnTheScreen()
  expect(screen.queryByText(UPDATING)).toBeNull()
  expect(countRequests(...showingPrices)).toEqual(before.map((count) => count + 1))

  const polls = countRequests(setsApi.getSet)
  await wait(10_000)
  expect(countRequests(setsApi.getSet)).toEqual(polls)
  act(() => router.back())
  expect(within(await screen.findByLabelText('Totals')).getByText('$460.00')).toBeOnTheScreen()
})

test('with the server out of reach, no update is promised', async () => {
  await openApp('/sets/10300-1')
  await screen.findByText(UPDATING)
  backend.failure = 'network'
  await wait(2500)
  expect(screen.queryByText(UPDATING)).toBeNull()
  expect(within(screen.getByLabelText('New price')).getByText('$200.00')).toBeOnTheScreen()
})
