/** A failed call. Its message is fit to show; `status` is null when no reply came. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message)
  }
}

/** The server is out of reach, slow or refusing for now, so the same call may work later. */
export function isUnreachable(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false
  const { status } = error
  return status === null || status === 408 || status === 429 || status >= 500
}
