import { titled } from '../../screenOptions'
import { CreateChallenge } from './CreateChallenge'
import { CreateGroup } from './CreateGroup'
import { GroupDetail } from './GroupDetail'
import { JoinGroup } from './JoinGroup'

export const inviteScreens = {
  JoinGroup: { screen: JoinGroup, options: titled('groups.join.title'), linking: 'join/:code?' },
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
  CreateChallenge: {
    screen: CreateChallenge,
    options: titled('groups.challenge.create'),
    linking: 'group/:id/new-challenge',
  },
}
