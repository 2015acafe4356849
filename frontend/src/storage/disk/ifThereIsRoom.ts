import { StorageFullError } from './jsonStore'

/** For a write that can be done without, such as a cache's. It is skipped on a full phone. */
export function ifThereIsRoom(write: () => void) {
  try {
    write()
  } catch (error) {
    if (!(error instanceof StorageFullError)) throw error
  }
}
