import { randomUUID } from 'node:crypto'
import type { SetSummary, Watch, WatchType } from '@set-tracker/domain'
import { notFound } from '../core/errors'
import type { Database } from '../db/database'
import { toFlag } from '../db/tables/flag'
import { insertAlerts } from '../repositories/alert-events'
import { findPopularRetiringSets } from '../repositories/retiring-sets'
import { findSetSummaries } from '../repositories/set-summaries'
import {
  activateWatch,
  deleteWatch,
  findDueWatchIds,
  insertWatch,
  listWatches,
  markWatchesFired,
  type WatchKey,
} from '../repositories/watches'
import type { Context } from './context'

const WATCHES_A_TRANSACTION = 500
const RETIRING_LIST_LENGTH = 5
const NO_SUCH_WATCH = 'That watch no longer exists.'

const NEWS: Record<WatchType, string> = {
  retiring: 'is retiring soon',
  restock: 'is back in stock',
}

async function fire({ mailer, now }: Context, transaction: Database, ids: string[]): Promise<void> {
  const sentAt = now()
  const fired = await markWatchesFired(transaction, ids, sentAt)
  await insertAlerts(
    transaction,
    fired.map(({ id, userId, setNumber, setName, type, isSilenced }) => ({
      id: randomUUID(),
      user_id: userId,
      watch_id: id,
      set_number: setNumber,
      message: `${setName} (${setNumber}) ${NEWS[type]}.`,
      sent_at: sentAt.toISOString(),
      is_delivered: toFlag(isSilenced),
      is_read: toFlag(isSilenced),
      mail_due_at: mailer && !isSilenced ? sentAt.toISOString() : null,
    })),
  )
}

export async function fireDueWatches(context: Context): Promise<void> {
  for (;;) {
    const ids = await findDueWatchIds(context.db, WATCHES_A_TRANSACTION)
    if (ids.length === 0) return
    await context.db.transaction().execute((transaction) => fire(context, transaction, ids))
  }
}

/** A new watch on a set that is already retiring fires at once. A repeat changes nothing. */
export function createWatch(context: Context, key: WatchKey): Promise<Watch> {
  const { userId, setNumber, type } = key
  return context.db.transaction().execute(async (transaction) => {
    const set = (await findSetSummaries(transaction, [setNumber])).get(setNumber)
    if (!set) throw notFound('That set is not in the catalogue.')

    const isDue = type === 'retiring' && set.status === 'retiring_soon'
    const id = await insertWatch(transaction, { ...key, isDue }, context.now())
    if (id && isDue) await fire(context, transaction, [id])

    const [watch] = await listWatches(transaction, userId, {
      'watches.set_number': setNumber,
      type,
    })
    if (!watch) throw notFound(NO_SUCH_WATCH)
    return watch
  })
}

export async function rearmWatch({ db }: Context, userId: string, id: string): Promise<Watch> {
  await activateWatch(db, userId, id)
  const [watch] = await listWatches(db, userId, { 'watches.id': id })
  if (!watch) throw notFound(NO_SUCH_WATCH)
  return watch
}

export async function removeWatch({ db }: Context, userId: string, id: string): Promise<void> {
  if (!(await deleteWatch(db, userId, id))) throw notFound(NO_SUCH_WATCH)
}

export async function listRetiringSets({ db }: Context): Promise<SetSummary[]> {
  const ranked = await findPopularRetiringSets(db, RETIRING_LIST_LENGTH)
  const summaries = await findSetSummaries(db, ranked)
  return ranked.flatMap((setNumber) => summaries.get(setNumber) ?? [])
}
