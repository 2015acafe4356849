import { zonesForRun } from '@relaxed/core/hiding/hiddenZones'
import { overviewOf } from '@relaxed/core/route/overview'
import { secureRandom } from '../../device/random'
import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import type { Owner } from '../createServices'

const MARK = 'lacksOverviews'
const SLICE_MS = 30
const REST_MS = 100

function fillOverview(owner: Owner, id: string) {
  const run = owner.runs.read(id)
  const points = run && !run.overview && owner.points.read(id)
  if (!points) return
  // 1.0.0 hid only the first and last point. The server adds the other ends of the runs that it has.
  const zones = run.confirmed
    ? run.zones
    : zonesForRun({ points }, owner.zones.all(), secureRandom, run.zones)
  owner.runs.write({ ...run, zones, overview: overviewOf(points) })
}

/** Gives runs saved by 1.0.0 their overviews and zones, a few at a time. Gives the way to stop. */
export function fillOverviews(owner: Owner) {
  let timer: ReturnType<typeof setTimeout> | undefined
  let ids: string[] | undefined

  // On a full phone it stops, until the next launch.
  const schedule = () => (timer = setTimeout(() => ifThereIsRoom(fillSome), REST_MS))
  function fillSome() {
    const left = (ids ??= owner.runs.newestFirst().map(({ id }) => id))
    const until = performance.now() + SLICE_MS
    owner.runs.change(() => {
      for (let id; performance.now() < until && (id = left.shift());) fillOverview(owner, id)
    })
    if (left.length) schedule()
    else owner.storage().remove(MARK)
  }

  if (owner.storage().has(MARK)) schedule()
  return () => clearTimeout(timer)
}
