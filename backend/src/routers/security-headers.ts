import helmet from '@fastify/helmet'
import type { FastifyInstance } from 'fastify'

/** Nothing here assumes HTTPS, since a server on a home network has none. */
export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    strictTransportSecurity: false,
    // Browsers log an error for these two over plain HTTP.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    contentSecurityPolicy: {
      directives: {
        // Catalogue pictures are wherever the operator's catalogue says.
        imgSrc: ["'self'", 'http:', 'https:', 'data:', 'blob:'],
        // The app reads a camera frame or a chosen file back from its data: or blob: address.
        connectSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  })
}
