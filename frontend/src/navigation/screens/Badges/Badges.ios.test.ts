import { MONDAY_MORNING, recordingOf } from '@relaxed/core/testing/routes'
import { streetPoints } from '@relaxed/core/testing/streets'
import {
  holdToFinish,
  jog,
  openApp,
  openAsGuest,
  owner,
  screen,
  settle,
  shows,
  tab,
  tap,
} from '../../../../testing/app'

const animations = () => screen().queryAllByTestId('badge-animation').length
const cards = () =>
  screen()
    .getAllByTestId(/^badge-/)
    .map(({ props }) => props.testID.slice('badge-'.length))

function importRuns(daysAgo) {
  const { addRuns, prepareRun } = require('../../../services/runs/runLibrary')
  const runAt = (days) =>
    recordingOf(streetPoints({ startedAt: MONDAY_MORNING - days * 86_400_000, stepsPerBlock: 1 }))
  return settle(() =>
    addRuns(
      owner(),
      daysAgo.map((days) => prepareRun(owner(), runAt(days), {})),
    ),
  )
}

test('a badge is animated once, on the run that earned it, and then waits without moving', async () => {
  await openAsGuest()
  await tap('Start')
  await jog(200)
  await holdToFinish()
  await tap('Save')
  expect(animations()).toBe(1)
  await openApp()
  await tab('History')
  expect([shows('A new badge'), animations()]).toEqual([true, 0])
  await tap(/ km · /)
  expect([shows('Pace along the way'), shows('A new badge')]).toEqual([true, false])
})

test('an import gives one card for all its badges', async () => {
  await openAsGuest()
  await importRuns([1, 2, 3, 8, 15, 22, 29, 36, 43, 50])
  await tab('History')
  expect(shows('4 new badges')).toBe(true)
  expect(shows('First run, Three in a week, Four weeks in a row and 1 more')).toBe(true)
  await tap('Lovely')
  expect(shows(/new badge/)).toBe(false)
})

test('after weeks away, Badges has those earned with their dates, the next of each kind, and no zero', async () => {
  await openAsGuest()
  await importRuns([30])
  await tab('Badges')
  expect(cards()).toEqual(['firstRun', 'threeInAWeek', 'fourWeeks', 'fiftyKm', 'twentyFiveRuns'])
  const year = String(new Date(MONDAY_MORNING).getUTCFullYear())
  expect([shows(new RegExp(year)), shows('1/25 runs'), shows(/^0\//)]).toEqual([true, true, false])
})
