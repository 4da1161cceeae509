import { daysBetween, type SetStatus, setStatusSchema } from '@set-tracker/domain'
import type { Database } from '../db/database'
import { bumpRevision } from '../repositories/revisions'
import { listSetsOnCalendar, writeCalendarStatus } from '../repositories/set-facts'

const RETIRING_SOON_DAYS = 180

export function statusOn(today: string, exitDate: string): SetStatus {
  const daysLeft = daysBetween(today, exitDate)
  if (daysLeft < 0) return 'retired'
  return daysLeft <= RETIRING_SOON_DAYS ? 'retiring_soon' : 'available'
}

/** Moves on the sets whose exit date has drawn near or passed by `today` (YYYY-MM-DD). */
export async function advanceStatuses(db: Database, today: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const due = (await listSetsOnCalendar(transaction)).filter(
      (set) => statusOn(today, set.exit_date) !== set.sourced_status,
    )
    for (const status of setStatusSchema.options) {
      const setNumbers = due
        .filter((set) => statusOn(today, set.exit_date) === status)
        .map((set) => set.set_number)
      await writeCalendarStatus(transaction, setNumbers, status, new Date(today).toISOString())
    }
    if (due.length > 0) await bumpRevision(transaction, 'sets')
  })
}
