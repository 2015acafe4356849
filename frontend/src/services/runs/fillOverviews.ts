import { zonesForRun } from '@relaxed/core/hiding/hiddenZones'
import { overviewOf } from '@relaxed/core/route/overview'
import { secureRandom } from '../../device/random'
import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import { ownerStorage } from '../../storage/owner/owner'
import { readPoints } from '../../storage/runs/points'
import { changeRuns, readRun, storedRunIndex, writeRuns } from '../../storage/runs/runs'
import { accountZones } from '../../storage/runs/zones'

const MARK = 'lacksOverviews'
const SLICE_MS = 30
const REST_MS = 100

function fillOverview(id: string) {
  const run = readRun(id)
  const points = run && !run.overview && readPoints(id)
  if (!points) return
  // 1.0.0 hid only the first and last point. The server adds the other ends of the runs that it has.
  const zones = run.confirmed
    ? run.zones
    : zonesForRun({ points }, accountZones(), secureRandom, run.zones)
  writeRuns([{ ...run, zones, overview: overviewOf(points) }])
}

/** Gives runs saved by 1.0.0 their overviews and zones, a few at a time. Gives the way to stop. */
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
