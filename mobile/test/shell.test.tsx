import { act, fireEvent, screen } from '@testing-library/react-native'
import * as history from '@/hooks/usePriceHistory'
import { openApp } from './support/open-app'

test('a signed-in user opens on Portfolio, with five tabs', async () => {
  await openApp()
  expect(await screen.findByRole('heading', { name: 'Portfolio' })).toBeOnTheScreen()
  for (const tab of ['Scan', 'Explore', 'News', 'Alerts'])
    expect(screen.getByText(tab)).toBeOnTheScreen()
})

test('without a session, every address leads to sign-in', async () => {
  const app = await openApp('/explore', { signedIn: false })
  expect(app.getPathname()).toBe('/sign-in')
})

test('an unknown address says so, and leads back to Portfolio', async () => {
  const app = await openApp('/no-such-screen')
  expect(screen.getByText('There is no screen at this address.')).toBeOnTheScreen()
  await act(async () => fireEvent.press(screen.getByText('Go back')))
  expect(app.getPathname()).toBe('/')
})

test('a screen that throws says so, and can be tried again', async () => {
  const report = jest.spyOn(console, 'error').mockImplementation(() => {})
  const fault = jest.spyOn(history, 'usePriceHistory').mockImplementation(() => {
    throw new Error('A fault in the chart')
  })
  await openApp('/sets/10300-1')
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen()

  fault.mockRestore()
  report.mockRestore()
  fireEvent.press(screen.getByText('Try again'))
  expect(await screen.findByText('Price history')).toBeOnTheScreen()
})
