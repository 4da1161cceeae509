import type { Page } from '@playwright/test'
import type { ServerProcess } from '../../backend/test/support/server-process'

/** Signs in as a person does, and waits for Portfolio. */
export async function signInThroughApp(
  page: Page,
  server: ServerProcess,
  email: string,
): Promise<void> {
  await page.goto(server.url)
  await page.getByLabel('E-mail address').fill(email)
  await page.getByRole('button', { name: 'Send code' }).click()
  await page.getByLabel('Sign-in code').fill(await server.takeCode(email))
  await page.getByRole('heading', { name: 'Portfolio' }).waitFor()
}
