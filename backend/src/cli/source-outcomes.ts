import { reasonOf } from '../core/errors'
import type { Context } from '../services/context'
import type { NamedSource } from '../services/source-runs'
import { sourcesFile } from '../sources/sources-file'

/** Prints what a source brought, or why it failed, which also fails the command. Never rejects. */
export async function printOutcome({ name }: NamedSource, run: Promise<string>): Promise<void> {
  try {
    console.log(`${name}: ${await run}`)
  } catch (error) {
    console.error(`${name}: failed. ${reasonOf(error)}`)
    process.exitCode = 1
  }
}

export function printNoSources({ settings }: Context): void {
  const file = sourcesFile(settings.dataDir)
  console.log(`No sources are set up. List them in ${file}, as docs/data-sources.md shows.`)
}
