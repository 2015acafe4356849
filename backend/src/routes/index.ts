import { aboutSchema } from '@relaxed/core/schemas/about'
import * as account from '@relaxed/core/schemas/account'
import { errorSchema } from '@relaxed/core/schemas/errors'
import * as group from '@relaxed/core/schemas/group'
import { profilePatchSchema } from '@relaxed/core/schemas/profile'
import { runChangesQuerySchema, runChangesSchema } from '@relaxed/core/schemas/runChanges'
import * as sync from '@relaxed/core/schemas/sync'
import type { FastifyInstance } from 'fastify'
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod'
import { Readable } from 'node:stream'
import { z } from 'zod'
import type { Api } from '../api'
import { contactOf } from '../config'
import * as auth from '../controllers/accounts/sessions'
import * as challenges from '../controllers/groups/challenges'
import * as creator from '../controllers/groups/creatorActions'
import * as deletion from '../controllers/accounts/deletion'
import { showGroup } from '../controllers/groups/detail'
import * as groups from '../controllers/groups/groups'
import { healthCheck } from '../controllers/health'
import * as hiddenMembers from '../controllers/groups/hiddenMembers'
import * as me from '../controllers/accounts/profile'
import { listChanges } from '../controllers/runs/changes'
import * as runs from '../controllers/runs/runs'
import * as signIn from '../controllers/accounts/signIn'
import { deletionPage } from '../pages/deletion'
import { addInvitePages } from '../pages/invitePages'
import { privacyPage } from '../pages/privacy'
import { limitJoins, limitLookups } from '../security/inviteGuesses'
import { perNetwork } from '../security/rateLimits'
import type { UploadReader } from '../uploads/uploadReader'

declare module 'fastify' {
  interface FastifyRequest {
    userId: string
    sessionId: string
  }
}

const id = z.uuid().toLowerCase()
const byId = z.object({ id })
const byChallenge = byId.extend({ challengeId: id })
const byRun = byId.extend({ runId: id })
const done = z.object({})

const takes = <Parts extends object, Reply extends z.ZodType>(parts: Parts, reply: Reply) => ({
  schema: { ...parts, response: { 200: reply, '4xx': errorSchema } },
})

function addOpenRoutes(server: FastifyInstance, api: Api, hasWebApp: boolean) {
  const app = server.withTypeProvider<ZodTypeProvider>()
  const hidden = { schema: { hide: true } }

  app.get(
    '/health',
    takes({}, z.object({ status: z.string(), mode: z.string() })),
    healthCheck(api),
  )
  app.get('/about', takes({}, aboutSchema), () => ({
    operator: api.config.OPERATOR_NAME ?? null,
    contactEmail: contactOf(api.config),
  }))
  app.get('/openapi.json', hidden, () => app.swagger())
  app.get('/delete-my-data', hidden, (_, reply) =>
    reply.type('text/html').send(deletionPage(api.config)),
  )
  app.get('/privacy', hidden, (_, reply) => reply.type('text/html').send(privacyPage(api.config)))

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
    (r) => auth.refresh(api, r.body.refreshToken),
  )
  app.post('/auth/sign-out', takes({ body: account.refreshRequestSchema }, done), (r) =>
    auth.signOut(api, r.body.refreshToken),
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
    (r) => limitLookup(r, () => groups.previewInvite(api, r.body.code)),
  )
}

/** The body stays a stream until `readUpload` checks it, against the schema that is published here. */
function addUploadRoute(server: FastifyInstance, api: Api, readUpload: UploadReader) {
  server.removeAllContentTypeParsers()
  server.addContentTypeParser('application/json', async (_: unknown, payload: Readable) => payload)
  server.put<{ Params: { id: string }; Body: Readable | undefined }>(
    '/runs/:id',
    {
      ...takes({ params: byId, body: sync.runUploadSchema }, sync.serverRunSchema),
      validatorCompiler: (part) =>
        part.httpPart === 'body' ? () => true : validatorCompiler({ ...part, schema: byId }),
    },
    async (r) =>
      runs.upload(api, r.userId, r.params.id, await readUpload(r.body ?? Readable.from([]))),
  )
}

