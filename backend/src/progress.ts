const EVERY_MS = 2000

export type Log = (entry: object) => void

/** Gives a function that counts what is done, and logs the count now and then if the work is long. */
export function progressLog(log: Log, progress: string, total?: number) {
  let done = 0
  let loggedAt = performance.now()
  return (count: number) => {
    done += count
    if (performance.now() - loggedAt < EVERY_MS) return
    loggedAt = performance.now()
    log({ progress, done, total })
  }
}
