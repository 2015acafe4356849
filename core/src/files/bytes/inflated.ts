import { Gunzip, Inflate } from 'fflate'
import type { Checkpoint } from '../checkpoint'
import { FileError } from '../fileError'
import { chunksOf, rangeOf, viewOf, type ByteSource } from './byteSource'

const HIGHEST_RATIO = 1032
/** Small, because even this much may inflate to a megabyte. */
const PUSH_BYTES = 1024
/** Holds the list of files at the end of a zip inside a zip, so that it is inflated only twice. */
const KEPT_BYTES = 4 * 1024 * 1024

type Method = typeof Inflate | typeof Gunzip

async function* inflate(packed: ByteSource, Method: Method, checkpoint: Checkpoint) {
  const output: Uint8Array[] = []
  const inflater = new Method((bytes) => void output.push(bytes))
  for await (const chunk of chunksOf(packed, () => checkpoint()))
    for (let offset = 0; offset < chunk.length; offset += PUSH_BYTES) {
      inflater.push(chunk.subarray(offset, offset + PUSH_BYTES))
      yield* output.splice(0)
      await checkpoint()
    }
}

/**
 * Compressed bytes, read as if they were not. It inflates only as far as it is read, and never past
 * the `size` that was declared. Going back further than it keeps starts it again.
 */
export function inflated(
  packed: ByteSource,
  size: number,
  checkpoint: Checkpoint,
  Method: Method = Inflate,
): ByteSource {
  const begin = () => ({
    stream: inflate(packed, Method, checkpoint),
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

export const isGzip = (head: Uint8Array) => head[0] === 0x1f && head[1] === 0x8b

export async function gunzipped(packed: ByteSource, checkpoint: Checkpoint) {
  // A gzip file ends with its inflated size. One that is cut short ends with anything.
  const size = viewOf(await rangeOf(packed, packed.size - 4, 4).read(0, 4)).getUint32(0, true)
  if (size > packed.size * HIGHEST_RATIO) throw new FileError('damaged')
  return inflated(packed, size, checkpoint, Gunzip)
}
