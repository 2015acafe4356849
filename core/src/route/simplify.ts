import simplify from 'simplify-js'
import type { Place } from '../track/track'
import { planeAround, type Offset } from './plane'

// Simplifying is quadratic at worst, so long lines are done a window at a time.
const WINDOW = 200
const SAMPLES_PER_VERTEX = 4

function simplifyLine<T extends Offset>(line: T[], toleranceM: number): T[] {
  const kept = line.slice(0, 1)
  for (let from = 0; from < line.length - 1; from += WINDOW)
    kept.push(...(simplify(line.slice(from, from + WINDOW + 1), toleranceM) as T[]).slice(1))
  return kept
}

const countOf = (lines: unknown[][]) => lines.reduce((sum, line) => sum + line.length, 0)

/** The same lines with at most `mostVertices` between them, as true as that allows. */
export function simplifyLines<T extends Place>(lines: T[][], mostVertices: number): T[][] {
  const origin = lines[0]?.[0]
  if (!origin) return []
  const plane = planeAround(origin)
  // A line needs two vertices, so a route in very many pieces keeps an even sample of them.
  const every = Math.ceil((3 * lines.length) / mostVertices)
  // Far more points than will be kept tell nothing more, and are most of the work.
  const step = Math.ceil(countOf(lines) / (SAMPLES_PER_VERTEX * mostVertices))
  let flat = lines
    .filter((_, i) => i % every === 0)
    .map((line) =>
      line
        .filter((_, i) => i % step === 0 || i === line.length - 1)
        .map((place) => {
          const { x, y } = plane.toOffset(place)
          return { x, y, place }
        }),
    )
  let toleranceM = 1
  do {
    flat = flat.map((line) => simplifyLine(line, toleranceM))
    toleranceM *= 2
  } while (countOf(flat) > mostVertices)
  return flat.map((line) => line.map(({ place }) => place))
}
