import { loopPoints, recordingOf } from '@relaxed/core/testing/routes'
import { openAsGuest, owner, screen, settle, shows, tab, tap } from '../../../../testing/app'
import { keysIn } from '../../../../testing/disk'
import { currentPhone as phone } from '../../../../testing/phone'

const isIos = () => phone().os === 'ios'
const native = (type) => screen().UNSAFE_root.findAllByType(type)
const gridShows = () => native('RNSVGPath').some(({ props }) => props.testID === 'route-line')

async function openRun(points = loopPoints()) {
  await openAsGuest(() =>
    require('../../../services/runs/runLibrary').addRun(owner(), recordingOf(points), {
      note: null,
      visibility: 'private',
    }),
  )
  await tab('History')
  await tap(/3.00 km/)
}

test("the phone's map takes over from the grid once it is ready, framed on the route", async () => {
  phone().settings.hasAndroidMapsKey = true
  const points = loopPoints()
  await openRun(points)
  const [map] = native('MapView')
  expect(gridShows()).toBe(true)
  await settle(isIos() ? map.props.onMapReady : map.props.onMapLoaded, 10_000)
  expect([gridShows(), native('Polyline').length, native('Marker').length >= 4]).toEqual([
    false,
    1,
    true,
  ])
  const { latitude, longitude, latitudeDelta, longitudeDelta } = map.props.initialRegion
  expect(
    points.every(
      ({ lat, lon }) =>
        Math.abs(lat - latitude) < latitudeDelta / 2 &&
        Math.abs(lon - longitude) < longitudeDelta / 2,
    ),
  ).toBe(true)
  expect(map.props.showsUserLocation).toBeUndefined()
})

test('Android never mounts a map without a key', async () => {
  await openRun()
  expect([native('MapView').length, gridShows()]).toEqual([isIos() ? 1 : 0, true])
})

test.each([
  ['offline', () => (phone().online = false), 0, undefined],
  ['when tiles do not come', () => {}, 9000, undefined],
  ['across longitude 180', () => {}, 0, { lat: -16.8, lon: 179.9999 }],
])('the grid stays %s', async (_, prepare, waitMs, origin) => {
  phone().settings.hasAndroidMapsKey = true
  prepare()
  await openRun(loopPoints({ origin }))
  await settle(undefined, waitMs)
  expect([native('MapView').length, gridShows()]).toEqual([0, true])
})

test('the full map, the picture and the GPX file work, and deleting clears the shared copy', async () => {
  await openRun()
  await tap(/Export as GPX/)
  await tap('Share as an image')
  await tap('Share image')
  expect(phone().shared).toEqual([
    {
      uri: 'file:///cache/shared/run-2025-06-02.gpx',
      mimeType: 'application/gpx+xml',
      content: expect.stringContaining('<trkpt lat="52.5145000"'),
    },
    {
      uri: 'file:///cache/shared/run-2025-06-02.png',
      mimeType: 'image/png',
      content: 'PNG 1080x1350',
    },
  ])
  await openRun()
  await tap('Delete run')
  await tap('Delete')
  expect([
    shows('No runs yet.'),
    phone().files.size,
    keysIn(phone(), 'routes.guest-1').length,
  ]).toEqual([true, 0, 1])
  await openRun()
  await tap(/Map of your route/)
  await tap('Zoom in')
  expect(native('RNSVGTSpan').some(({ props }) => /^(50|100) m$/.test(props.content))).toBe(true)
})
