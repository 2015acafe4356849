import { storedSharesNewRuns } from '../storage/groupChoices'
import { readGroupList } from '../storage/groups'
import { ifThereIsRoom } from '../storage/ifThereIsRoom'
import { storedRunDraft } from '../storage/runDraft'

/** Sets what Run summary will open with. Only for a run that has not reached it yet. */
export function presetVisibility() {
  const visibility =
    storedSharesNewRuns.read() && readGroupList()?.value.length ? 'groups' : 'private'
  if (visibility !== storedRunDraft.read().visibility)
    ifThereIsRoom(() => storedRunDraft.update((draft) => ({ ...draft, visibility })))
}
