/** For a write that can be done without, such as a cache's. It is skipped on a full phone. */
export function ifThereIsRoom(write: () => void) {
  try {
    write()
  } catch {
    // Writes throw for no other reason.
  }
}
