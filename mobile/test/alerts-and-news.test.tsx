import { accountApi, SAMPLE_SOURCE } from '@set-tracker/domain'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { openBrowserAsync } from 'expo-web-browser'
import { RefreshControl } from 'react-native'
import { toast } from 'sonner-native'
import { LOCAL_PUSH_TOKEN, pushGateway } from '@/services/push'
import { backend, openApp } from './support/open-app'

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }))

const NAME = 'Back to the Future Time Machine'
const addWatch = (type) => backend.addWatch({ setNumber: '10300-1', type })

async function press(name) {
  const button = await screen.findByRole('button', { name })
  await act(async () => fireEvent.press(button))
}

afterEach(() => jest.restoreAllMocks())

describe('alerts', () => {
  test('a fired watch is re-armed, then deleted, and its history stays', async () => {
    backend.fireWatch(addWatch('restock'), 'It is back in stock.')
    await openApp('/alerts')
    expect(await screen.findByText('Fired')).toBeOnTheScreen()

    await press(`Re-arm restock watch on ${NAME}`)
    expect(await screen.findByText(/No source tracks this set’s stock/)).toBeOnTheScreen()
    await press(`Delete restock watch on ${NAME}`)
    expect(await screen.findByText('No watches yet')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /It is back in stock/ })).toBeOnTheScreen()
  })

  test('an alert shows once as a toast, with a badge until the tab is opened', async () => {
    const shown = jest.spyOn(toast, 'info')
    const watch = addWatch('retiring')
    await openApp('/news')
    backend.fireWatch(watch, 'It is retiring soon.')
    await act(() => jest.advanceTimersByTimeAsync(7000))
    expect(shown.mock.calls).toEqual([['It is retiring soon.', expect.anything()]])
    expect(await screen.findAllByText('1')).not.toHaveLength(0)

    fireEvent.press(screen.getByText('Alerts'))
    await waitFor(() => expect(backend.alerts).toMatchObject([{ isRead: true }]))
  })

  test('with permission refused, a watch still saves', async () => {
    jest.spyOn(pushGateway, 'requestPermission').mockResolvedValue(false)
    await openApp('/sets/10300-1')
    await press('Watch for retirement')
    expect(await screen.findByText('Watching retirement')).toBeOnTheScreen()
    expect(backend.watches).toMatchObject([{ type: 'retiring', state: 'active' }])
  })

  test('the prompt stays until permission is given, which saves the token', async () => {
    jest.spyOn(pushGateway, 'requestPermission').mockResolvedValueOnce(false)
    backend.user.pushToken = null
    await openApp('/alerts')
    expect(backend.requestsTo(accountApi.updateMe)).toEqual([])

    await press('Allow notifications')
    await waitFor(() => expect(backend.user.pushToken).toBe(LOCAL_PUSH_TOKEN))
    expect(screen.queryByText('Notifications are off')).toBeNull()
  })

  test('with notifications off, a received alert shows no toast', async () => {
    const shown = jest.spyOn(toast, 'info')
    backend.user.notificationsEnabled = false
    await openApp('/alerts')
    expect(await screen.findByText('Turn on in Profile')).toBeOnTheScreen()
    act(() => pushGateway.receive({ id: '1', message: 'It is back in stock.' }))
    expect(shown).not.toHaveBeenCalled()
  })

  test('a delete that fails says so, and keeps the watch', async () => {
    addWatch('retiring')
    await openApp('/alerts')
    await screen.findByText('Active')
    backend.failure = 'network'
    await press(`Delete retirement watch on ${NAME}`)
    expect(await screen.findByText('The watch was not changed')).toBeOnTheScreen()
    expect(screen.getByText('Active')).toBeOnTheScreen()
  })
})

describe('news', () => {
  const article = (title, tag, source = 'Brick Daily') => ({
    id: title,
    source,
    title,
    summary: 'A summary.',
    url: `https://news.test/${title}`,
    tag,
    publishedAt: new Date().toISOString(),
  })

  test('a chip filters the list, and an article opens in the in-app browser', async () => {
    backend.articles = [article('Castle', 'rumour'), article('Train', 'leak')]
    await openApp('/news')
    await screen.findByText('Train')
    fireEvent.press(screen.getByRole('radio', { name: 'Rumour' }))
    fireEvent.press(await screen.findByText('Castle'))
    expect(screen.queryByText('Train')).toBeNull()
    expect(openBrowserAsync).toHaveBeenCalledWith('https://news.test/Castle', expect.anything())
  })

  test('a sample article is labelled, and is no link', async () => {
    backend.articles = [article('Castle', 'rumour', SAMPLE_SOURCE)]
    await openApp('/news')
    expect(await screen.findByText(SAMPLE_SOURCE)).toBeOnTheScreen()
    expect(screen.queryByRole('link', { name: /Castle/ })).toBeNull()
  })

  test('a pull brings new articles', async () => {
    await openApp('/news')
    await screen.findByText('No news yet')
    backend.articles = [article('Castle', 'rumour')]
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')
    expect(await screen.findByText('Castle')).toBeOnTheScreen()
  })
})
