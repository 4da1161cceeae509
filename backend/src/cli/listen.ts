import type { FastifyInstance } from 'fastify'
import { OperatorError, reasonOf } from '../core/errors'

/** Starts taking requests, and gives the server's address. */
export async function listen(app: FastifyInstance, host: string, port: number): Promise<string> {
  app.addHook('preClose', (done) => {
    // A request in flight would otherwise leave its connection open, and hold up the exit.
    app.server.keepAliveTimeout = 1
    done()
  })
  // A fault in a plugin surfaces here, so that it is not blamed on the address.
  await app.ready()
  try {
    return await app.listen({ host, port })
  } catch (error) {
    throw new OperatorError(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that has it, or set PORT to another.`
        : `Cannot listen on ${host}:${port}: ${reasonOf(error)}. Check HOST and PORT.`,
    )
  }
}
