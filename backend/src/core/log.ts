import { type Logger, pino } from 'pino'

/** Keeps tokens, codes and addresses out, by naming the few fields that may be written. */
export function createLog(level: string): Logger {
  return pino({
    level,
    serializers: {
      req: ({ method, url }: { method: string; url: string }) => ({
        method,
        path: url.split('?')[0],
      }),
      // PostgreSQL's errors quote the row at fault in their other fields.
      err: ({ name, code, message, stack }: NodeJS.ErrnoException) => ({
        name,
        code,
        message,
        stack,
      }),
    },
  })
}
