/** A refusal whose message is fit to show to the app's user. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message)
  }
}

export function notFound(message: string): RequestError {
  return new RequestError(404, 'not_found', message)
}

export function signedOut(): RequestError {
  return new RequestError(401, 'unauthorized', 'Please sign in again.')
}

export function invalidRequest(message: string): RequestError {
  return new RequestError(400, 'invalid_request', message)
}

/** A fault that the operator can mend. The command prints it as one line, with no stack. */
export class OperatorError extends Error {}

/** Why a system call failed. A connection refused at several addresses has a code and no message. */
export function reasonOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException
  return message || String(code)
}
