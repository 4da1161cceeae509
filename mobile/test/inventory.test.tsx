import { inventoryApi } from '@set-tracker/domain'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { backend, openApp } from './support/open-app'

const BRICK = { partId: '3001', color: 'Red', name: 'Brick', imageUrl: null, quantity: 4 }

test('taps made offline show at once, and are sent as one request', async () => {
  backend.parts['10300-1'] = [BRICK]
  const { id } = backend.own({ condition: 'used' })
  await openApp(`/items/${id}/inventory`)
  await screen.findByText('0% complete')
  backend.failure = 'network'
  for (let tap = 0; tap < 3; tap++) fireEvent.press(screen.getByLabelText('One more Red Brick'))
  expect(screen.getByText('75% complete')).toBeTruthy()
  await screen.findByText('1 change to send')

  backend.failure = null
  await act(() => jest.advanceTimersByTimeAsync(6000))
  expect(backend.requestsTo(inventoryApi.saveInventoryProgress)).toHaveLength(1)
  expect(backend.foundParts[id]).toMatchObject([{ partId: '3001', color: 'Red', foundQty: 3 }])
  expect(screen.getByText('75% complete')).toBeTruthy()
})

test('a count that lost to a later one from elsewhere is put right, and the user is told', async () => {
  backend.parts['10300-1'] = [BRICK]
  backend.serve(inventoryApi.saveInventoryProgress, () => ({ parts: [{ ...BRICK, foundQty: 4 }] }))
  await openApp(`/items/${backend.own({ condition: 'used' }).id}/inventory`)
  fireEvent.press(await screen.findByLabelText('One more Red Brick'))
  expect(await screen.findByText('100% complete')).toBeTruthy()
  expect(await screen.findByText('Some parts were counted elsewhere')).toBeTruthy()
})

test('a search narrows the list, a tap on the number fills the line, and all can be reset', async () => {
  const plate = { ...BRICK, partId: '3020', name: 'Plate 2 x 4', quantity: 12 }
  backend.parts['10300-1'] = [BRICK, plate]
  await openApp(`/items/${backend.own({ condition: 'used' }).id}/inventory`)
  fireEvent.changeText(await screen.findByLabelText('Find a part'), '2x4 red')
  expect(screen.queryByText('Brick')).toBeNull()
  fireEvent.press(screen.getByText('0/12'))
  await screen.findByText('75% complete')

  for (const [action, result] of [
    ['Mark all found', '100% complete'],
    ['Start again', '0% complete'],
  ]) {
    fireEvent.press(screen.getByText(action))
    fireEvent.press(screen.getByText('Replace counts'))
    expect(await screen.findByText(result)).toBeTruthy()
  }
})

test('a set with no parts list shows no percent', async () => {
  await openApp(`/items/${backend.own({ condition: 'used' }).id}/inventory`)
  expect(await screen.findByText('No parts list')).toBeTruthy()
  expect(screen.queryByText(/% complete/)).toBeNull()
})
