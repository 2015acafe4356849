import {
  challengeSchema,
  groupDetailSchema,
  groupListSchema,
  hiddenMemberSchema,
  invitePreviewSchema,
  inviteSchema,
  removalSchema,
  runnerRemovalSchema,
  type ChallengeDraft,
  type GroupDraft,
  type GroupPatch,
  type HideRequest,
} from '@relaxed/core/schemas/group'
import { z } from 'zod'
import type { Owner, Services } from '../createServices'

const done = z.object({})
// The id can come from a link, so it must stay one piece of the path.
const pathOf = (id: string) => `/groups/${encodeURIComponent(id)}`

/** A membership starts by this phone's clock, as its runs do. */
const dated = (body: object) => ({ ...body, sentAt: new Date().toISOString() })

export const getGroups = (owner: Owner) => owner.sendSignedIn({ url: '/groups' }, groupListSchema)

export const getGroup = (owner: Owner, id: string, cursor?: string) =>
  owner.sendSignedIn({ url: pathOf(id), params: { cursor } }, groupDetailSchema)

export const createGroup = (owner: Owner, draft: GroupDraft) =>
  owner.sendSignedIn({ method: 'POST', url: '/groups', data: dated(draft) }, groupDetailSchema)

export const previewInvite = (services: Services, code: string) =>
  services.send({ method: 'POST', url: '/groups/preview', data: { code } }, invitePreviewSchema)

export const joinGroup = (owner: Owner, code: string) =>
  owner.sendSignedIn(
    { method: 'POST', url: '/groups/join', data: dated({ code }) },
    groupDetailSchema,
  )

export const patchGroup = (owner: Owner, id: string, data: GroupPatch) =>
  owner.sendSignedIn({ method: 'PATCH', url: pathOf(id), data }, groupDetailSchema)

export const deleteGroup = (owner: Owner, id: string) =>
  owner.sendSignedIn({ method: 'DELETE', url: pathOf(id) }, done)

export const renewInvite = (owner: Owner, id: string) =>
  owner.sendSignedIn({ method: 'POST', url: `${pathOf(id)}/invite-code` }, inviteSchema)

export const removeMember = (owner: Owner, id: string, userId: string) =>
  owner.sendSignedIn({ method: 'DELETE', url: `${pathOf(id)}/members/${userId}` }, removalSchema)

export const hideMember = (owner: Owner, id: string, data: HideRequest) =>
  owner.sendSignedIn(
    { method: 'POST', url: `${pathOf(id)}/hidden-members`, data },
    hiddenMemberSchema,
  )

export const unhideMember = (owner: Owner, id: string, userId: string) =>
  owner.sendSignedIn({ method: 'DELETE', url: `${pathOf(id)}/hidden-members/${userId}` }, done)

export const createChallenge = (owner: Owner, id: string, data: ChallengeDraft) =>
  owner.sendSignedIn({ method: 'POST', url: `${pathOf(id)}/challenges`, data }, challengeSchema)

export const endChallenge = (owner: Owner, id: string, challengeId: string) =>
  owner.sendSignedIn(
    { method: 'POST', url: `${pathOf(id)}/challenges/${challengeId}/end` },
    challengeSchema,
  )

export const deleteChallenge = (owner: Owner, id: string, challengeId: string) =>
  owner.sendSignedIn({ method: 'DELETE', url: `${pathOf(id)}/challenges/${challengeId}` }, done)

export const takeOutRun = (owner: Owner, id: string, runId: string) =>
  owner.sendSignedIn({ method: 'DELETE', url: `${pathOf(id)}/runs/${runId}` }, done)

export const removeRunner = (owner: Owner, id: string, runId: string) =>
  owner.sendSignedIn(
    { method: 'DELETE', url: `${pathOf(id)}/runs/${runId}/runner` },
    runnerRemovalSchema,
  )
