import { services } from '../services/phoneServices'
import * as library from '../services/runs/runLibrary'
import { forOwner } from './owner'

export { exportRun, fileNameOf } from '../services/files/exportRun'
export { mayBeShared } from '../services/sync/reconcile'
export type { RunEntry, StoredRun } from '../storage/runs/runs'

export const editRun = forOwner(library.editRun)
export const saveNote = forOwner(library.saveNote)
export const settleOtherNote = forOwner(library.settleOtherNote)
export const removeRun = forOwner(library.removeRun)

export const readRunOverview = (id: string) => services.owner().runs.readOverview(id)
