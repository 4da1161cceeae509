import { SAMPLE_SOURCE } from '@set-tracker/domain'
import { z } from 'zod'

const MAX_NAME_LENGTH = 60
const MAX_TIMEOUT_SECONDS = 3600

export function requiredText(message: string): z.ZodString {
  return z.string(message).trim().min(1, message)
}

export const sourceName = requiredText('Give the source a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`)
  .refine((name) => name !== SAMPLE_SOURCE, 'That name marks made-up figures. Choose another.')

export const webAddress = z
  .url({ protocol: /^https?$/, error: 'Give an http or https address.' })
  .refine(
    (address) => !/^\w+:\/\/[^/?#]*@/.test(address),
    'Take the user and password out of the address, and use "auth".',
  )

export function timeoutSeconds(byDefault: number): z.ZodDefault<z.ZodNumber> {
  const message = `Give a number of seconds above 0, up to ${MAX_TIMEOUT_SECONDS}.`
  return z.number(message).positive(message).max(MAX_TIMEOUT_SECONDS, message).default(byDefault)
}

const VARIABLE_MESSAGE = 'Name an environment variable, in capitals. The secret itself goes there.'
const variableName = z.string(VARIABLE_MESSAGE).regex(/^[A-Z_][A-Z\d_]*$/, VARIABLE_MESSAGE)

export const authSchema = z.discriminatedUnion(
  'type',
  [
    z.strictObject({
      type: z.literal('header'),
      name: z.string('Name the header.').regex(/^[\w-]+$/, 'Name the header.'),
      prefix: z.string().default(''),
      env: variableName,
    }),
    z.strictObject({
      type: z.literal('query'),
      name: requiredText('Name the query parameter.'),
      env: variableName,
    }),
    z.strictObject({
      type: z.literal('oauth1'),
      consumerKeyEnv: variableName,
      consumerSecretEnv: variableName,
      tokenEnv: variableName,
      tokenSecretEnv: variableName,
    }),
  ],
  'Use "header", "query" or "oauth1".',
)
export type Auth = z.infer<typeof authSchema>
