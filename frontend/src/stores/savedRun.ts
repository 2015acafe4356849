export { exportRun, fileNameOf } from '../services/files/exportRun'
export { editRun, removeRun, saveNote, settleOtherNote } from '../services/runs/runLibrary'
export { mayBeShared } from '../services/sync/reconcile'
export { readRunOverview, type RunEntry, type StoredRun } from '../storage/runs/runs'
