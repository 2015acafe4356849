import { deletions, removeDeletion } from '../storage/deletions'
import { storedAccount } from '../storage/device'
import { wipeEveryFile } from '../storage/files'
import { eraseOwnerlessRoutes } from '../storage/owner'
import { cutUncutPoints } from '../storage/points'
import { forgetRuns } from './sync/forgetRuns'

/** A deletion is written before its run is removed. A guest's has no server to go to afterwards. */
export function removeDeletedRuns(ids = [...deletions().keys()]) {
  forgetRuns(ids)
  if (!storedAccount.read()) ids.forEach(removeDeletion)
}

/** At launch: completes what a crash or a full phone left half erased, and clears the bytes. */
export function finishErasures() {
  eraseOwnerlessRoutes()
  removeDeletedRuns()
  cutUncutPoints()
  wipeEveryFile()
}
