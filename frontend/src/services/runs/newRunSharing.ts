import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import { readGroupList } from '../../storage/owner/groups'
import type { Services } from '../createServices'

/** Sets what Run summary will open with. Only for a run that has not reached it yet. */
export function presetVisibility(services: Services) {
  const visibility =
    services.owner().sharesNewRuns.read() && readGroupList(services.owner())?.value.length
      ? 'groups'
      : 'private'
  if (visibility !== services.draft.read().visibility)
    ifThereIsRoom(() => services.draft.update((draft) => ({ ...draft, visibility })))
}
