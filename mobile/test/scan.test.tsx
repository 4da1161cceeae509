import { DAY_MS, decodeApi, offlineIndexApi, ownedItemsApi } from '@set-tracker/domain'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState, Linking } from 'react-native'
import { useTrayStore } from '@/features/scan/tray-store'
import { refreshOfflineIndex, searchCachedSets } from '@/services/offline-catalogue'
import { useSessionStore } from '@/stores/session'
import { Refusal } from './fake-backend/refusal'
import { fakeSet } from './fake-backend/sets'
import { camera } from './support/fake-camera'
import { backend, openApp } from './support/open-app'

jest.mock('@/features/scan/device/picture-file', () => ({ openPictureFile: async () => 'jpeg' }))

const TIME_MACHINE = '5702017153186'
const UNKNOWN = '4006381333931'
const falcon = fakeSet({
  setNumber: '75192-1',
  name: 'Millennium Falcon',
  barcodes: ['0673419267656'],
})

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }))
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds))

async function capture(code) {
  backend.codeInPicture = code
  await press('Capture')
  await pass(10)
}

async function typeCode(text) {
  await press('Type it')
  fireEvent.changeText(screen.getByLabelText('Barcode or set number'), text)
  await press('Find set')
}

async function openScanMany() {
  backend.sets.push(falcon)
  await openApp('/scan')
  fireEvent.press(await screen.findByRole('radio', { name: 'Scan many' }))
}

beforeEach(() => {
  camera.permission = 'granted'
  useTrayStore.setState(useTrayStore.getInitialState())
})

test('a double tap uploads one shrunk picture, opens the set and stops the camera', async () => {
  const app = await openApp('/scan')
  const shutter = await screen.findByRole('button', { name: 'Capture' })
  fireEvent.press(shutter)
  fireEvent.press(shutter)
  await waitFor(() => expect(app.getPathname()).toBe('/sets/10300-1'))
  expect(backend.requestsTo(decodeApi.decodeBarcode)).toHaveLength(1)
  expect(camera.resizedTo).toEqual({ height: 1280 })
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull()
})

test.each([
  [422, 'nothing_read', 'No barcode found'],
  [422, 'unsupported_code', 'Unsupported code'],
  [415, 'not_a_picture', 'Could not use that picture'],
  [503, 'busy', 'Cannot connect'],
])('the decoder answering %i %s shows "%s"', async (status, code, title) => {
  backend.serve(decodeApi.decodeBarcode, () => {
    throw new Refusal(status, 'Refused.', code)
  })
  await openApp('/scan')
  await press('Capture')
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen()
})

test('a slow server offers typing after 3 s, and is given up on after 10 s', async () => {
  await openApp('/scan')
  backend.delayMs = 20_000
  await capture(TIME_MACHINE)
  await pass(3000)
  expect(screen.getByText(/You can type it instead/)).toBeOnTheScreen()
  await pass(7000)
  expect(screen.getByRole('heading', { name: 'Cannot connect' })).toBeOnTheScreen()
})

test('a late reply opens nothing once the user has started typing', async () => {
  const app = await openApp('/scan')
  backend.delayMs = 2000
  await capture(TIME_MACHINE)
  await press('Type it')
  await pass(6000)
  expect(app.getPathname()).toBe('/scan')
})

test('a slow server does not hold up a set in the index', async () => {
  backend.indexedSets = [falcon]
  const app = await openApp('/scan')
  await waitFor(() => expect(searchCachedSets('#75192')).toHaveLength(1))
  backend.delayMs = 20_000
  await typeCode('673419267656')
  await pass(500)
  expect(app.getPathname()).toBe('/sets/75192-1')
})

test('the index is fetched again only once it is a day old', async () => {
  await openApp('/scan')
  await pass(100)
  await act(refreshOfflineIndex)
  expect(backend.requestsTo(offlineIndexApi.getOfflineIndex)).toHaveLength(1)
  jest.setSystemTime(Date.now() + DAY_MS)
  await act(refreshOfflineIndex)
  expect(backend.requestsTo(offlineIndexApi.getOfflineIndex)).toHaveLength(2)
})

test('a typed set number goes to search', async () => {
  const app = await openApp('/scan')
  await typeCode('10300-1')
  expect(app.getPathname()).toBe('/explore')
  expect(app.getSearchParams()).toMatchObject({ q: '10300-1' })
})

test('the camera starts on return from settings, once it is allowed', async () => {
  camera.permission = 'denied'
  const listen = jest.spyOn(AppState, 'addEventListener').mockClear()
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  await openApp('/scan')
  await press('Open settings')
  expect(openSettings).toHaveBeenCalled()

  camera.permission = 'granted'
  await act(async () =>
    listen.mock.calls.forEach(([event, tell]) => event === 'change' && tell('active')),
  )
  await press('Turn torch on')
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true)
})

test('Scan many counts copies, undoes, and keeps an unknown box until it is named', async () => {
  await openScanMany()
  for (const code of [TIME_MACHINE, UNKNOWN, TIME_MACHINE, TIME_MACHINE]) await capture(code)
  await press('Undo')
  expect(screen.getByText('$400.00')).toBeOnTheScreen()

  await press('Review and add')
  expect(screen.getAllByText('10300-1 × 2')).toHaveLength(2)
  await press('Find set')
  fireEvent.changeText(screen.getByLabelText('Set name or number'), 'Falcon')
  await press(/Millennium Falcon/)
  fireEvent.press(screen.getByRole('radio', { name: 'Built' }))
  await press('Save 3 boxes')
  await screen.findByText('No boxes yet')
  expect(backend.requestsTo(ownedItemsApi.createOwnedItem).map(({ body }) => body)).toMatchObject([
    { setNumber: '10300-1', quantity: 2, condition: 'built', purchasePrice: null },
    { setNumber: '75192-1', quantity: 1, condition: 'built' },
  ])
})

test('in Scan many, a typed set number is searched for without leaving the tray', async () => {
  await openScanMany()
  await typeCode('75192')
  await press(/Millennium Falcon/)
  expect(screen.getByText('1 box')).toBeOnTheScreen()
})

test('a refused save keeps the tray, and the next try sends the same id', async () => {
  backend.serve(ownedItemsApi.createOwnedItem, () => {
    throw new Refusal(409, 'Your collection is full.')
  })
  await openScanMany()
  await capture(TIME_MACHINE)
  await press('Review and add')
  await press('Save 1 box')
  await screen.findByText('Your collection is full.')
  await press('Save 1 box')
  await pass(100)
  const [first, second] = backend.requestsTo(ownedItemsApi.createOwnedItem)
  expect(second.body.id).toBe(first.body.id)
})

test("another account does not see the last one's tray", async () => {
  await openScanMany()
  await capture(TIME_MACHINE)
  expect(screen.getByText('1 box')).toBeOnTheScreen()
  backend.user = { ...backend.user, id: '11111111-3b1a-4c57-9d59-2f0c6a1d4e10' }
  await act(async () => useSessionStore.setState({ user: backend.user }))
  fireEvent.press(await screen.findByRole('radio', { name: 'Scan many' }))
  expect(screen.getByText('No boxes yet')).toBeOnTheScreen()
})
