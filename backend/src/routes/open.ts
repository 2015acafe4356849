import { aboutSchema } from '@relaxed/core/schemas/about'
import * as account from '@relaxed/core/schemas/account'
import * as group from '@relaxed/core/schemas/group'
import type { FastifyInstance } from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import { z } from 'zod'
import type { Api } from '../api'
import { contactOf } from '../config'
import * as deletion from '../controllers/accounts/deletion'
import * as sessions from '../controllers/accounts/sessions'
import * as signIn from '../controllers/accounts/signIn'
import { previewInvite } from '../controllers/groups/memberships'
import { healthCheck } from '../controllers/health'
import { deletionPage } from '../pages/deletion'
import { addInvitePages } from '../pages/invitePages'
import { privacyPage } from '../pages/privacy'
import { limitLookups } from '../security/inviteGuesses'
import { done, takes, unlisted } from './schemas'

/** Loose, because a whole running club may share one network. Counted in each process. */
const perNetwork = { rateLimit: { max: 600, timeWindow: '1 minute' } }

export function addOpenRoutes(server: FastifyInstance, api: Api, hasWebApp: boolean) {
  const app = server.withTypeProvider<ZodTypeProvider>()

  app.get(
    '/health',
    takes({}, z.object({ status: z.string(), mode: z.string() })),
    healthCheck(api),
  )
  app.get('/about', takes({}, aboutSchema), () => ({
    operator: api.config.OPERATOR_NAME ?? null,
    contactEmail: contactOf(api.config),
  }))
  app.get('/openapi.json', unlisted, () => app.swagger())
  app.get('/delete-my-data', unlisted, (_, reply) =>
    reply.type('text/html').send(deletionPage(api.config)),
  )
  app.get('/privacy', unlisted, (_, reply) => reply.type('text/html').send(privacyPage(api.config)))

  app.post(
    '/auth/request-code',
    { ...takes({ body: account.codeRequestSchema }, done), config: perNetwork },
    (r) => signIn.requestCode(api, r.body),
  )
  app.post(
    '/auth/verify',
    { ...takes({ body: account.verifyRequestSchema }, account.signInSchema), config: perNetwork },
    (r) => signIn.verify(api, r.body),
  )
  app.post(
    '/auth/refresh',
    takes({ body: account.refreshRequestSchema }, account.tokensSchema),
    (r) => sessions.refresh(api, r.body.refreshToken),
  )
  app.post('/auth/sign-out', takes({ body: account.refreshRequestSchema }, done), (r) =>
    sessions.signOut(api, r.body.refreshToken),
  )
  app.post(
    '/auth/deletions',
    {
      ...takes({ body: account.deletionCheckSchema }, account.deletedUsersSchema),
      config: perNetwork,
    },
    (r) => deletion.checkDeletions(api, r.body),
  )

  const limitLookup = limitLookups(app)
  addInvitePages(app, api, limitLookup, hasWebApp)
  app.post(
    '/groups/preview',
    takes({ body: group.inviteLookupSchema }, group.invitePreviewSchema),
    (r) => limitLookup(r, () => previewInvite(api, r.body.code)),
  )
}
