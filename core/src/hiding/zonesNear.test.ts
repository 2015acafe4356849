import { loopPoints, PARK, seededRandom } from '../testing/routes'
import { planeAround } from '../route/plane'
import { entersZone } from './sharedRoute'
import { zonesNear } from './zonesNear'

test.each([PARK, { lat: -16.8, lon: 179.999 }, { lat: 78.2, lon: 15.6 }])(
  'every zone that a route enters is found, and few others, at %j',
  (origin) => {
    const random = seededRandom(1)
    const line = loopPoints({ origin, everySeconds: 60 })
    const offset = () => 6000 * (random() - 0.5)
    const zones = Array.from({ length: 2000 }, () => ({
      ...planeAround(origin).toPlace({ x: offset(), y: offset() }),
      radiusM: 200 + 300 * random(),
    }))
    const entered = zones.filter((zone) => entersZone(line, zone))
    const near = zonesNear([line], zones)
    expect(near).toEqual(expect.arrayContaining(entered))
    expect(near.length / entered.length).toBeLessThan(1.6)
  },
)
