import { DAY_MS, MINUTE_MS } from '@set-tracker/domain'
import { findDueMails, finishMail, leaseMail } from '../repositories/alert-events'
import type { Context } from './context'

const RETRY_AFTER_MS = 5 * MINUTE_MS
const GIVE_UP_AFTER_MS = DAY_MS
const FOOTER =
  'You watch this set in Set Tracker. To stop these e-mails, turn off Notifications in Profile.'

/** Sends the alert e-mails that are due. One that fails ends the round, and is tried again later. */
export async function sendAlertMails({ db, mailer, now }: Context): Promise<void> {
  if (!mailer) return
  for (const { alertId, email, message, sentAt, notificationsEnabled } of await findDueMails(
    db,
    now(),
  )) {
    const time = now()
    if (!(await leaseMail(db, alertId, time, new Date(time.getTime() + RETRY_AFTER_MS)))) continue
    const isFresh = time.getTime() - Date.parse(sentAt) < GIVE_UP_AFTER_MS
    if (notificationsEnabled && isFresh)
      await mailer.send({ to: email, subject: message, text: `${message}\n\n${FOOTER}\n` })
    await finishMail(db, alertId)
  }
}
