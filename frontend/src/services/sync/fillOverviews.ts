import { overviewOf } from '@relaxed/core/route/overview'
import { ifThereIsRoom } from '../../storage/ifThereIsRoom'
import { ownerStorage } from '../../storage/owner'
import { readPoints } from '../../storage/points'
import { changeRuns, readRun, storedRunIndex, writeRuns } from '../../storage/runs'

const MARK = 'lacksOverviews'
const SLICE_MS = 30
const REST_MS = 100

function fillOverview(id: string) {
  const run = readRun(id)
  const points = run && !run.overview && readPoints(id)
  if (points) writeRuns([{ ...run, overview: overviewOf(points) }])
}

/** Draws the overviews of runs saved by 1.0.0, a few at a time. Gives the way to stop. */
export function fillOverviews() {
  let timer: ReturnType<typeof setTimeout> | undefined
  let ids: string[] | undefined

  // On a full phone it stops, until the next launch.
  const schedule = () => (timer = setTimeout(() => ifThereIsRoom(fillSome), REST_MS))
  function fillSome() {
    const left = (ids ??= storedRunIndex.read().map(({ id }) => id))
    const until = performance.now() + SLICE_MS
    changeRuns(() => {
      for (let id; performance.now() < until && (id = left.shift());) fillOverview(id)
    })
    if (left.length) schedule()
    else ownerStorage().remove(MARK)
  }

  if (ownerStorage().has(MARK)) schedule()
  return () => clearTimeout(timer)
}
