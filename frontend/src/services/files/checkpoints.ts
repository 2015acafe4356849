import { Stopped, type Checkpoint } from '@relaxed/core/files/checkpoint'

/** How long work may hold the screen before it lets it draw. */
const TURN_MS = 30

export interface Watcher {
  /** Checked at every checkpoint. */
  isCancelled(): boolean
  /** The share that is done. It never falls. */
  onProgress(share: number): void
}

export function checkpointFor({ isCancelled, onProgress }: Partial<Watcher> = {}): Checkpoint {
  let turnBegan = performance.now()
  let done = 0
  return async (share = 0) => {
    done = Math.max(done, share)
    if (performance.now() - turnBegan >= TURN_MS) {
      onProgress?.(done)
      await new Promise((resolve) => setTimeout(resolve, 0))
      turnBegan = performance.now()
    }
    if (isCancelled?.()) throw new Stopped()
  }
}
