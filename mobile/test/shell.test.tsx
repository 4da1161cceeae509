import { screen } from '@testing-library/react-native'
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
