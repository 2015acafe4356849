import { metresPerDegree } from '../../track/ellipsoid'
import type { Place } from '../../track/track'

const METRES_PER_DEGREE = metresPerDegree(0).east
/** Wider than the rows of any grid used here, so that a row and a column make one number. */
const ROW_LENGTH = 2 ** 24
/** Bounds the work on a long straight, such as a gap in the signal or a jump over longitude 180. */
const MOST_STEPS = 64
/** GPS wobble takes a line through a few new squares of a street that it only retraces. */
const LEAST_NEW_SHARE = 0.1

/** Remembers the ground that routes have covered, in squares of about `squareM`. */
export function createCoverage(squareM: number) {
  const covered = new Set<number>()
  const rowsPerDegree = METRES_PER_DEGREE / squareM

  function squaresOf(line: Place[], squares: Set<number>) {
    // A whole degree, so that all the routes of a town share one grid.
    const columnsPerDegree = metresPerDegree(Math.round(line[0]?.lat ?? 0)).east / squareM
    line.forEach((to, i) => {
      const from = line[i - 1] ?? to
      const [row, column] = [from.lat * rowsPerDegree, from.lon * columnsPerDegree]
      const [rows, columns] = [to.lat * rowsPerDegree - row, to.lon * columnsPerDegree - column]
      const steps = Math.min(MOST_STEPS, Math.ceil(Math.hypot(rows, columns)) || 1)
      for (let step = 1; step <= steps; step++)
        squares.add(
          Math.floor(row + (rows * step) / steps) * ROW_LENGTH +
            Math.floor(column + (columns * step) / steps),
        )
    })
  }

  /** Takes the route in and says so, unless it only retraces earlier ones. */
  return function addIfNew(lines: Place[][]): boolean {
    const squares = new Set<number>()
    for (const line of lines) squaresOf(line, squares)
    const fresh = [...squares].filter((square) => !covered.has(square))
    if (fresh.length <= LEAST_NEW_SHARE * squares.size) return false
    for (const square of fresh) covered.add(square)
    return true
  }
}
