import { Inflate } from 'fflate'
import type { Checkpoint } from '../checkpoint'
import { FileError } from '../fileError'
import type { Unpacking } from './allowance'
import { chunksOf, type ByteSource } from './byteSource'

/** Small, because even this much may inflate to a megabyte. */
const PUSH_BYTES = 1024
/** fflate copies the input that it has made nothing of at every push, so that must stay short. */
const MOST_IDLE_BYTES = 256 * 1024
/** Holds the list of files at the end of a zip inside a zip, so that it is inflated only twice. */
const KEPT_BYTES = 4 * 1024 * 1024

/** Feeds an inflater. `made` says how many bytes it has made so far. */
export async function* pushesOf(packed: ByteSource, checkpoint: Checkpoint, made: () => number) {
  let idleBytes = 0
  for await (const chunk of chunksOf(packed, checkpoint))
    for (let offset = 0; offset < chunk.length; offset += PUSH_BYTES) {
      const before = made()
      yield chunk.subarray(offset, offset + PUSH_BYTES)
      idleBytes = Math.max(0, idleBytes + PUSH_BYTES - 2 * (made() - before))
      if (idleBytes > MOST_IDLE_BYTES) throw new FileError('damaged')
    }
}

async function* inflate(packed: ByteSource, { checkpoint, spend }: Unpacking) {
  const output: Uint8Array[] = []
  let made = 0
  const inflater = new Inflate((bytes) => void output.push(bytes))
  for await (const push of pushesOf(
    packed,
    () => checkpoint(),
    () => made,
  )) {
    inflater.push(push)
    for (const bytes of output.splice(0)) {
      spend(bytes.length)
      made += bytes.length
      yield bytes
    }
    await checkpoint()
  }
}

/**
 * Compressed bytes, read as if they were not. It inflates only as far as it is read, and never past
 * the `size` that was declared. Going back further than it keeps starts it again.
 */
export function inflated(packed: ByteSource, size: number, unpacking: Unpacking): ByteSource {
  const begin = () => ({
    stream: inflate(packed, unpacking),
    kept: [] as Uint8Array[],
    from: 0,
    to: 0,
  })
  let pass = begin()

  async function inflateMore(neededFrom: number) {
    const { done, value } = await pass.stream.next()
    if (done) throw new FileError('damaged')
    pass.kept.push(value)
    pass.to += value.length
    const keepFrom = Math.min(neededFrom, pass.to - KEPT_BYTES)
    while (pass.kept[0] && pass.from + pass.kept[0].length <= keepFrom)
      pass.from += pass.kept.shift()?.length ?? 0
  }

  async function read(offset: number, length: number) {
    if (offset < pass.from) pass = begin()
    while (pass.to < offset + length) await inflateMore(offset)
    const bytes = new Uint8Array(length)
    let start = pass.to
    pass.kept.findLast((chunk) => {
      start -= chunk.length
      if (start < offset + length)
        bytes.set(
          chunk.subarray(Math.max(0, offset - start), offset + length - start),
          Math.max(0, start - offset),
        )
      return start <= offset
    })
    return bytes
  }

  return { size, read }
}
