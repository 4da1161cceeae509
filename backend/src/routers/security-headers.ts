import type { FastifyInstance } from 'fastify'
import helmet from 'helmet'

/** Data that is never a page needs only these, which cost each reply far less than a page's. */
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
}

/** Nothing here assumes HTTPS, since a server on a home network has none. */
const setPageHeaders = helmet({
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

export function addSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    if (!request.url.startsWith('/api/'))
      return setPageHeaders(request.raw, reply.raw, () => done())
    reply.headers(API_HEADERS)
    done()
  })
}
