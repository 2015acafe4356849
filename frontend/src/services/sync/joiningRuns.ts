import { isSameOuting } from '@relaxed/core/files/sameOuting'
import { distinctZones } from '@relaxed/core/hiding/hiddenZones'
import type { StoredRun } from '../../storage/runs/runs'
import type { Owner } from '../createServices'
import { forgetRuns } from '../runs/forgetRuns'
import { savedAround } from '../runs/savedAround'
import { withEdit } from '../runs/versions'

const twinOf = (owner: Owner, run: StoredRun, joining: Set<string>) =>
  savedAround(owner, run)
    .filter(({ id, confirmed }) => !joining.has(id) && (confirmed || owner.points.has(id)))
    .find((other) => isSameOuting(other, run))

/** The guest's note and zones are the only things that the account's copy could lack. */
function withWhatItLacks(owner: Owner, twin: StoredRun, { note, zones }: StoredRun): StoredRun {
  const known = [twin.note, ...(twin.otherNotes ?? [])]
  const changes = { zones: distinctZones([...twin.zones, ...zones]) }
  if (!note || known.includes(note)) return withEdit(owner, twin, changes)
  // Groups would see a note that was written in private.
  if (!twin.note && twin.visibility === 'private')
    return withEdit(owner, twin, { ...changes, note })
  return withEdit(owner, twin, { ...changes, otherNotes: [...(twin.otherNotes ?? []), note] })
}

/** Once the account's runs are all here: lets in those of a guest's that it does not have. */
export function admitJoiningRuns(owner: Owner) {
  const joining = new Set(owner.joiningRunIds.read())
  if (!joining.size) return
  const repeatedIds: string[] = []
  owner.runs.change(() => {
    for (const run of [...joining].flatMap((id) => owner.runs.read(id) ?? [])) {
      const twin = !run.confirmed && twinOf(owner, run, joining)
      if (!twin) continue
      owner.runs.write(withWhatItLacks(owner, twin, run))
      repeatedIds.push(run.id)
    }
    forgetRuns(owner, repeatedIds)
    owner.joiningRunIds.write([])
  })
  if (repeatedIds.length) owner.events.notices.emit('alreadyInAccount')
}
