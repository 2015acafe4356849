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
import { send } from './client'
import { sendSignedIn } from './signedIn'

const done = z.object({})
// The id can come from a link, so it must stay one piece of the path.
const pathOf = (id: string) => `/groups/${encodeURIComponent(id)}`

/** A membership starts by this phone's clock, as its runs do. */
const dated = (body: object) => ({ ...body, sentAt: new Date().toISOString() })

export const getGroups = () => sendSignedIn({ url: '/groups' }, groupListSchema)

export const getGroup = (id: string, cursor?: string) =>
  sendSignedIn({ url: pathOf(id), params: { cursor } }, groupDetailSchema)

export const createGroup = (draft: GroupDraft) =>
  sendSignedIn({ method: 'POST', url: '/groups', data: dated(draft) }, groupDetailSchema)

export const previewInvite = (code: string) =>
  send({ method: 'POST', url: '/groups/preview', data: { code } }, invitePreviewSchema)

export const joinGroup = (code: string) =>
  sendSignedIn({ method: 'POST', url: '/groups/join', data: dated({ code }) }, groupDetailSchema)

export const patchGroup = (id: string, data: GroupPatch) =>
  sendSignedIn({ method: 'PATCH', url: pathOf(id), data }, groupDetailSchema)

export const deleteGroup = (id: string) => sendSignedIn({ method: 'DELETE', url: pathOf(id) }, done)

export const renewInvite = (id: string) =>
  sendSignedIn({ method: 'POST', url: `${pathOf(id)}/invite-code` }, inviteSchema)

export const removeMember = (id: string, userId: string) =>
  sendSignedIn({ method: 'DELETE', url: `${pathOf(id)}/members/${userId}` }, removalSchema)

export const hideMember = (id: string, data: HideRequest) =>
  sendSignedIn({ method: 'POST', url: `${pathOf(id)}/hidden-members`, data }, hiddenMemberSchema)

export const unhideMember = (id: string, userId: string) =>
  sendSignedIn({ method: 'DELETE', url: `${pathOf(id)}/hidden-members/${userId}` }, done)

export const createChallenge = (id: string, data: ChallengeDraft) =>
  sendSignedIn({ method: 'POST', url: `${pathOf(id)}/challenges`, data }, challengeSchema)

export const endChallenge = (id: string, challengeId: string) =>
  sendSignedIn(
    { method: 'POST', url: `${pathOf(id)}/challenges/${challengeId}/end` },
    challengeSchema,
  )

export const deleteChallenge = (id: string, challengeId: string) =>
  sendSignedIn({ method: 'DELETE', url: `${pathOf(id)}/challenges/${challengeId}` }, done)

export const takeOutRun = (id: string, runId: string) =>
  sendSignedIn({ method: 'DELETE', url: `${pathOf(id)}/runs/${runId}` }, done)

export const removeRunner = (id: string, runId: string) =>
  sendSignedIn({ method: 'DELETE', url: `${pathOf(id)}/runs/${runId}/runner` }, runnerRemovalSchema)
