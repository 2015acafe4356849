import { MONDAY_MORNING, PARK, recordingOf } from '@relaxed/core/testing/routes'
import { streetPoints } from '@relaxed/core/testing/streets'
import { choose, figure, openAsGuest, screen, settle, tap } from '../../../../testing/app'
import { currentPhone as phone } from '../../../../testing/phone'

const MADRID = { lat: 40.415, lon: -3.684 }
const native = (type) => screen().UNSAFE_root.findAllByType(type)

test("the phone's map gets every route at once, moves between towns, stays put through an edit, and opens a tapped line", async () => {
  phone().settings.hasAndroidMapsKey = true
  const runs = Array.from({ length: 26 }, (_, seed) => {
    const [origin, startedAt] = [
      seed < 25 ? PARK : MADRID,
      MONDAY_MORNING - (seed + 1) * 86_400_000,
    ]
    return recordingOf(streetPoints({ seed, origin, startedAt, stepsPerBlock: 1 }))
  })
  await openAsGuest(() => {
    const { addRuns, prepareRun } = require('../../../services/runLibrary')
    addRuns(runs.map((run) => prepareRun(run, {})))
  })
  await tap(/^Your map/)
  await settle(undefined, 500)
  const map = () => native('MapView')[0].props
  await settle(map().onMapReady ?? map().onMapLoaded)
  expect([native('Polyline').length, map().native.redraws]).toEqual([26 + 2, 0])
  expect(map().initialRegion.latitude).toBeCloseTo(PARK.lat, 1)

  await choose(/\(1 outing/)
  const region = map().native.moves.at(-1)
  expect([region.latitude, native('Polyline').length]).toEqual([expect.closeTo(MADRID.lat, 1), 28])
  await settle(() => map().onRegionChangeComplete(region))

  const { native: shown } = map()
  const moves = shown.moves.length
  const { editRun } = require('../../../services/runLibrary')
  await settle(() => editRun(runs[3].id, { note: 'Windy' }), 500)
  expect([map().native === shown, shown.moves.length]).toEqual([true, moves])

  const { lat, lon } = runs[25].points[5]
  await settle(
    () => map().onPress({ nativeEvent: { coordinate: { latitude: lat, longitude: lon } } }),
    500,
  )
  expect(figure('distance')).toBe((runs[25].distanceM / 1000).toFixed(2))
})
