import type { ErrorReply } from '@set-tracker/domain'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { invalidRequest, RequestError } from '../core/errors'

function asRequestError(error: FastifyError | RequestError): RequestError | null {
  if (error instanceof RequestError) return error
  if (error.validation) return invalidRequest(error.validation[0]?.message ?? error.message)
  const status = error.statusCode ?? 500
  return status < 500 ? new RequestError(status, 'invalid_request', error.message) : null
}

export function replyWithError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRequestError(error)
  if (!refusal) request.log.error(error)
  const { status, code, message, retryAfterSeconds } =
    refusal ?? new RequestError(500, 'internal', 'Something went wrong on our side. Try again.')
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds)
  void reply.code(status).send({ error: { code, message } } satisfies ErrorReply)
}
