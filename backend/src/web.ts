import fastifyStatic from '@fastify/static'
import type { FastifyInstance, FastifyReply } from 'fastify'

const HASHED_NAME = /[.-][0-9a-f]{32}\./

/** Serves the web build, and gives the function that answers for the app's own addresses. */
export async function serveWebApp(app: FastifyInstance, root: string) {
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'Cache-Control',
        HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  })
  return (reply: FastifyReply) => reply.sendFile('index.html')
}
