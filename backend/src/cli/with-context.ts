import { readSettings } from '../core/settings'
import { type Context, openContext } from '../services/context'

/** Opens the database for one command, and closes it however the command ends. */
export async function withContext(run: (context: Context) => Promise<void>): Promise<void> {
  const context = await openContext(readSettings())
  try {
    await run(context)
  } finally {
    await context.db.destroy()
  }
}
