import { isLine, type Place } from '../../track/track'
import { createAreas, type MapRoute } from './areas'
import { createCoverage } from './coverage'
import { readOverview } from '../overview'
import { simplifyLines } from '../simplify'

/** The newest runs. They are always drawn, and the map opens on them. */
export const RECENT_RUNS = 24
export const MOST_DRAWN_ROUTES = 300
export const MOST_DRAWN_VERTICES = 12_000
const FINEST_SQUARE_M = 40

export interface Area {
  /** Newest first. */
  runIds: string[]
  /** What the map fits when it opens here. */
  recentPlaces: Place[]
  /** What it fits to show every run here. Null if the opening view does. */
  allPlaces: Place[] | null
}

export interface AllRoutes {
  /** Newest first. */
  routes: MapRoute[]
  /** The one that the runner was last in comes first. */
  areas: Area[]
}

/** Leaves out older routes that retrace newer ones, judging more coarsely until few enough remain. */
function* withoutRetraced(all: MapRoute[]) {
  let routes = all
  for (let squareM = FINEST_SQUARE_M; routes.length > MOST_DRAWN_ROUTES; squareM *= 1.5) {
    const addIfNew = createCoverage(squareM)
    const kept: MapRoute[] = []
    for (const route of routes) {
      if (addIfNew(route.lines) || kept.length < RECENT_RUNS) kept.push(route)
      yield
    }
    routes = kept
  }
  return routes
}

/**
 * What Your map draws of some runs, given newest first. It yields after each small step, so that a
 * screen can spread thousands of runs over many frames.
 */
export function* drawAllRoutes(
  runIds: readonly string[],
  overviewOfRun: (id: string) => string,
): Generator<void, AllRoutes> {
  const known: (MapRoute & { position: number })[] = []
  const areas = createAreas<(typeof known)[number]>()
  for (const [position, id] of runIds.entries()) {
    const lines = readOverview(overviewOfRun(id)).filter(isLine)
    if (lines.length) {
      const route = { id, lines, position }
      known.push(route)
      areas.add(route)
    }
    yield
  }

  const chosen = yield* withoutRetraced(known)
  const share = Math.floor(MOST_DRAWN_VERTICES / chosen.length)
  const routes: MapRoute[] = []
  for (const { id, lines } of chosen) {
    routes.push({ id, lines: lines.flat().length > share ? simplifyLines(lines, share) : lines })
    yield
  }

  return {
    routes,
    areas: areas.list().map(({ routes: inArea, widerThan }) => {
      const lastRecent = (inArea[0]?.position ?? 0) + RECENT_RUNS
      const recentPlaces = inArea
        .filter(({ position }) => position < lastRecent)
        .flatMap(({ lines }) => lines.flat())
      return {
        runIds: inArea.map(({ id }) => id),
        recentPlaces,
        allPlaces: widerThan(recentPlaces),
      }
    }),
  }
}

/** The same in one go, for a few runs. */
export function drawAllRoutesNow(...given: Parameters<typeof drawAllRoutes>): AllRoutes {
  const steps = drawAllRoutes(...given)
  for (;;) {
    const step = steps.next()
    if (step.done) return step.value
  }
}
