import { utcDate } from '@set-tracker/domain'
import type { Selectable } from 'kysely'
import type { Database } from '../db/database'
import type { PriceBudgetRow } from '../db/tables/sources'

/** A price API's spending today. Instants are in milliseconds, and 0 is never. */
export interface Budget {
  spent: number
  spentUrgently: number
  nextRequestAt: number
  pausedUntil: number
  failures: number
  settingsHash: string | null
}

function toBudget(row: Selectable<PriceBudgetRow> | undefined, now: Date): Budget {
  // A later day counts too, so that a server whose clock lags cannot start the day again.
  const today = row?.day && row.day >= utcDate(now) ? row : undefined
  return {
    spent: today?.spent ?? 0,
    spentUrgently: today?.spent_urgently ?? 0,
    nextRequestAt: new Date(row?.next_request_at ?? 0).getTime(),
    pausedUntil: new Date(row?.paused_until ?? 0).getTime(),
    failures: row?.failures ?? 0,
    settingsHash: row?.settings_hash ?? null,
  }
}

export async function readBudget(db: Database, source: string, now: Date): Promise<Budget> {
  const row = await db
    .selectFrom('price_budgets')
    .selectAll()
    .where('source', '=', source)
    .executeTakeFirst()
  return toBudget(row, now)
}

/** Reads a budget, and makes other servers wait for it until the transaction ends. */
export async function lockBudget(
  transaction: Database,
  source: string,
  now: Date,
): Promise<Budget> {
  const row = await transaction
    .insertInto('price_budgets')
    .values({ source })
    .onConflict((conflict) => conflict.column('source').doUpdateSet({ source }))
    .returningAll()
    .executeTakeFirstOrThrow()
  return toBudget(row, now)
}

/** Takes the transaction that locked the budget. */
export async function writeBudget(
  transaction: Database,
  source: string,
  budget: Budget,
  now: Date,
): Promise<void> {
  const today = utcDate(now)
  await transaction
    .updateTable('price_budgets')
    .set((row) => ({
      day: row.case().when('day', '>', today).then(row.ref('day')).else(today).end(),
      spent: budget.spent,
      spent_urgently: budget.spentUrgently,
      next_request_at: new Date(budget.nextRequestAt).toISOString(),
      paused_until: new Date(budget.pausedUntil).toISOString(),
      failures: budget.failures,
      settings_hash: budget.settingsHash,
    }))
    .where('source', '=', source)
    .execute()
}
