import { createEmitter } from '@relaxed/core/emitter'

/** Why a pass did not finish. With `failed`, the fault is the app's own. */
export type SyncProblem = 'unreachable' | 'full' | 'failed'

/** Things that the runner should be told as they happen. */
export const syncNotices = createEmitter<
  SyncProblem | 'refused' | 'accountFull' | 'noteConflict' | 'alreadyInAccount'
>()
