import { screenAt, titled } from '../../screenOptions'
import { CreateChallenge } from './Challenges/CreateChallenge'
import { CreateGroup } from './CreateGroup'
import { GroupDetail } from './GroupDetail'
import { GroupSettings } from './GroupSettings'
import { Invite } from './Joining/Invite'
import { JoinGroup } from './Joining/JoinGroup'
import { Members } from './Members/Members'

// The server answers /join/CODE with a page of its own, so here the code is a query parameter.
export const inviteScreens = {
  JoinGroup: screenAt('join', () => JoinGroup, titled('groups.join.title')),
}

export const groupScreens = {
  CreateGroup: screenAt('new-group', () => CreateGroup, titled('groups.create.title')),
  GroupDetail: screenAt('group/:id', () => GroupDetail, titled('groups.detail.title')),
  Members: screenAt('group/:id/members', () => Members, titled('groups.members.title')),
  GroupSettings: screenAt(
    'group/:id/settings',
    () => GroupSettings,
    titled('groups.settings.title'),
  ),
  Invite: screenAt('group/:id/invite', () => Invite, titled('groups.invite.title')),
  CreateChallenge: screenAt(
    'group/:id/new-challenge',
    () => CreateChallenge,
    titled('groups.challenge.create'),
  ),
}
