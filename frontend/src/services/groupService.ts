import {
  challengeSchema,
  groupDetailSchema,
  groupListSchema,
  hiddenMemberSchema,
  invitePreviewSchema,
  inviteSchema,
  removalSchema,
  type ChallengeDraft,
  type GroupDraft,
  type HideRequest,
} from '@relaxed/core/schemas/group'
import { z } from 'zod'
import { sendSignedIn } from './signedIn'

const done = z.object({})
// The id can come from a link, so it must stay one piece of the path.
const pathOf = (id: string) => `/groups/${encodeURIComponent(id)}`

export const getGroups = () => sendSignedIn({ url: '/groups' }, groupListSchema)

export const getGroup = (id: string, cursor?: string) =>
  sendSignedIn({ url: pathOf(id), params: { cursor } }, groupDetailSchema)

export const createGroup = (data: GroupDraft) =>
  sendSignedIn({ method: 'POST', url: '/groups', data }, groupDetailSchema)

export const previewInvite = (code: string) =>
  sendSignedIn({ method: 'POST', url: '/groups/preview', data: { code } }, invitePreviewSchema)

export const joinGroup = (code: string) =>
  sendSignedIn({ method: 'POST', url: '/groups/join', data: { code } }, groupDetailSchema)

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
