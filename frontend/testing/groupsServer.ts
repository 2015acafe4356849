import { openApp, openAsGuest, tap, type } from './app'
import { currentPhone } from './phone'

// Canned replies for the screens. The browser tests cover the same screens against the real server.

const id = (n) => `00000000-0000-4000-8000-00000000000${n}`
const createdAt = '2025-06-01T00:00:00.000Z'

export const user = {
  id: id(1),
  email: 'runner@example.org',
  displayName: 'Fern',
  units: 'mi',
  weightKg: null,
  weightUnit: 'kg',
  messageTime: '08:00',
  editedAt: {},
  createdAt,
  onboarded: true,
}

const challenge = {
  id: id(3),
  groupId: id(2),
  title: 'June',
  metric: 'distance',
  target: 16.09344,
  total: 8,
  state: 'active',
  startsOn: '2025-06-01',
  endsOn: '2025-06-30',
  timeZone: 'UTC',
}

export const group = {
  id: id(2),
  name: 'Sunday strollers',
  creatorId: user.id,
  createdAt,
  joinedAt: createdAt,
  memberCount: 2,
  inviteCode: 'ABCD2345',
  challenges: [challenge],
  members: [
    { userId: id(5), displayName: 'Elm' },
    { userId: user.id, displayName: 'Fern' },
  ],
  hiddenUserIds: [],
  runs: [{ id: id(4), displayName: 'Elm', day: '2025-06-01', note: 'Ducks & geese', shape: [] }],
  nextCursor: null,
}

/** `replies` can be changed by the test, and `sent` holds the latest body for each route. */
export function cannedServer() {
  const sent = {}
  const replies = {
    'post /auth/request-code': {},
    'post /auth/verify': { accessToken: 'access', refreshToken: 'refresh', user },
    'get /about': { operator: null, contactEmail: 'help@example.org' },
    'get /groups': [group],
    'post /groups/preview': { name: group.name },
    'post /groups/join': group,
    [`get /groups/${group.id}`]: group,
    [`post /groups/${group.id}/challenges`]: challenge,
  }
  function connect() {
    require('../src/services/api/http').http.defaults.adapter = async ({ method, url, data }) => {
      if (!currentPhone().online) throw new Error('Offline')
      sent[`${method} ${url}`] = data && JSON.parse(data)
      return { status: 200, data: await replies[`${method} ${url}`] }
    }
  }
  const open = () => openApp(connect)
  async function signIn() {
    await open()
    await type('E-mail address', user.email)
    await tap('Send me a code')
    await type('Six-digit code', '123456')
    await tap('Continue')
  }
  return { sent, replies, open, openAsGuest: () => openAsGuest(connect), signIn }
}
