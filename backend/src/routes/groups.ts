import * as group from '@relaxed/core/schemas/group'
import type { FastifyInstance } from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import type { Api } from '../api'
import * as challenges from '../controllers/groups/challenges'
import { showGroup } from '../controllers/groups/detail'
import { takeOutRun } from '../controllers/groups/feed'
import * as groups from '../controllers/groups/groups'
import * as hiddenMembers from '../controllers/groups/hiddenMembers'
import * as memberships from '../controllers/groups/memberships'
import { limitGroupChanges } from '../security/groupChanges'
import { limitJoins } from '../security/inviteGuesses'
import { byId, done, id, takes } from './schemas'

const byMember = byId.extend({ userId: id })
const byChallenge = byId.extend({ challengeId: id })
const byRun = byId.extend({ runId: id })

export function addGroupRoutes(server: FastifyInstance, api: Api) {
  const app = server.withTypeProvider<ZodTypeProvider>()
  limitGroupChanges(app)

  app.get('/groups', takes({}, group.groupListSchema), (r) => groups.list(api, r.userId))
  app.post('/groups', takes({ body: group.groupDraftSchema }, group.groupDetailSchema), (r) =>
    groups.create(api, r.userId, r.body),
  )
  const limitJoin = limitJoins(app)
  app.post('/groups/join', takes({ body: group.joinRequestSchema }, group.groupDetailSchema), (r) =>
    limitJoin(r, () => memberships.join(api, r.userId, r.body)),
  )
  app.get(
    '/groups/:id',
    takes({ params: byId, querystring: group.groupDetailQuerySchema }, group.groupDetailSchema),
    (r) => showGroup(api, r.userId, r.params.id, r.query.cursor),
  )
  app.patch(
    '/groups/:id',
    takes({ params: byId, body: group.groupPatchSchema }, group.groupDetailSchema),
    (r) => groups.edit(api, r.userId, r.params.id, r.body),
  )
  app.delete('/groups/:id', takes({ params: byId }, done), (r) =>
    groups.remove(api, r.userId, r.params.id),
  )
  app.post('/groups/:id/invite-code', takes({ params: byId }, group.inviteSchema), (r) =>
    memberships.renewInvite(api, r.userId, r.params.id),
  )
  app.delete('/groups/:id/members/:userId', takes({ params: byMember }, group.removalSchema), (r) =>
    memberships.removeMember(api, r.userId, r.params.id, r.params.userId),
  )
  app.post(
    '/groups/:id/hidden-members',
    takes({ params: byId, body: group.hideRequestSchema }, group.hiddenMemberSchema),
    (r) => hiddenMembers.hide(api, r.userId, r.params.id, r.body),
  )
  app.delete('/groups/:id/hidden-members/:userId', takes({ params: byMember }, done), (r) =>
    hiddenMembers.unhide(api, r.userId, r.params.id, r.params.userId),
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
    challenges.remove(api, r.userId, r.params.id, r.params.challengeId),
  )
  app.delete('/groups/:id/runs/:runId', takes({ params: byRun }, done), (r) =>
    takeOutRun(api, r.userId, r.params.id, r.params.runId),
  )
  app.delete(
    '/groups/:id/runs/:runId/runner',
    takes({ params: byRun }, group.runnerRemovalSchema),
    (r) => memberships.removeRunner(api, r.userId, r.params.id, r.params.runId),
  )
}
