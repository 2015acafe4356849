import {
  button,
  choose,
  holdToFinish,
  jog,
  kill,
  press,
  screen,
  services,
  setAppState,
  setOnline,
  settle,
  shows,
  tab,
  tap,
} from '../../../../testing/app'
import { cannedServer, group } from '../../../../testing/groupsServer'
import { currentPhone as phone } from '../../../../testing/phone'

const NEWS = 'You completed “June” together'
const completed = {
  ...group.challenges[0],
  metric: 'runs',
  target: 1,
  total: 4,
  state: 'completed',
  completedOn: '2025-06-02',
}

const offer = () => screen().queryByRole('checkbox', { name: 'Share my new runs' })
const isChecked = (name) => Boolean(screen().queryByRole('radio', { name, checked: true }))
const draft = () => services().draft.read()
const refresh = () =>
  settle(() => require('../../../stores/groups/groupsCache').refreshGroups(), 100)

async function record() {
  await tap('Start')
  await jog(200)
  await holdToFinish()
}

async function discard() {
  await tap('Discard')
  await tap('Discard')
}

test('Home tells of a completion once, and only when someone can see it', async () => {
  const { replies, signIn, open } = cannedServer()
  await signIn()
  await setAppState('background')
  replies['get /groups'] = [{ ...group, challenges: [completed] }]
  await refresh()
  await kill()
  phone().appState = 'active'
  await open()
  expect(shows(NEWS)).toBe(true)
  await kill()
  await open()
  expect(shows(NEWS)).toBe(false)

  const another = { ...completed, id: group.id }
  replies['get /groups'] = [{ ...group, joinedAt: '2025-06-03T00:00:00Z', challenges: [another] }]
  await refresh()
  expect(shows(NEWS)).toBe(false)
  phone().diskFull = true
  replies['get /groups'] = [{ ...group, challenges: [another] }]
  await refresh()
  await tap('Put this news away')
  expect(shows(NEWS)).toBe(false)
})

test('a completed challenge gives its total alone, and is shared as a line of text', async () => {
  const { replies, signIn } = cannedServer()
  replies['get /groups'] = [
    (replies[`get /groups/${group.id}`] = { ...group, challenges: [completed] }),
  ]
  await signIn()
  await refresh()
  await tap(/You completed/)
  const share = jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({})
  await tap('Share “June”')
  expect([shows('4 runs together'), shows(/Completed together/)]).toEqual([true, true])
  expect(share).toHaveBeenCalledWith({
    message: 'Sunday strollers completed “June”: 4 runs together.',
  })
})

test('"Share my new runs" is offered on sharing, is off until chosen, and overrules no choice', async () => {
  const { signIn, open } = cannedServer()
  await signIn()
  await refresh()
  await record()
  expect([isChecked('Private'), offer()]).toEqual([true, null])
  await choose('Shared to my groups')
  await discard()
  await record()
  expect(isChecked('Private')).toBe(true)
  await choose('Shared to my groups')
  await press(offer())
  await discard()

  await record()
  expect(isChecked('Shared to my groups')).toBe(true)
  expect(draft().previewedZones.length).toBeGreaterThan(0)
  await choose('Private')
  await kill()
  await open()
  expect(isChecked('Private')).toBe(true)
  await discard()

  await tap('Start')
  await settle(() => require('../../../stores/groups/newRunSharing').setSharesNewRuns(false))
  expect(draft().visibility).toBe('private')
})

test('offline, a listed group shows its name and challenges the first time', async () => {
  await cannedServer().signIn()
  await refresh()
  await setOnline(false)
  await tab('Groups')
  expect(shows('June · 5 of 10 mi together')).toBe(true)
  await tap(/Sunday strollers/)
  expect(['Sunday strollers', '5 of 10 mi together', 'Not loaded yet'].map(shows)).toEqual([
    true,
    true,
    false,
  ])
})

test("a run's sheet gives one error offline, and does not send the creator to the creator", async () => {
  const { replies, signIn } = cannedServer()
  replies['get /about'].contactEmail = null
  await signIn()
  await tab('Groups')
  await tap(/Sunday strollers/)
  expect(shows(/stays private/)).toBe(false)
  await setOnline(false)
  await tap('Options for a run by Elm')
  await tap('Report this run')
  await tap('Hide their runs')
  const { within } = require('@testing-library/react-native/pure')
  const sheet = within(screen().UNSAFE_getByType(require('react-native').Modal))
  expect(sheet.getAllByText(/could not be reached/)).toHaveLength(1)
  await setOnline(true)
  await tap('Report this run')
  expect([shows(/take the run out yourself/), shows(/group’s creator/)]).toEqual([true, false])
  expect(button('Take this run out of the feed')).toBeTruthy()
})
