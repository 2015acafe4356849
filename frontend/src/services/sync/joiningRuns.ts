import { isSameOuting } from '@relaxed/core/files/sameOuting'
import { distinctZones } from '@relaxed/core/hiding/hiddenZones'
import { storedJoiningRunIds } from '../../storage/owner/joiningRuns'
import { hasPoints } from '../../storage/runs/points'
import {
  changeRuns,
  readRun,
  storedRunIndex,
  writeRuns,
  type StoredRun,
} from '../../storage/runs/runs'
import { forgetRuns } from '../runs/forgetRuns'
import { syncNotices } from './notices'
import { withEdit } from '../runs/versions'

const DAY_MS = 24 * 3600_000

function twinOf(run: StoredRun, joining: Set<string>) {
  const [from, to] = [Date.parse(run.startedAt) - DAY_MS, Date.parse(run.endedAt)]
  return storedRunIndex
    .read()
    .filter(({ id, startedAt }) => startedAt >= from && startedAt <= to && !joining.has(id))
    .flatMap(({ id }) => readRun(id) ?? [])
    .find((other) => (other.confirmed || hasPoints(other.id)) && isSameOuting(other, run))
}

/** The guest's note and zones are the only things that the account's copy could lack. */
function withWhatItLacks(twin: StoredRun, { note, zones }: StoredRun): StoredRun {
  const known = [twin.note, ...(twin.otherNotes ?? [])]
  const changes = { zones: distinctZones([...twin.zones, ...zones]) }
  if (!note || known.includes(note)) return withEdit(twin, changes)
  // Groups would see a note that was written in private.
  if (!twin.note && twin.visibility === 'private') return withEdit(twin, { ...changes, note })
  return withEdit(twin, { ...changes, otherNotes: [...(twin.otherNotes ?? []), note] })
}

/** Once the account's runs are all here: lets in those of a guest's that it does not have. */
export function admitJoiningRuns() {
  const joining = new Set(storedJoiningRunIds.read())
  if (!joining.size) return
  const repeatedIds: string[] = []
  changeRuns(() => {
    for (const run of [...joining].flatMap((id) => readRun(id) ?? [])) {
      const twin = !run.confirmed && twinOf(run, joining)
      if (!twin) continue
      writeRuns([withWhatItLacks(twin, run)])
      repeatedIds.push(run.id)
    }
    forgetRuns(repeatedIds)
    storedJoiningRunIds.write([])
  })
  if (repeatedIds.length) syncNotices.emit('alreadyInAccount')
}
