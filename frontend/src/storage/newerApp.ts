import { deviceStorage, liveRunStorage } from './files'
import { ownerStorage } from './owner'

/** Whether a newer release has used this phone's storage. If so, nothing else may be started. */
export const needsNewerApp = () =>
  [deviceStorage, liveRunStorage, ownerStorage].some((open) => open().isFromNewerApp)
