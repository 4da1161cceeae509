import { randomUUID } from 'node:crypto'
import { MAX_SPREADSHEET_BYTES, spreadsheetApi } from '@set-tracker/domain'
import { getDocumentAsync } from 'expo-document-picker'
import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { shareAsync } from 'expo-sharing'
import { clearImport } from '@/features/spreadsheet/draft'
import { Refusal } from './fake-backend/refusal'
import { backend, openApp } from './support/open-app'

const mockFiles = {}
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function File(...path) {
    const uri = path.join('/')
    const write = (text) => (mockFiles[uri] = text)
    return { uri, create() {}, write, arrayBuffer: async () => mockFiles[uri] }
  },
}))

const ITEM = {
  line: 2,
  setNumber: '10300-1',
  name: 'Time Machine',
  condition: 'sealed',
  quantity: 2,
  purchasePrice: 150,
  currency: 'USD',
  purchaseDate: null,
  notes: '',
}

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }))
const sent = () => backend.requestsTo(spreadsheetApi.importCollection)
const saveButton = () => screen.getByRole('button', { name: /^Save/ })

async function paste(rows = '10300') {
  await openApp('/import')
  fireEvent.changeText(await screen.findByLabelText('Or paste rows'), rows)
  await press('Preview rows')
}

async function save() {
  await waitFor(() => expect(saveButton()).toBeEnabled())
  fireEvent.press(saveButton())
}

beforeEach(() => {
  clearImport()
  backend.readSpreadsheet = () => ({ items: [ITEM] })
})

test('a picked file is previewed, saved, and undone later', async () => {
  mockFiles.picked = new ArrayBuffer(8)
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'picked', name: 'sets.csv', size: 8 }] })
  backend.readSpreadsheet = () => ({
    items: [ITEM],
    skipped: [{ line: 3, reason: 'The line has no set number.' }],
  })
  await openApp()
  await press('Import a spreadsheet')
  await press('Choose a file')
  expect(await screen.findByText('The line has no set number.')).toBeTruthy()
  await press('To add (1)', 'radio')
  expect(screen.getByText('10300-1 · Sealed × 2 · $150.00 each')).toBeTruthy()
  expect(sent()[0].body).toBe(mockFiles.picked)
  expect(backend.ownedItems).toEqual([])

  await save()
  await screen.findByText('1 item added')
  expect(backend.ownedItems).toHaveLength(1)
  await press('Import another')
  await press('Undo sets.csv')
  await press('Remove 1 item')
  await waitFor(() => expect(screen.queryByText('Earlier imports')).toBeNull())
  expect(backend.ownedItems).toEqual([])
})

test('saving waits for an open date order and for a repeated file', async () => {
  const repeatOf = {
    id: randomUUID(),
    name: null,
    importedAt: '2024-03-05T12:00:00Z',
    itemCount: 1,
  }
  backend.readSpreadsheet = ({ dateOrder = null }) => ({
    items: [ITEM],
    dateOrder: { example: '03/07/2025', chosen: dateOrder },
    linesWithoutCondition: 1,
    duplicateLines: 1,
    repeatOf,
  })
  await paste()
  expect(await screen.findByText(/You imported this file on \d March 2024/)).toBeTruthy()
  expect(screen.getByRole('radio', { name: 'Built' })).toBeChecked()
  await press('Month first', 'radio')
  await press('Used', 'radio')
  await waitFor(() => expect(saveButton()).not.toBeBusy())
  expect(saveButton()).toBeDisabled()
  await press('Add them again', 'radio')
  await save()
  await screen.findByText('1 item added')
  expect(sent().at(-1).query).toMatchObject({
    dateOrder: 'month-first',
    condition: 'used',
    duplicates: 'add',
  })
})

test('a save whose reply was lost is retried as the same import', async () => {
  await paste()
  await screen.findByText('Time Machine')
  backend.readSpreadsheet = () => {
    throw new Refusal(503, 'The server is busy.')
  }
  await save()
  await screen.findByText('The server is busy.')
  backend.readSpreadsheet = () => ({ items: [ITEM] })
  await save()
  await screen.findByText('1 item added')
  const [, first, retried] = sent()
  expect(retried.query.id).toBe(first.query.id)
})

test('offline or refused, the pasted rows are kept', async () => {
  backend.failure = 'network'
  await paste('Pear')
  await screen.findByText(/An import needs a connection/)
  backend.failure = null
  backend.readSpreadsheet = () => {
    throw new Refusal(400, 'No column of set numbers was found.')
  }
  await press('Try again')
  await screen.findByText('No column of set numbers was found.')
  await press('Choose other rows')
  expect(screen.getByLabelText('Or paste rows')).toHaveDisplayValue('Pear')
})

test('a file over the limit is refused without being sent', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'a.csv', size: MAX_SPREADSHEET_BYTES + 1 }],
  })
  await openApp('/import')
  await press('Choose a file')
  expect(await screen.findByText(/at most 5 MB/)).toBeTruthy()
  expect(sent()).toEqual([])
})

test('an export is shared as a CSV file that Excel knows for UTF-8', async () => {
  await openApp('/profile')
  await press('Export')
  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  const [uri, { mimeType }] = shareAsync.mock.calls[0]
  expect([mimeType, mockFiles[uri]]).toEqual(['text/csv', '\uFEFFSet number\r\n10300-1\r\n'])
})
