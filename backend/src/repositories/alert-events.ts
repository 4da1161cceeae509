import type { AlertEvent } from '@set-tracker/domain'
import type { Insertable, Selectable } from 'kysely'
import type { Database } from '../db/database'
import type { AlertEventRow } from '../db/tables/watches'

const HISTORY_LENGTH = 200
const MAILS_A_ROUND = 50

export interface DueMail {
  alertId: string
  email: string
  message: string
  sentAt: string
  notificationsEnabled: number
}

function toAlertEvent(row: Selectable<AlertEventRow>): AlertEvent {
  return {
    id: row.id,
    userId: row.user_id,
    watchId: row.watch_id,
    setNumber: row.set_number,
    message: row.message,
    sentAt: row.sent_at,
    isRead: row.is_read === 1,
  }
}

export async function insertAlerts(db: Database, rows: Insertable<AlertEventRow>[]): Promise<void> {
  if (rows.length > 0) await db.insertInto('alert_events').values(rows).execute()
}

export async function listAlerts(db: Database, userId: string): Promise<AlertEvent[]> {
  const rows = await db
    .selectFrom('alert_events')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('sent_at', 'desc')
    .orderBy('id')
    .limit(HISTORY_LENGTH)
    .execute()
  return rows.map(toAlertEvent)
}

/** Gives each alert once, oldest first. */
export async function takeUndeliveredAlerts(db: Database, userId: string): Promise<AlertEvent[]> {
  // Open apps ask every few seconds, and a read spares them the write lock.
  const waiting = await db
    .selectFrom('alert_events')
    .select('id')
    .where('user_id', '=', userId)
    .where('is_delivered', '=', 0)
    .limit(1)
    .executeTakeFirst()
  if (!waiting) return []

  const rows = await db
    .updateTable('alert_events')
    .set({ is_delivered: 1 })
    .where('user_id', '=', userId)
    .where('is_delivered', '=', 0)
    .returningAll()
    .execute()
  return rows.map(toAlertEvent).sort((a, b) => a.sentAt.localeCompare(b.sentAt))
}

export async function markAlertsRead(db: Database, userId: string, upTo: Date): Promise<void> {
  await db
    .updateTable('alert_events')
    .set({ is_read: 1 })
    .where('user_id', '=', userId)
    .where('is_read', '=', 0)
    .where('sent_at', '<=', upTo.toISOString())
    .execute()
}

export function findDueMails(db: Database, now: Date): Promise<DueMail[]> {
  return db
    .selectFrom('alert_events')
    .innerJoin('users', 'users.id', 'alert_events.user_id')
    .select([
      'alert_events.id as alertId',
      'email',
      'message',
      'sent_at as sentAt',
      'notifications_enabled as notificationsEnabled',
    ])
    .where('mail_due_at', '<=', now.toISOString())
    .orderBy('mail_due_at')
    .limit(MAILS_A_ROUND)
    .execute()
}

/** Puts a due e-mail off until `retryAt`. Of two servers, only one is told true. */
export async function leaseMail(
  db: Database,
  alertId: string,
  now: Date,
  retryAt: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('alert_events')
    .set({ mail_due_at: retryAt.toISOString() })
    .where('id', '=', alertId)
    .where('mail_due_at', '<=', now.toISOString())
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0
}

export async function finishMail(db: Database, alertId: string): Promise<void> {
  await db
    .updateTable('alert_events')
    .set({ mail_due_at: null })
    .where('id', '=', alertId)
    .execute()
}
