import { randomInt, scrypt } from 'node:crypto'
import { promisify } from 'node:util'
import {
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
  type User,
} from '@set-tracker/domain'
import { RequestError } from '../core/errors'
import { saveCode, spendTry, takeCode } from '../repositories/sign-in-codes'
import { countAttempt, forgetAttempts } from '../repositories/sign-in-limits'
import type { Context } from './context'
import { startSession } from './sessions'

const TRIES_PER_CODE = 5
const CODES_PER_ADDRESS = { allowed: 5, windowMs: 15 * MINUTE_MS }
const CALLS_PER_CLIENT = { allowed: 100, windowMs: MINUTE_MS }

// There are only a million codes, so a fast hash would hide nothing.
async function hashCode(email: string, code: string): Promise<string> {
  const hash = await promisify<string, string, number, Buffer>(scrypt)(code, email, 32)
  return hash.toString('hex')
}

async function enforceLimit(
  { db, now }: Context,
  subject: string,
  { allowed, windowMs }: typeof CALLS_PER_CLIENT,
): Promise<void> {
  const { attempts, resetsAt } = await countAttempt(db, subject, windowMs, now())
  if (attempts <= allowed) return
  const seconds = Math.max(1, Math.ceil((resetsAt.getTime() - now().getTime()) / 1000))
  const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute'
  throw new RequestError(429, 'rate_limited', `Too many attempts. Try again in ${wait}.`, seconds)
}

async function deliverCode({ mailer, log }: Context, email: string, code: string): Promise<void> {
  if (!mailer) return console.log(`Sign-in code for ${email}: ${code}`)
  try {
    await mailer.send({
      to: email,
      subject: 'Your Set Tracker sign-in code',
      text: `Your sign-in code is ${code}.\n\nIt works once, for ${SIGN_IN_CODE_MINUTES} minutes.\nIf you did not ask for it, you can ignore this message.\n`,
    })
  } catch (error) {
    // The mail server's own words may quote the address.
    const { code: reason, responseCode } = error as { code?: string; responseCode?: number }
    log.error({ reason, responseCode }, 'A sign-in code could not be sent. Check SMTP_URL.')
    throw new RequestError(
      503,
      'mail_failed',
      'The e-mail could not be sent. Check the address, or try again later.',
    )
  }
}

/** Never looks at accounts, so neither its answer nor its timing shows who has one. */
export async function sendCode(context: Context, email: string, client: string): Promise<void> {
  await enforceLimit(context, client, CALLS_PER_CLIENT)
  await enforceLimit(context, email, CODES_PER_ADDRESS)
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
  const now = context.now()
  const expires_at = new Date(now.getTime() + SIGN_IN_CODE_MINUTES * MINUTE_MS).toISOString()
  await saveCode(
    context.db,
    { email, code_hash: await hashCode(email, code), tries: 0, expires_at },
    now,
  )
  await deliverCode(context, email, code)
}

export async function signInWithCode(
  context: Context,
  { email, code }: { email: string; code: string },
  client: string,
): Promise<{ token: string; user: User }> {
  const { db, now } = context
  await enforceLimit(context, client, CALLS_PER_CLIENT)
  const isRight =
    (await spendTry(db, email, TRIES_PER_CODE, now())) &&
    (await takeCode(db, email, await hashCode(email, code)))
  if (!isRight) {
    throw new RequestError(
      401,
      'wrong_code',
      'That code is wrong or has expired. Try again, or ask for a new one.',
    )
  }
  await forgetAttempts(db, email)
  return startSession(context, email)
}
