import { SIGNAL_GAP_MS } from '../recording/fix'
import {
  isLine,
  metresBetween,
  runningDistancesM,
  type Place,
  type TrackPoint,
} from '../track/track'
import { METRES_PER_UNIT, type Units } from '../units/units'
import { placeBetween } from './plane'
import { simplifyLines } from './simplify'

const MOST_VERTICES = 1300
const MOST_GAP_VERTICES = 200
const MOST_FAINT_VERTICES = 400
const MOST_MARKS = 12
/** A long wait that ends nearer than this was a rest, not a gap in the signal. */
const SHORTEST_GAP_M = 25

/** What a map shows of a route, whichever surface it is on. */
export interface RouteDrawing {
  lines: Place[][]
  /** Where there was no signal, drawn dashed. */
  gaps: Place[][]
  /** What is left out or about to be cut, drawn in grey under the rest. */
  faint?: Place[][]
  ends: { start: Place; finish: Place } | null
  /** The run is not over, so its finish is where the runner is now. */
  isGoing?: boolean
  /** Whole kilometres or miles. */
  marks: { place: Place; count: number }[]
}

/** The smallest of 1, 2, 5, 10, 20 and so on that is at least `value`. */
export function roundStepAbove(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value))
  return power * ([1, 2, 5].find((step) => step * power >= value) ?? 10)
}

export function drawRoute(points: readonly TrackPoint[], units: Units): RouteDrawing {
  const distances = runningDistancesM(points)
  const unitM = METRES_PER_UNIT[units]
  const markEvery = roundStepAbove(Math.max(1, (distances.at(-1) ?? 0) / unitM / MOST_MARKS))
  const lines: Place[][] = []
  const gaps: Place[][] = []
  const marks: RouteDrawing['marks'] = []
  let count = markEvery

  points.forEach((point, i) => {
    const previous = points[i - 1]
    if (previous?.segment !== point.segment) return void lines.push([point])
    const [fromM, toM] = [distances[i - 1] ?? 0, distances[i] ?? 0]
    if (point.t - previous.t > 2 * SIGNAL_GAP_MS && toM - fromM > SHORTEST_GAP_M) {
      gaps.push([previous, point])
      lines.push([])
    }
    lines.at(-1)?.push(point)
    for (; count * unitM <= toM; count += markEvery)
      marks.push({
        place: placeBetween(previous, point, (count * unitM - fromM) / (toM - fromM)),
        count,
      })
  })

  const [start, finish] = [points[0], points.at(-1)]
  return {
    lines: simplifyLines(lines.filter(isLine), MOST_VERTICES),
    gaps: simplifyLines(joinTouching(gaps), MOST_GAP_VERTICES),
    ends: start && finish ? { start, finish } : null,
    marks,
  }
}

export const drawFaint = (lines: Place[][]) =>
  simplifyLines(lines.filter(isLine), MOST_FAINT_VERTICES)

function joinTouching(lines: Place[][]): Place[][] {
  const joined: Place[][] = []
  for (const line of lines) {
    const last = joined.at(-1)
    if (last && last.at(-1) === line[0]) last.push(...line.slice(1))
    else joined.push(line)
  }
  return joined
}

export function placesOf({ lines, gaps, ends }: RouteDrawing): Place[] {
  return [...lines.flat(), ...gaps.flat(), ...(ends ? [ends.start, ends.finish] : [])]
}

/** The marks that stay `roomM` clear of the ends and of each other, as on an out-and-back. */
export function spacedMarks({ marks, ends }: RouteDrawing, roomM: number): RouteDrawing['marks'] {
  const taken = ends ? [ends.start, ends.finish] : []
  return marks.filter(({ place }) => {
    const isClear = taken.every((other) => metresBetween(other, place) >= roomM)
    if (isClear) taken.push(place)
    return isClear
  })
}
