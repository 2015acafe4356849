import { storedSharesNewRuns } from '../../storage/owner/groupChoices'
import { readGroupList } from '../../storage/owner/groups'
import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import { storedRunDraft } from '../../storage/liveRun/runDraft'

/** Sets what Run summary will open with. Only for a run that has not reached it yet. */
export function presetVisibility() {
  const visibility =
    storedSharesNewRuns.read() && readGroupList()?.value.length ? 'groups' : 'private'
  if (visibility !== storedRunDraft.read().visibility)
    ifThereIsRoom(() => storedRunDraft.update((draft) => ({ ...draft, visibility })))
}
