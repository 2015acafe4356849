import { PARK } from '../testing/routes'
import { planeAround } from './plane'
import { metresToStart } from './wayBack'

const at = (x, y = 0, origin = PARK) => planeAround(origin).toPlace({ x, y })

test('the start is as far as the crow flies, in tenths, and close by within 100 m', () => {
  const after = (units, ...places) => metresToStart([PARK, ...places], units)
  expect([after('km'), after('km', at(99)), after('km', at(2000), at(30))]).toEqual([0, 0, 0])
  expect(after('km', at(2000), at(310, 410))).toBe(500)
  expect([after('mi', at(101)), after('mi', at(1650))]).toEqual([
    expect.closeTo(160.9, 0),
    expect.closeTo(1609.3, 0),
  ])
  expect(metresToStart([], 'km')).toBeNull()
})

test('longitude 180 is no distance at all', () => {
  const taveuni = { lat: -16.8, lon: 179.9999 }
  expect(metresToStart([taveuni, at(300, 0, taveuni)], 'km')).toBe(300)
})
