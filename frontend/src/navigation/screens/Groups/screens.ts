import { titled } from '../../screenOptions'
import { CreateChallenge } from './CreateChallenge'
import { CreateGroup } from './CreateGroup'
import { GroupDetail } from './GroupDetail'
import { GroupSettings } from './GroupSettings'
import { Invite } from './Invite'
import { JoinGroup } from './JoinGroup'
import { Members } from './Members'

// The server answers /join/CODE with a page of its own, so here the code is a query parameter.
export const inviteScreens = {
  JoinGroup: { screen: JoinGroup, options: titled('groups.join.title'), linking: 'join' },
}

export const groupScreens = {
  CreateGroup: {
    screen: CreateGroup,
    options: titled('groups.create.title'),
    linking: 'new-group',
  },
  GroupDetail: {
    screen: GroupDetail,
    options: titled('groups.detail.title'),
    linking: 'group/:id',
  },
  Members: {
    screen: Members,
    options: titled('groups.members.title'),
    linking: 'group/:id/members',
  },
  GroupSettings: {
    screen: GroupSettings,
    options: titled('groups.settings.title'),
    linking: 'group/:id/settings',
  },
  Invite: { screen: Invite, options: titled('groups.invite.title'), linking: 'group/:id/invite' },
  CreateChallenge: {
    screen: CreateChallenge,
    options: titled('groups.challenge.create'),
    linking: 'group/:id/new-challenge',
  },
}
