import * as account from '@relaxed/core/schemas/account'
import type { FastifyInstance } from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import type { Api } from '../api'
import * as deletion from '../controllers/accounts/deletion'
import * as profile from '../controllers/accounts/profile'
import { takes } from './schemas'

export function addMeRoutes(server: FastifyInstance, api: Api) {
  const app = server.withTypeProvider<ZodTypeProvider>()
  app.get('/me', takes({}, account.userSchema), (r) => profile.show(api, r.userId))
  app.patch('/me', takes({ body: account.profilePatchSchema }, account.userSchema), (r) =>
    profile.edit(api, r.userId, r.body),
  )
  app.put('/me/badges', takes({ body: account.badgeListSchema }, account.badgeListSchema), (r) =>
    profile.mergeBadges(api, r.userId, r.body.badges),
  )
  app.post('/me/deletion', takes({}, account.deletionSchema), (r) =>
    deletion.requestDeletion(api, r.userId),
  )
}
