import type { Context } from '../services/context'
import { SourceError } from '../sources/source-error'

/** A source's fault is a warning of one line. Any other is ours, and gets its stack. */
export function logFailure({ log }: Context, subject: string, error: unknown): void {
  if (error instanceof SourceError) log.warn(`${subject} failed. ${error.message}`)
  else log.error(error, `${subject} failed`)
}
