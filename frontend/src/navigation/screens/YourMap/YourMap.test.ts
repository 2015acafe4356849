import { MONDAY_MORNING, PARK, recordingOf } from '@relaxed/core/testing/routes'
import { streetPoints } from '@relaxed/core/testing/streets'
import {
  choose,
  figure,
  openAsGuest,
  owner,
  screen,
  settle,
  shows,
  tap,
} from '../../../../testing/app'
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
    const { addRuns, prepareRun } = require('../../../services/runs/runLibrary')
    addRuns(
      owner(),
      runs.map((run) => prepareRun(owner(), run, {})),
    )
  })
  await tap(/^Your map/)
  await settle(undefined, 500)
  const map = () => native('MapView')[0].props
  await settle(map().onMapReady ?? map().onMapLoaded)
  expect([native('Polyline').length, map().native.redraws]).toEqual([26 + 2, 0])
  expect(map().initialRegion.latitude).toBeCloseTo(PARK.lat, 1)

  await choose(/\(1 run/)
  const region = map().native.moves.at(-1)
  expect([region.latitude, native('Polyline').length]).toEqual([expect.closeTo(MADRID.lat, 1), 28])
  await settle(() => map().onRegionChangeComplete(region))

  const { native: shown } = map()
  const moves = shown.moves.length
  const { editRun } = require('../../../services/runs/runLibrary')
  await settle(() => editRun(owner(), runs[3].id, { note: 'Windy' }), 500)
  expect([map().native === shown, shown.moves.length]).toEqual([true, moves])

  const { lat, lon } = runs[25].points[5]
  await settle(
    () => map().onPress({ nativeEvent: { coordinate: { latitude: lat, longitude: lon } } }),
    500,
  )
  expect(figure('distance')).toBe((runs[25].distanceM / 1000).toFixed(2))
})

test('towns are told apart by month, day or time, and the time outside is added up', async () => {
  const starts = ['03-01T09', '01-20T09', '01-20T07', '01-05T09', '02-02T09']
  await openAsGuest(() => {
    const { addRuns, prepareRun } = require('../../../services/runs/runLibrary')
    const runs = starts.map((start, i) => {
      const startedAt = Date.parse(`${new Date(MONDAY_MORNING).getUTCFullYear()}-${start}:00:00Z`)
      const origin = { lat: 40 + i, lon: 0 }
      const run = recordingOf(streetPoints({ origin, startedAt, stepsPerBlock: 1 }))
      return prepareRun(owner(), { ...run, activeSeconds: 840 }, {})
    })
    addRuns(owner(), runs)
  })
  await tap(/^Your map/)
  expect(
    screen()
      .getAllByRole('radio')
      .map(({ props }) => props.accessibilityLabel.replace(' (1 run)', '')),
  ).toEqual([
    'Lately',
    'Feb',
    expect.stringMatching(/^20 Jan, \d+:00/),
    expect.stringMatching(/^20 Jan, \d+:00/),
    '5 Jan',
  ])
  expect([shows('5 runs since January'), shows('1 h 10 min outside')]).toEqual([true, true])
})
