import type { Checkpoint } from '../checkpoint'
import { FileError } from '../fileError'

// A few kilobytes can unpack to gigabytes, so work is bounded by the size of what was picked.

/** Recordings pack 3 to 40 times smaller, and the most repetitive TCX about 150 times. */
const HIGHEST_RATIO = 250
const SMALL_BYTES = 1024 * 1024
/** For all of one picked file, beyond the ratio. */
const SPARE_BYTES = 16 * SMALL_BYTES

export interface Unpacking {
  checkpoint: Checkpoint
  /** Counts bytes that were unpacked, at any depth, and throws once they are too many. */
  spend(bytes: number): void
}

/** A size that is declared can be refused before anything is unpacked. */
export function checkRatio(size: number, packedSize: number) {
  if (size > SMALL_BYTES + HIGHEST_RATIO * packedSize) throw new FileError('overloaded')
}

/** Gives each part of a picked file an allowance of its own, so that one cannot use up another's. */
export function createAllowances() {
  let spare = SPARE_BYTES
  return (packedSize: number): Unpacking['spend'] => {
    let own = HIGHEST_RATIO * packedSize
    return (bytes) => {
      const beyond = Math.max(0, bytes - own)
      own -= bytes - beyond
      spare -= beyond
      if (beyond && spare < 0) throw new FileError('overloaded')
    }
  }
}

/** A recording has ten bytes or more to each element or message. Gives the way to count them. */
export function createPartCounter() {
  let left = 100_000
  return (parts: number, bytes: number) => {
    left += bytes / 10 - parts
    if (left < 0) throw new FileError('overloaded')
  }
}
