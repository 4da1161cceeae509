import AsyncStorage from '@react-native-async-storage/async-storage'
import { accountApi, healthApi, ownedItemsApi } from '@set-tracker/domain'
import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { randomUUID } from 'node:crypto'
import { usePortfolioChoices } from '@/features/portfolio/hooks/usePortfolioChoices'
import { addUnknownBox, useTrayStore } from '@/features/scan/tray-store'
import { deleteItem } from '@/services/collection'
import { useSessionStore } from '@/stores/session'
import { TOKEN } from './fake-backend'
import { backend, openApp } from './support/open-app'

async function press(name) {
  const button = await screen.findByRole('button', { name })
  await act(async () => fireEvent.press(button))
}
async function type(label, text) {
  const input = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(input, text))
}
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds))
const stored = () => JSON.stringify(AsyncStorage.__INTERNAL_MOCK_STORAGE__)
const signInForm = () => screen.findByLabelText('E-mail address')

test('a bad address and a wrong code show inline, and the right code opens Portfolio', async () => {
  await openApp('/', { signedIn: false })
  await type('E-mail address', 'collector')
  await press('Send code')
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/)

  await type('E-mail address', ' Collector@example.com')
  await press('Send code')
  expect(await screen.findByText('We sent a code to collector@example.com.')).toBeOnTheScreen()
  await type('Sign-in code', '000000')
  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/)
  await type('Sign-in code', '123 456')
  expect(await screen.findByRole('heading', { name: 'Portfolio' })).toBeOnTheScreen()
})

test('a failed send keeps the address', async () => {
  backend.failure = 'network'
  await openApp('/', { signedIn: false })
  await type('E-mail address', 'collector@example.com')
  await press('Send code')
  expect(await screen.findByRole('alert')).toHaveTextContent(/Cannot connect/)
  expect(await signInForm()).toHaveDisplayValue('collector@example.com')
})

test('a server with sample data offers its account, and says where the code is', async () => {
  backend.serve(healthApi.getHealth, () => ({ status: 'ok', sampleAccount: 'demo@example.com' }))
  backend.serve(accountApi.requestCode, () => ({ delivery: 'console' }))
  await openApp('/', { signedIn: false })
  await press('Try the sample collection')
  expect(await screen.findByText(/demo@example.com is on the server's console/)).toBeOnTheScreen()
})

test('Profile saves the currency, and puts back a switch that was not saved', async () => {
  await openApp('/profile')
  expect(await screen.findByText(/does not sponsor/)).toBeOnTheScreen()
  fireEvent.press(screen.getByRole('combobox', { name: 'Currency' }))
  fireEvent.press(await screen.findByRole('option', { name: /EUR/ }))
  await waitFor(() => expect(backend.user.currency).toBe('EUR'))

  backend.failure = 'network'
  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false)
  expect(await screen.findByText(/Not saved/)).toBeOnTheScreen()
  // Android's switch and iOS's name their state differently.
  const { on, value } = screen.getByLabelText('Notifications').props
  expect(on ?? value).toBe(true)
})

test('signing out warns of unsent edits, then clears the device', async () => {
  await openApp('/profile')
  backend.failure = 'network'
  await act(() => deleteItem('0b9f3c52-6f0e-4d0b-8a55-3f6a1c2d7e90'))
  await press('Sign out')
  expect(await screen.findByText(/1 change has not reached the server/)).toBeOnTheScreen()
  await press('Sign out anyway')
  expect(await signInForm()).toHaveDisplayValue('')
  await waitFor(() => expect(stored()).not.toMatch(/collector@|0b9f3c52/))
})

test('a sign-out made offline reaches the server when it is back', async () => {
  await openApp('/profile')
  backend.failure = 'network'
  await press('Sign out')
  await signInForm()
  await cleanupAsync()
  expect(stored()).toContain(TOKEN)
  await openApp('/', { signedIn: false })
  await pass(6000)

  backend.failure = null
  await pass(12_000)
  expect(backend.requestsTo(accountApi.signOut)).toHaveLength(1)
  expect(stored()).not.toContain(TOKEN)
})

test.each([
  ['signs out', () => press('Sign out')],
  ['is refused', () => act(async () => useSessionStore.setState({ token: null }))],
])('when an account %s, the next finds none of its scans or choices', async (_, leave) => {
  await openApp('/profile')
  await act(async () => {
    addUnknownBox('5702017416588')
    usePortfolioChoices.setState({ groupBy: 'year' })
  })
  await leave()

  backend.user = { ...backend.user, id: randomUUID(), email: 'next@example.com' }
  await type('E-mail address', 'next@example.com')
  await press('Send code')
  await type('Sign-in code', backend.signInCode)
  await screen.findByRole('heading', { name: 'Portfolio' })
  await pass(1000)
  expect(useTrayStore.getState().tray.boxes).toEqual([])
  expect(usePortfolioChoices.getState().groupBy).toBe('theme')
  expect(stored()).not.toMatch(/collector@|5702017416588/)
})

test('a currency changed on another device arrives without opening Profile', async () => {
  await openApp('/')
  await pass(1000)
  const reads = () => backend.requestsTo(ownedItemsApi.listOwnedItems).length
  const readsBefore = reads()
  backend.user = { ...backend.user, currency: 'EUR' }
  await pass(60_000)
  expect(useSessionStore.getState().user.currency).toBe('EUR')
  expect(reads()).toBeGreaterThan(readsBefore)
})

test('deletion asks first, and a failure leaves the user signed in', async () => {
  await openApp('/profile')
  await press('Delete account')
  backend.failure = 503
  await press('Delete everything')
  expect(await screen.findByText('The server refused.')).toBeOnTheScreen()
  expect(backend.requestsTo(accountApi.deleteMe)).toHaveLength(0)

  backend.failure = null
  await press('Delete everything')
  await signInForm()
  expect(backend.requestsTo(accountApi.deleteMe)).toHaveLength(1)
})

test('a refused token returns to sign-in with the address filled in', async () => {
  backend.failure = 401
  await openApp('/profile')
  expect(await signInForm()).toHaveDisplayValue('collector@example.com')
})
