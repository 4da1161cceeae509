import { createHmac } from 'node:crypto'
import OAuth from 'oauth-1.0a'
import type { Auth } from './source-fields'

const HIDDEN = '[secret]'

interface SecretVariable {
  field: string
  variable: string
  /** Empty when the variable is not set. */
  value: string
}

export interface AuthorisedRequest {
  url: URL
  headers: Record<string, string>
}

// Secrets are read where they are used, so that no settings object holds one.
function secret(variable: string): string {
  return process.env[variable]?.trim() ?? ''
}

export function secretVariables(auth: Auth | undefined): SecretVariable[] {
  return Object.entries(auth ?? {})
    .filter(([field]) => /env$/i.test(field))
    .map(([field, variable]) => ({ field, variable, value: secret(variable) }))
}

/** Services quote keys in their error messages, and so do network errors. */
export function withoutSecrets(text: string, auth: Auth | undefined): string {
  return secretVariables(auth)
    .flatMap(({ value }) => (value === '' ? [] : [value, encodeURIComponent(value)]))
    .sort((left, right) => right.length - left.length)
    .reduce((safe, spelling) => safe.replaceAll(spelling, HIDDEN), text)
}

function oauthHeader(url: URL, auth: Extract<Auth, { type: 'oauth1' }>): string {
  const oauth = new OAuth({
    consumer: { key: secret(auth.consumerKeyEnv), secret: secret(auth.consumerSecretEnv) },
    signature_method: 'HMAC-SHA1',
    hash_function: (text, key) => createHmac('sha1', key).update(text).digest('base64'),
  })
  // The library's own reading of a query leaves "+" and escaped names undecoded.
  const data = Object.fromEntries(
    [...url.searchParams.keys()].map((name) => [name, url.searchParams.getAll(name)]),
  )
  const token = { key: secret(auth.tokenEnv), secret: secret(auth.tokenSecretEnv) }
  const request = { method: 'GET', url: url.origin + url.pathname, data }
  return oauth.toHeader(oauth.authorize(request, token)).Authorization
}

export function authorise(address: URL, auth: Auth | undefined): AuthorisedRequest {
  const url = new URL(address)
  switch (auth?.type) {
    case 'header':
      return { url, headers: { [auth.name]: auth.prefix + secret(auth.env) } }
    case 'query':
      url.searchParams.set(auth.name, secret(auth.env))
      return { url, headers: {} }
    case 'oauth1':
      return { url, headers: { authorization: oauthHeader(url, auth) } }
    case undefined:
      return { url, headers: {} }
  }
}

/** For another host. A redirect often repeats the query that it was asked with, key and all. */
export function withoutCredentials(address: URL, auth: Auth | undefined): AuthorisedRequest {
  const url = new URL(address)
  for (const [name, value] of address.searchParams) {
    if (withoutSecrets(value, auth) !== value) url.searchParams.delete(name)
  }
  return { url, headers: {} }
}
