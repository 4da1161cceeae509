const MAX_MESSAGE_LENGTH = 300

/** A source's fault. The message holds no secret, so it may be logged, stored and shown. */
export class SourceError extends Error {
  constructor(
    message: string,
    /** The HTTP status, or the code inside a 200 that stands for one. */
    readonly status: number | null = null,
    readonly retryAfterMs = 0,
  ) {
    super(message)
  }

  /** Whether the same request may well succeed in a moment. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500
  }
}

/** A service's words go into logs and terminals, so they are kept to one short, plain line. */
export function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').slice(0, MAX_MESSAGE_LENGTH)
}
