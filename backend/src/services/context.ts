import type { Logger } from 'pino'
import { createLog } from '../core/log'
import { createMailer, type Mailer } from '../core/mailer'
import type { Settings } from '../core/settings'
import { type Database, openDatabase } from '../db/database'

/** What services, tasks and commands work with. */
export interface Context {
  settings: Settings
  db: Database
  log: Logger
  /** Null without a mail server. */
  mailer: Mailer | null
  now: () => Date
}

export async function openContext(settings: Settings): Promise<Context> {
  return {
    settings,
    db: await openDatabase(settings),
    log: createLog(settings.logLevel),
    mailer: settings.mail && (await createMailer(settings.mail)),
    now: () => new Date(),
  }
}
