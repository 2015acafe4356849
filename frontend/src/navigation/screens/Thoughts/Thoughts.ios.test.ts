import { MONDAY_MORNING, recordingOf } from '@relaxed/core/testing/routes'
import { streetPoints } from '@relaxed/core/testing/streets'
import { openAsGuest, owner, settle, shows, tap } from '../../../../testing/app'

function save(hoursAgo, note) {
  const startedAt = MONDAY_MORNING - hoursAgo * 3_600_000
  const run = recordingOf(streetPoints({ startedAt, stepsPerBlock: 1 }))
  const { addRun } = require('../../../services/runs/runLibrary')
  return settle(() => addRun(owner(), run, { note, visibility: 'private' }))
}

test('long after the first runs, "Tough" brings the thought about heavy days, and does not nag', async () => {
  await openAsGuest()
  for (let days = 12; days > 3; days--) await save(24 * days, 'Tough going up the hill.')
  expect(shows('Some days feel heavy')).toBe(false)
  await save(48, 'Windy\nTough.')
  expect(shows('Some days feel heavy')).toBe(true)
  await tap('Put this away')
  await save(2, 'Tough.')
  expect(shows('Some days feel heavy')).toBe(false)
})

test('someone who already runs is not told of stiffness', async () => {
  await openAsGuest(() =>
    require('../../../stores/profile').updateOnboarding({ startingPoint: 'calmer' }),
  )
  await save(2, null)
  expect([shows(/stiff/), shows('Gentler than feels natural')]).toEqual([false, true])
})
