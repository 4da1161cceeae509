import { z } from 'zod'
import { currencySchema, textSchema } from './common'
import type { Endpoint } from './endpoint'

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_MINUTES = 10

const EMAIL_MESSAGE = 'Enter an e-mail address, such as you@example.com.'

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE))

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  currency: z.string(),
  pushToken: z.string().nullable(),
  notificationsEnabled: z.boolean(),
  createdAt: z.iso.datetime(),
})
export type User = z.infer<typeof userSchema>

export const accountApi = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Send a sign-in code',
    isPublic: true,
    body: z.object({ email: emailSchema }),
    reply: z.object({ delivery: z.enum(['email', 'console']) }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a token',
    isPublic: true,
    body: z.object({ email: emailSchema, code: textSchema(32, 'The code').trim() }),
    reply: z.object({ token: z.string(), user: userSchema }),
  },
  signOut: { method: 'POST', path: '/auth/sign-out', summary: 'Revoke this token' },
  getMe: { method: 'GET', path: '/me', summary: 'The signed-in user', reply: userSchema },
  updateMe: {
    method: 'PUT',
    path: '/me',
    summary: 'Change the settings named',
    body: z
      .object({
        currency: currencySchema,
        pushToken: textSchema(512, 'The push token').nullable(),
        notificationsEnabled: z.boolean(),
      })
      .partial(),
    reply: userSchema,
  },
  deleteMe: { method: 'DELETE', path: '/me', summary: 'Delete the account and all its data' },
} as const satisfies Record<string, Endpoint>
