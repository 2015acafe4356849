import { isLine, metresBetween } from '../track/track'
import type { RouteDrawing } from './drawing'
import { placeBetween } from './plane'

/** Gives the drawing with only a share of its length, for a route that draws itself. */
export function revealOf(drawing: RouteDrawing): (share: number) => RouteDrawing {
  let totalM = 0
  const reachedM = drawing.lines.map((line) =>
    line.map((place, i) => (totalM += metresBetween(line[i - 1] ?? place, place))),
  )

  return (share) => {
    if (share >= 1) return drawing
    const untilM = share * totalM
    const lines = drawing.lines.map((line, index) => {
      const reached = reachedM[index] ?? []
      const count = reached.filter((metres) => metres <= untilM).length
      const [from, to] = [line[count - 1], line[count]]
      const [fromM = 0, toM = 0] = [reached[count - 1], reached[count]]
      const tip = from && to ? [placeBetween(from, to, (untilM - fromM) / (toM - fromM))] : []
      return [...line.slice(0, count), ...tip]
    })
    const drawn = lines.filter(isLine)
    // The flag travels with the tip of the line.
    const ends = drawing.ends && {
      start: drawing.ends.start,
      finish: drawn.at(-1)?.at(-1) ?? drawing.ends.start,
    }
    return { lines: drawn, gaps: [], marks: [], ends, faint: drawing.faint }
  }
}
