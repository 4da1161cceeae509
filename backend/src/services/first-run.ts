import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { loadSample } from '../sample/load-sample'
import type { Context } from './context'

/** A server that shows no sign of being set up for real use starts with the sample. */
export async function loadSampleOnFirstRun({ settings, db, now }: Context): Promise<boolean> {
  const hasSources = existsSync(join(settings.dataDir, 'sources.json'))
  const isSetUp = hasSources || settings.mail !== null || settings.databaseUrl !== null
  return settings.sampleData && !isSetUp && loadSample(db, now())
}
