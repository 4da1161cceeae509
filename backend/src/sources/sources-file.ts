import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { newsTagSchema } from '@set-tracker/domain'
import { z } from 'zod'
import { OperatorError } from '../core/errors'

const NAME_MESSAGE = 'Give the feed a name.'

const newsFeedSchema = z.strictObject({
  name: z.string(NAME_MESSAGE).trim().min(1, NAME_MESSAGE),
  url: z.url({ protocol: /^https?$/, error: 'Give an http or https address.' }),
  tag: newsTagSchema.optional(),
})
export type NewsFeed = z.infer<typeof newsFeedSchema>

const sourcesSchema = z.strictObject({ news: z.array(newsFeedSchema).default([]) })
export type Sources = z.infer<typeof sourcesSchema>

function readJson(file: string): unknown {
  try {
    // The decoder drops the byte-order mark that some editors write.
    return JSON.parse(new TextDecoder().decode(readFileSync(file)))
  } catch (error) {
    throw new OperatorError(`${file} cannot be read as JSON: ${(error as Error).message}`)
  }
}

/** The operator's `sources.json`. Without that file there are no sources. */
export function readSources(dataDir: string): Sources {
  const file = join(dataDir, 'sources.json')
  const result = sourcesSchema.safeParse(existsSync(file) ? readJson(file) : {})
  if (result.success) return result.data
  const problems = result.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message,
  )
  throw new OperatorError(`${file}: ${problems.join(' ')}`)
}
