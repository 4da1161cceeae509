import { bareSetNumber, FALLBACK_CURRENCY, isCurrency } from '@set-tracker/domain'
import { z } from 'zod'
import { authSchema, requiredText, sourceName, timeoutSeconds, webAddress } from './source-fields'

export const PLACEHOLDER = /\{(\w*)\}/g
const PLACEHOLDERS = ['setNumber', 'bareNumber', 'condition', 'currency']

const PATH_MESSAGE = 'Give a path into the reply, such as data.price or items.0.price.'
const replyPath = z.string(PATH_MESSAGE).regex(/^[^.[\]]+(\.[^.[\]]+)*$/, PATH_MESSAGE)

const LIMIT_MESSAGE = 'Give a number of requests, 1 or more.'
const requestCount = z.int(LIMIT_MESSAGE).min(1, LIMIT_MESSAGE)

const currency = z.string().refine(isCurrency, 'Give a code such as USD.')
const conditionWord = requiredText("Give the service's word for this condition.")

const fields = z.strictObject({
  name: sourceName,
  url: webAddress,
  auth: authSchema.optional(),
  currencies: z
    .tuple([currency], currency, 'List one or more codes, such as ["USD"].')
    .default([FALLBACK_CURRENCY]),
  conditions: z
    .strictObject({ new: conditionWord, used: conditionWord })
    .default({ new: 'new', used: 'used' }),
  reply: z.strictObject(
    {
      price: replyPath.optional(),
      newPrice: replyPath.optional(),
      usedPrice: replyPath.optional(),
      currency: replyPath.optional(),
      partOutValue: replyPath.optional(),
      inStock: replyPath.optional(),
    },
    { error: ({ input }) => (input ? undefined : 'Say where the figures are in a reply.') },
  ),
  error: z
    .strictObject({
      code: replyPath,
      ok: z.union([z.string(), z.number(), z.boolean()]).optional(),
      message: replyPath.optional(),
    })
    .optional(),
  limits: z.strictObject(
    { perMinute: requestCount, perDay: requestCount },
    { error: ({ input }) => (input ? undefined : 'Give perMinute and perDay.') },
  ),
  timeoutSeconds: timeoutSeconds(15),
})
export type PriceApi = z.infer<typeof fields>

/** Whether the new and the used price each take a request. */
export function asksPerCondition({ url }: PriceApi): boolean {
  return url.includes('{condition}')
}

/** A bare number stands for a set's first variant, so it would bring the others a wrong price. */
export function canAskAbout({ url }: PriceApi, setNumber: string): boolean {
  const bare = bareSetNumber(setNumber)
  return url.includes('{setNumber}') || [bare, `${bare}-1`].includes(setNumber)
}

function checkAgreement(api: PriceApi, context: z.RefinementCtx): void {
  const refuse = (path: string, message: string): void =>
    context.addIssue({ code: 'custom', path: path.split('.'), message })
  const named = [...api.url.matchAll(PLACEHOLDER)].map(([, name]) => name ?? '')
  for (const name of named.filter((each) => !PLACEHOLDERS.includes(each))) {
    refuse('url', `{${name}} is not one of {${PLACEHOLDERS.join('}, {')}}.`)
  }
  if (!named.includes('setNumber') && !named.includes('bareNumber')) {
    refuse('url', 'Put {setNumber} or {bareNumber} in the address.')
  }
  if (/^\w+:\/\/[^/?]*\{/.test(api.url)) refuse('url', 'The host cannot hold a placeholder.')
  if (api.currencies.length > 1 && !named.includes('currency')) {
    refuse('url', 'Put {currency} in the address, or list one currency.')
  }

  const { price, newPrice, usedPrice } = api.reply
  if (asksPerCondition(api)) {
    if (!price || newPrice || usedPrice) {
      refuse('reply.price', 'With {condition} in the address, give price and no other price path.')
    }
  } else if (price || !(newPrice ?? usedPrice)) {
    refuse('reply.newPrice', 'With no {condition} in the address, give newPrice or usedPrice.')
  }
}

export const priceApiSchema = fields.superRefine(checkAgreement)
