import type { Flag } from './flag'

export interface UserRow {
  id: string
  email: string
  currency: string
  push_token: string | null
  notifications_enabled: Flag
  created_at: string
}

export interface SignInCodeRow {
  email: string
  code_hash: string
  tries: number
  expires_at: string
}

export interface SignInLimitRow {
  /** Of an e-mail address or a client's address. */
  subject_hash: string
  attempts: number
  resets_at: string
}

export interface SessionRow {
  token_hash: string
  user_id: string
  expires_at: string
}

export interface AccountsTables {
  users: UserRow
  sign_in_codes: SignInCodeRow
  sign_in_limits: SignInLimitRow
  sessions: SessionRow
}
