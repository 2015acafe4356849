import fc from 'fast-check'
import { loopPoints } from '../testing/routes'
import { roundPoint } from './track'
import { decodeTrack, encodeTrack } from './trackCodec'

const within = (min, max) => fc.double({ min, max, noNaN: true })
const anyPoint = fc.record({
  t: within(0, 4e12),
  lat: within(-90, 90),
  lon: within(-180, 180),
  accuracyM: within(0, 30),
  segment: fc.nat(),
})

test('any track comes back as its rounded points', () => {
  fc.assert(
    fc.property(fc.array(anyPoint), (points) => {
      expect(decodeTrack(encodeTrack(points))).toEqual(points.map(roundPoint))
    }),
    { seed: 1 },
  )
})

test('a run takes at most ten bytes a point', () => {
  const points = loopPoints()
  expect(encodeTrack(points).length / points.length).toBeLessThan(10)
})

test('an unknown format or a cut-off track is an error', () => {
  expect(() => decodeTrack(Uint8Array.of(2))).toThrow('Unknown track format 2')
  expect(() => decodeTrack(encodeTrack(loopPoints()).slice(0, 4))).toThrow()
})
