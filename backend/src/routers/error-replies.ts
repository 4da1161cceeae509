import type { ErrorReply } from '@set-tracker/domain'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { invalidRequest, RequestError } from '../core/errors'
import { isDatabaseUnreachable, isDiskFull } from '../db/faults'

const RETRY_AFTER_SECONDS = 5

function asRequestError(error: FastifyError | RequestError): RequestError | null {
  if (error instanceof RequestError) return error
  if (error.validation) return invalidRequest(error.validation[0]?.message ?? error.message)
  const status = error.statusCode ?? 500
  return status < 500 ? new RequestError(status, 'invalid_request', error.message) : null
}

function explainFault(error: Error): RequestError {
  if (isDiskFull(error)) {
    return new RequestError(
      503,
      'disk_full',
      "The server's disk is full, so it could not save this. Try again later.",
      RETRY_AFTER_SECONDS,
    )
  }
  if (isDatabaseUnreachable(error)) {
    return new RequestError(
      503,
      'database_unavailable',
      'The server cannot reach its database. Try again shortly.',
      RETRY_AFTER_SECONDS,
    )
  }
  return new RequestError(500, 'internal', 'Something went wrong on our side. Try again.')
}

export function replyWithError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRequestError(error)
  if (!refusal) request.log.error(error)
  const { status, code, message, retryAfterSeconds } = refusal ?? explainFault(error)
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds)
  void reply.code(status).send({ error: { code, message } } satisfies ErrorReply)
}
