import { planeAround, type Offset } from '../route/plane'
import { roundPoint } from '../track/track'
import { MONDAY_MORNING, PARK, seededRandom } from './routes'

const BLOCK_M = 130

/** Bends a square grid into the streets of an old town. The door stays at 0,0. */
const bend = ({ x, y }: Offset): Offset => ({
  x: BLOCK_M * (0.94 * x + 0.3 * y + 0.75 * Math.sin(y / 1.9) + 0.2 * Math.sin(x * 1.3)),
  y: BLOCK_M * (0.94 * y - 0.3 * x + 0.6 * Math.sin(x / 2.3) + 0.2 * Math.sin(y * 1.7)),
})

/** A round trip from the door at `origin`, along streets that all seeds share. */
export function streetPoints({
  seed = 1,
  blocks = 5,
  origin = PARK,
  startedAt = MONDAY_MORNING,
  stepsPerBlock = 6,
  speedMps = 2,
} = {}) {
  const random = seededRandom(seed)
  const heading = 2 * Math.PI * random()
  const corners = [-0.9, -0.45, 0, 0.45, 0.9].map((turn) => {
    const reach = blocks * (1 - 0.45 * Math.abs(turn)) * (0.75 + 0.4 * random())
    const angle = heading + turn
    return { x: Math.round(reach * Math.cos(angle)), y: Math.round(reach * Math.sin(angle)) }
  })
  const at = { x: 0, y: 0 }
  const path = [bend(at)]
  for (const corner of [...corners, { x: 0, y: 0 }]) {
    // Of the two ways round a block, the outer one makes a loop rather than a there-and-back.
    const outer = (corner.x - at.x) * (corner.y - at.y) > 0 ? 'xy' : 'yx'
    for (const axis of [...outer] as ('x' | 'y')[]) {
      const [from, steps] = [at[axis], Math.abs(corner[axis] - at[axis]) * stepsPerBlock]
      for (let step = 1; step <= steps; step++) {
        at[axis] = from + ((corner[axis] - from) * step) / steps
        path.push(bend(at))
      }
    }
  }
  const { toPlace } = planeAround(origin)
  let t = startedAt
  return path.map((offset, i) => {
    const from = path[i - 1] ?? offset
    t += Math.round((1000 * Math.hypot(offset.x - from.x, offset.y - from.y)) / speedMps)
    const wobble = i ? 3 * (random() - 0.5) : 0
    const place = toPlace({ x: offset.x + wobble, y: offset.y - wobble })
    return roundPoint({ ...place, t, accuracyM: 5, segment: 0 })
  })
}
