import { loopPoints, recordingOf } from '@relaxed/core/testing/routes'
import { fire, openAsGuest, owner, screen, tab, tap } from '../../../testing/app'
import { currentPhone as phone } from '../../../testing/phone'

const firstPlace = () => screen().UNSAFE_root.findAllByType('Polyline')[0].props.coordinates[0]

test('a map that was covered comes back with the route as it is now', async () => {
  phone().settings.hasAndroidMapsKey = true
  await openAsGuest(() =>
    require('../../services/runs/runLibrary').addRun(owner(), recordingOf(loopPoints()), {
      note: null,
      visibility: 'private',
    }),
  )
  await tab('History')
  await tap(/3.00 km/)
  const untrimmed = firstPlace()
  await tap(/Trim the run/)
  // Little enough that the pins stay as many, as a new number of them makes a new map anyway.
  await fire(screen().getByLabelText('Where the run starts'), 'valueChange', 10)
  await tap('Trim')
  await tap('Trim')
  expect(firstPlace()).not.toEqual(untrimmed)
})
