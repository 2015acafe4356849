import helmet from '@fastify/helmet'
import { isLoopback } from '@relaxed/core/loopback'
import type { FastifyInstance } from 'fastify'
import { readFileSync } from 'node:fs'
import { isStandIn, type Config } from '../config'
import { Refusal } from '../refusal'

export function tlsOptions({ TLS_CERT_FILE, TLS_KEY_FILE }: Config) {
  return TLS_CERT_FILE && TLS_KEY_FILE
    ? { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) }
    : null
}

export async function guardTransport(app: FastifyInstance, config: Config) {
  const standIn = isStandIn(config)
  await app.register(helmet, {
    hsts: config.MODE === 'production',
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  })
  app.addHook('onRequest', async ({ hostname, protocol, url }) => {
    // A proxy or a rebound DNS name would otherwise hand the known code to the world.
    if (standIn && !isLoopback(hostname))
      throw new Refusal('host_not_allowed', 'Local mode answers only to localhost')
    if (!standIn && protocol !== 'https' && url !== '/health')
      throw new Refusal('tls_required', 'Use https')
  })
}