function addSignedInRoutes(server: FastifyInstance, api: Api, readUpload: UploadReader) {
  const app = server.withTypeProvider<ZodTypeProvider>()
  app.decorateRequest('userId', '')
  app.decorateRequest('sessionId', '')
  app.addHook('onRoute', ({ schema }) => {
    if (schema) schema.security = [{ bearer: [] }]
  })
  app.addHook('onRequest', async (request, reply) => {
    reply.header('Cache-Control', 'no-store')
    const { userId, sessionId } = await auth.identify(api, request.headers.authorization)
    Object.assign(request, { userId, sessionId })
  })

  app.get('/me', takes({}, account.userSchema), (r) => me.show(api, r.userId))
  app.patch('/me', takes({ body: profilePatchSchema }, account.userSchema), (r) =>
    me.edit(api, r.userId, r.body),
  )
  app.put('/me/badges', takes({ body: account.badgeListSchema }, account.badgeListSchema), (r) =>
    me.mergeBadges(api, r.userId, r.body.badges),
  )
  app.post('/me/deletion', takes({}, account.deletionSchema), (r) =>
    deletion.requestDeletion(api, r.userId),
  )

  app.get('/runs', takes({ querystring: runChangesQuerySchema }, runChangesSchema), (r) =>
    listChanges(api, r, r.query.cursor, r.query.checksum),
  )
  app.get(
    '/runs/:id',
    takes({ params: byId, querystring: sync.runQuerySchema }, sync.runInEitherFormSchema),
    (r) => runs.show(api, r.userId, r.params.id, r.query.points),
  )
  app.register(async (scope) => addUploadRoute(scope, api, readUpload))
  app.delete('/runs/:id', takes({ params: byId }, done), (r) =>
    runs.remove(api, r.userId, r.params.id),
  )

  app.get('/groups', takes({}, group.groupListSchema), (r) => groups.list(api, r.userId))
  app.post('/groups', takes({ body: group.groupDraftSchema }, group.groupDetailSchema), (r) =>
    groups.create(api, r.userId, r.body),
  )
  const limitJoin = limitJoins(app)
  app.post('/groups/join', takes({ body: group.joinRequestSchema }, group.groupDetailSchema), (r) =>
    limitJoin(r, () => groups.join(api, r.userId, r.body)),
  )
  app.get(
    '/groups/:id',
    takes({ params: byId, querystring: group.groupDetailQuerySchema }, group.groupDetailSchema),
    (r) => showGroup(api, r.userId, r.params.id, r.query.cursor),
  )
  app.patch(
    '/groups/:id',
    takes({ params: byId, body: group.groupPatchSchema }, group.groupDetailSchema),
    (r) => creator.editGroup(api, r.userId, r.params.id, r.body),
  )
  app.delete('/groups/:id', takes({ params: byId }, done), (r) =>
    groups.remove(api, r.userId, r.params.id),
  )
  app.post('/groups/:id/invite-code', takes({ params: byId }, group.inviteSchema), (r) =>
    groups.renewInvite(api, r.userId, r.params.id),
  )
  app.delete(
    '/groups/:id/members/:userId',
    takes({ params: byId.extend({ userId: id }) }, group.removalSchema),
    (r) => groups.removeMember(api, r.userId, r.params.id, r.params.userId),
  )
  app.post(
    '/groups/:id/hidden-members',
    takes({ params: byId, body: group.hideRequestSchema }, group.hiddenMemberSchema),
    (r) => hiddenMembers.hide(api, r.userId, r.params.id, r.body),
  )
  app.delete(
    '/groups/:id/hidden-members/:userId',
    takes({ params: byId.extend({ userId: id }) }, done),
    (r) => hiddenMembers.unhide(api, r.userId, r.params.id, r.params.userId),
  )
  app.post(
    '/groups/:id/challenges',
    takes({ params: byId, body: group.challengeDraftSchema }, group.challengeSchema),
    (r) => challenges.create(api, r.userId, r.params.id, r.body),
  )
  app.post(
    '/groups/:id/challenges/:challengeId/end',
    takes({ params: byChallenge }, group.challengeSchema),
    (r) => challenges.end(api, r.userId, r.params.id, r.params.challengeId),
  )
  app.delete('/groups/:id/challenges/:challengeId', takes({ params: byChallenge }, done), (r) =>
    creator.removeChallenge(api, r.userId, r.params.id, r.params.challengeId),
  )
  app.delete('/groups/:id/runs/:runId', takes({ params: byRun }, done), (r) =>
    creator.takeOutRun(api, r.userId, r.params.id, r.params.runId),
  )
  app.delete(
    '/groups/:id/runs/:runId/runner',
    takes({ params: byRun }, group.runnerRemovalSchema),
    (r) => creator.removeRunner(api, r.userId, r.params.id, r.params.runId),
  )
}

export async function addRoutes(
  app: FastifyInstance,
  api: Api,
  readUpload: UploadReader,
  hasWebApp: boolean,
) {
  addOpenRoutes(app, api, hasWebApp)
  await app.register(async (signedIn) => addSignedInRoutes(signedIn, api, readUpload))
}
