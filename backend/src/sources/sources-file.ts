import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { newsTagSchema } from '@set-tracker/domain'
import { z } from 'zod'
import { OperatorError } from '../core/errors'
import { secretVariables } from './credentials'
import { priceApiSchema } from './price-api-settings'
import { authSchema, requiredText, sourceName, timeoutSeconds, webAddress } from './source-fields'

const LOCATIONS_MESSAGE = 'List one or more paths or addresses.'

export function isAddress(location: string): boolean {
  return /^[a-z][a-z\d+.-]+:\/\//i.test(location)
}

const locationSchema = requiredText('Give a path or an address.').superRefine((text, context) => {
  const [issue] = (isAddress(text) && webAddress.safeParse(text).error?.issues) || []
  if (issue) context.addIssue(issue.message)
})

const fileSourceSchema = z.strictObject({
  name: sourceName,
  from: z.preprocess(
    (from) => (typeof from === 'string' ? [from] : from),
    z.array(locationSchema, LOCATIONS_MESSAGE).min(1, LOCATIONS_MESSAGE),
  ),
  auth: authSchema.optional(),
  timeoutSeconds: timeoutSeconds(600),
})
export type FileSource = z.infer<typeof fileSourceSchema>

const newsFeedSchema = z.strictObject({
  name: sourceName,
  url: webAddress,
  tag: newsTagSchema.optional(),
  timeoutSeconds: timeoutSeconds(15),
})
export type NewsFeed = z.infer<typeof newsFeedSchema>

const sourcesSchema = z
  .strictObject({
    files: z.array(fileSourceSchema).default([]),
    priceApis: z.array(priceApiSchema).default([]),
    news: z.array(newsFeedSchema).default([]),
  })
  .superRefine((sources, context) => {
    // A name is the key of a source's budget and file versions. A site's feeds may share one.
    for (const kind of ['files', 'priceApis'] as const) {
      const list: { name: string }[] = sources[kind]
      for (const [index, { name }] of list.entries()) {
        if (list.findIndex((other) => other.name === name) === index) continue
        const message = 'Another source of this kind has that name.'
        context.addIssue({ code: 'custom', path: [kind, index, 'name'], message })
      }
    }
  })
export type Sources = z.infer<typeof sourcesSchema>

export function sourcesFile(dataDir: string): string {
  return join(dataDir, 'sources.json')
}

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
  const file = sourcesFile(dataDir)
  const result = sourcesSchema.safeParse(existsSync(file) ? readJson(file) : {})
  if (result.success) return result.data
  const problems = result.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message,
  )
  throw new OperatorError(`${file}: ${problems.join(' ')}`)
}

/** For commands that contact the sources: also refuses a secret that is not set. */
export function readSourcesToContact(dataDir: string): Sources {
  const sources = readSources(dataDir)
  const problems = (['files', 'priceApis'] as const).flatMap((kind) =>
    sources[kind].flatMap(({ auth }, index) =>
      secretVariables(auth)
        .filter(({ value }) => value === '')
        .map(
          ({ field, variable }) =>
            `${kind}[${index}].auth.${field}: The environment variable ${variable} is not set.`,
        ),
    ),
  )
  if (problems.length > 0) throw new OperatorError(`${sourcesFile(dataDir)}: ${problems.join(' ')}`)
  return sources
}
