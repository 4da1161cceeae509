import { reasonOf } from '../core/errors'
import { sha256 } from '../core/sha256'
import { saveSourceRun } from '../repositories/source-runs'
import type { Context } from './context'

const HASH_LENGTH = 8

export interface NamedSource {
  name: string
}

/** Changes with the source's settings, so that a mended source runs again on the same day. */
export function sourceId(source: NamedSource): string {
  return `${source.name} #${sha256(JSON.stringify(source)).slice(0, HASH_LENGTH)}`
}

/** Keeps the outcome for `set-tracker status`. `work` gives a summary of what it did. */
export async function recordRun(
  { db, now }: Context,
  source: NamedSource,
  work: () => Promise<string>,
): Promise<string> {
  try {
    const summary = await work()
    await saveSourceRun(db, sourceId(source), { summary }, now())
    return summary
  } catch (error) {
    await saveSourceRun(db, sourceId(source), { problem: reasonOf(error) }, now())
    throw error
  }
}
