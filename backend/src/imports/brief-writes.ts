import { setTimeout as sleep } from 'node:timers/promises'
import type { Database } from '../db/database'

/** Long enough for a server that is waiting for the write lock to take it. */
const PAUSE_MS = 3

export type Write = (transaction: Database) => Promise<unknown>
export type WriteBriefly = (write: Write) => Promise<void>

/** Runs short transactions, with a gap for other writers that the caller can work through. */
export function briefWrites(db: Database, beforeCommit?: Write): WriteBriefly {
  let gap = Promise.resolve()
  return async (write) => {
    await gap
    await db.transaction().execute(async (transaction) => {
      await write(transaction)
      await beforeCommit?.(transaction)
    })
    gap = sleep(PAUSE_MS)
  }
}
