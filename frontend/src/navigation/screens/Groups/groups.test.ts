import {
  choose,
  holdToFinish,
  jog,
  openAsGuest,
  screen,
  settle,
  shows,
  tab,
  tap,
  type,
} from '../../../../testing/app'
import { cannedServer, group } from '../../../../testing/groupsServer'
import { currentPhone as phone } from '../../../../testing/phone'

test("a challenge takes its dates from the system's picker and its target in miles", async () => {
  const { sent, signIn } = cannedServer()
  await signIn()
  await tab('Groups')
  await tap(/Sunday strollers/)
  await tap('Create challenge')
  await type('Title', 'June')
  await type('Shared total to reach (mi)', '10,0')
  async function pickLastDay(day) {
    if (phone().os === 'android') await tap(/^Last day/)
    await settle(() => screen().getByLabelText('Last day').props.onValueChange({}, new Date(day)))
    await tap('Create challenge')
  }
  await pickLastDay('2025-06-01')
  expect(shows('The last day cannot be before the first.')).toBe(true)
  await pickLastDay('2025-06-30')
  expect(sent[`post /groups/${group.id}/challenges`]).toEqual({
    id: expect.any(String),
    title: 'June',
    metric: 'distance',
    target: expect.closeTo(16.09344),
    startsOn: '2025-06-02',
    endsOn: '2025-06-30',
    timeZone: 'Europe/Berlin',
  })
})

test('a report starts an e-mail to the operator, or gives the address if there is no mail app', async () => {
  await cannedServer().signIn()
  await tab('Groups')
  await tap(/Sunday strollers/)
  await tap('Options for a run by Elm')
  const { openURL } = require('react-native').Linking
  openURL.mockRejectedValueOnce(new Error('No app'))
  await tap('Report this run')
  const { pathname, searchParams } = new URL(openURL.mock.calls[0][0])
  expect([pathname, searchParams.get('subject')]).toEqual([
    'help@example.org',
    expect.stringContaining(group.runs[0].id),
  ])
  expect(searchParams.get('body')).toContain('Note: Ducks & geese')
  expect(shows(/No e-mail app opened. Write to help@example.org/)).toBe(true)
})

test('Run summary names the challenge that a run would add to, with Groups never opened', async () => {
  await cannedServer().signIn()
  await tap('Start')
  await jog(200)
  await holdToFinish()
  await choose('Shared to my groups')
  expect(shows(/“June”/)).toBe(true)
})

test('Groups asks a guest to sign in, and leads there', async () => {
  await openAsGuest()
  await tab('Groups')
  await tap('Sign in')
  expect(screen().getByLabelText('E-mail address')).toBeTruthy()
})
