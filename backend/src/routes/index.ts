import type { FastifyInstance } from 'fastify'
import type { Api } from '../api'
import { identify } from '../controllers/accounts/sessions'
import type { UploadReader } from '../uploads/uploadReader'
import { addGroupRoutes } from './groups'
import { addMeRoutes } from './me'
import { addOpenRoutes } from './open'
import { addRunRoutes } from './runs'

declare module 'fastify' {
  interface FastifyRequest {
    userId: string
    sessionId: string
  }
}

/** Every route in `scope` then needs a live session. */
function requireSignIn(scope: FastifyInstance, api: Api) {
  scope.decorateRequest('userId', '')
  scope.decorateRequest('sessionId', '')
  scope.addHook('onRoute', ({ schema }) => {
    if (schema) schema.security = [{ bearer: [] }]
  })
  scope.addHook('onRequest', async (request, reply) => {
    reply.header('Cache-Control', 'no-store')
    Object.assign(request, await identify(api, request.headers.authorization))
  })
}

export async function addRoutes(
  app: FastifyInstance,
  api: Api,
  readUpload: UploadReader,
  hasWebApp: boolean,
) {
  addOpenRoutes(app, api, hasWebApp)
  await app.register(async (signedIn) => {
    requireSignIn(signedIn, api)
    addMeRoutes(signedIn, api)
    addRunRoutes(signedIn, api, readUpload)
    await signedIn.register(async (scope) => addGroupRoutes(scope, api))
  })
}
