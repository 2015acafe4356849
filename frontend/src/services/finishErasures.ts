import { deletions, removeDeletion } from '../storage/runs/deletions'
import { storedAccount } from '../storage/device'
import { wipeEveryFile } from '../storage/disk/openStorage'
import { eraseOwnerlessRoutes } from '../storage/owner/owner'
import { cutUncutPoints } from '../storage/runs/points'
import { forgetRuns } from './runs/forgetRuns'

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
