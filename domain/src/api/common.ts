import { z } from 'zod'
import { isCurrency } from '../currency'

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCurrency, 'Use a three-letter currency code, such as USD.')

/** Text from a user. PostgreSQL cannot store NUL, so it is refused on every engine. */
export function textSchema(maxLength: number, what: string): z.ZodString {
  return z
    .string(`${what} must be text.`)
    .max(maxLength, `${what} can have at most ${maxLength} characters.`)
    .refine((text) => !text.includes('\0'), `${what} cannot hold a NUL character.`)
}

export const setNumberSchema = textSchema(64, 'The set number').trim().min(1, 'Choose a set.')

export const cursorSchema = z.string().regex(/^\d{1,7}$/, 'That page does not exist.')

/** A query in which a blank value, as in `?theme=&year=`, means no filter. */
export function filtersSchema<Filters extends z.ZodObject>(
  filters: Filters,
): z.ZodType<z.output<Filters>, z.input<Filters>> {
  const withoutBlanks = (query: z.input<Filters>): unknown =>
    Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''))
  return z.preprocess(withoutBlanks, filters)
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) })
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return listOf(item).extend({ nextCursor: z.string().nullable() })
}

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
})
export type ErrorReply = z.infer<typeof errorReplySchema>
