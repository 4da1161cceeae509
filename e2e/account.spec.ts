import { expect, test } from './support/fixtures'

test('a wrong code shows inline, and the right one signs in for good', async ({ page, server }) => {
  const blocked = []
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) blocked.push(message.text())
  })
  await page.goto('/')
  await page.getByLabel('E-mail address').fill(' Ada@Example.com ')
  await page.keyboard.press('Enter')
  await expect(page.getByText("is on the server's console")).toBeVisible()

  const code = await server.takeCode('ada@example.com')
  await page.keyboard.type(code === '000000' ? '111111' : '000000')
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible()
  await page.keyboard.type(code)
  await expect(page.getByRole('heading', { name: 'Portfolio' })).toBeVisible()
  await page.reload()
  await expect(page.getByRole('heading', { name: 'Portfolio' })).toBeVisible()
  expect(blocked).toEqual([])
})

test('settings are saved, and signing out clears the device', async ({ page, db, signIn }) => {
  await signIn()
  await page.goto('/profile')
  await page.getByRole('combobox', { name: 'Currency' }).press('Enter')
  await page.getByLabel('Search the list').click()
  await page.keyboard.type('jpy ')
  await page.getByRole('option', { name: 'JPY' }).click()
  await page.getByRole('switch', { name: 'Notifications' }).click()
  await expect
    .poll(() => db.selectFrom('users').selectAll().execute())
    .toMatchObject([{ currency: 'JPY', notifications_enabled: 0 }])
  await page.reload()
  await expect(page.getByRole('combobox', { name: 'Currency' })).toContainText('JPY')

  await page.getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByLabel('E-mail address')).toBeEmpty()
  expect(await db.selectFrom('sessions').selectAll().execute()).toEqual([])
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('collector@')
})

test('an account is deleted only after confirmation', async ({ page, db, signIn }) => {
  const users = () => db.selectFrom('users').selectAll().execute()
  await signIn()
  await page.goto('/profile')
  await page.getByRole('button', { name: 'Delete account' }).click()
  await page.getByRole('button', { name: 'Cancel' }).click()
  expect(await users()).toHaveLength(1)

  await page.getByRole('button', { name: 'Delete account' }).click()
  await page.getByRole('button', { name: 'Delete everything' }).click()
  await expect(page.getByLabel('E-mail address')).toBeVisible()
  expect(await users()).toEqual([])
})

test.describe('on a server with sample data', () => {
  test.use({ environment: { SAMPLE_DATA: 'on' } })

  test('Sign in leads to the sample collection', async ({ page, server }) => {
    await page.goto('/')
    await page.getByRole('button', { name: 'Try the sample collection' }).click()
    await page.getByLabel('Sign-in code').fill(await server.takeCode('demo@example.com'))
    await expect(page.getByText('Back to the Future Time Machine').first()).toBeVisible()
  })
})

test('an older tab stands down, and can take over again', async ({ page, server, signIn }) => {
  await signIn()
  const newer = await page.context().newPage()
  await newer.goto(server.url)
  await expect(page.getByText('Open in another tab')).toBeVisible()
  await page.getByRole('button', { name: 'Use it here' }).click()
  await expect(page.getByRole('heading', { name: 'Portfolio' })).toBeVisible()
  await expect(newer.getByText('Open in another tab')).toBeVisible()
})

test('a sign-out made offline ends the session once the server is back', async ({
  page,
  db,
  signIn,
}) => {
  const sessions = () => db.selectFrom('sessions').selectAll().execute()
  const users = () => db.selectFrom('users').select('push_token').execute()
  await signIn()
  await expect.poll(users).toEqual([{ push_token: 'local' }])
  await page.goto('/profile')
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'))
  await page.getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByLabel('E-mail address')).toBeEmpty()
  await page.reload()
  expect(await sessions()).toHaveLength(1)

  await page.unroute('**/api/**')
  await expect.poll(sessions).toEqual([])
  expect(await users()).toEqual([{ push_token: null }])
})
