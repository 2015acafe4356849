import { createEmitter } from '../../storage/emitter'

/** Things that the runner should be told as they happen. */
export const syncNotices = createEmitter<'refused' | 'noteConflict' | 'unreachable' | 'full'>()
