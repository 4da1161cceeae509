import { readSettings } from '../core/settings'
import { buildApp } from '../routers/app'
import { openContext } from '../services/context'
import { listen } from './listen'

export async function serve(): Promise<void> {
  const context = await openContext(readSettings())
  const app = await buildApp(context)
  const { host, port } = context.settings
  const address = await listen(app, host, port)
  console.log(`Set Tracker is running at ${address}`)

  const shutDown = async (): Promise<void> => {
    await app.close()
    await context.db.destroy()
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void shutDown())
}
