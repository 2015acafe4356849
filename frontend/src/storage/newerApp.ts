import { deviceStorage, liveRunStorage } from './disk/openStorage'
import { ownerStorage } from './owner/owner'

/** Whether a newer release has used this phone's storage. If so, nothing else may be started. */
export const needsNewerApp = () =>
  [deviceStorage, liveRunStorage, ownerStorage].some((open) => open().isFromNewerApp)
