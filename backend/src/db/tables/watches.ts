import type { Watch, WatchType } from '@set-tracker/domain'
import type { Generated } from 'kysely'
import type { Flag } from './flag'

export interface WatchRow {
  id: string
  user_id: string
  set_number: string
  type: WatchType
  state: Watch['state']
  created_at: string
  fired_at: string | null
  /** Set by a trigger on `sets` when the awaited change happens; cleared when the watch fires. */
  is_due: Generated<Flag>
}

export interface AlertEventRow {
  id: string
  user_id: string
  watch_id: string
  message: string
  sent_at: string
  set_number: string | null
  is_delivered: Generated<Flag>
  is_read: Generated<Flag>
  /** When to try the e-mail next. Null once it is sent, or when none is wanted. */
  mail_due_at: string | null
}

export interface WatchesTables {
  watches: WatchRow
  alert_events: AlertEventRow
}
