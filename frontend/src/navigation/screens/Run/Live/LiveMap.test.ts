import { jog, openAsGuest, recorder, screen, settle, shows, tap } from '../../../../../testing/app'
import { currentPhone as phone } from '../../../../../testing/phone'

const native = (type) => screen().UNSAFE_root.findAllByType(type)

test('Live run says how far away the start is, in quiet figures too, and only as it is known', async () => {
  await openAsGuest(() =>
    require('../../../../stores/preferences').updatePreferences({ quietFigures: true }),
  )
  await tap('Start')
  await jog(50)
  expect(shows('The start is close by.')).toBe(true)
  await jog(350)
  expect(shows('The start is about 0.4 km away, in a straight line.')).toBe(true)
  await tap('Pause')
  await jog(200)
  expect(shows('The start is about 0.4 km from your last known spot.')).toBe(true)
})

test("a tap opens the phone's map, which follows without moving under the finger, and closes with the run", async () => {
  phone().settings.hasAndroidMapsKey = true
  await openAsGuest()
  await tap('Start')
  await jog(300)
  expect(native('MapView')).toEqual([])
  await tap(/^Your route so far/)
  const [{ props: map }] = native('MapView')
  await settle(map.onMapReady ?? map.onMapLoaded)
  const east = () => native('Marker').at(-1).props.coordinate.longitude
  const [before, moves] = [east(), map.native.moves.length]
  await jog(100)
  expect([east() > before, map.native.moves.length]).toEqual([true, moves])
  await jog(100)
  expect(map.native.moves).toHaveLength(moves + 1)

  await settle(() => recorder().finish(), 1000)
  expect([shows(/^The start is/), shows('Save')]).toEqual([false, true])
})
