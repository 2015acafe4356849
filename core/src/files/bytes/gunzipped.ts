import { Gunzip } from 'fflate'
import { FileError } from '../fileError'
import type { Unpacking } from './allowance'
import { CHUNK_BYTES, joined, rangeOf, viewOf, type ByteSource } from './byteSource'
import { crc32 } from './checksums'
import { pushesOf } from './inflated'
import { latin1 } from './text'

/** Deflate can do no better. */
const HIGHEST_POSSIBLE_RATIO = 1032

export const isGzip = (head: Uint8Array) => head[0] === 0x1f && head[1] === 0x8b

/** A gzip file ends with its inflated size, unless it is padded or cut short. Then this may be 0. */
export async function declaredSizeOf(packed: ByteSource) {
  const size = viewOf(await rangeOf(packed, packed.size - 4, 4).read(0, 4)).getUint32(0, true)
  return size > packed.size * HIGHEST_POSSIBLE_RATIO ? 0 : size
}

/** The content, in chunks. Whatever follows a matching checksum and is not more gzip is padding. */
export async function* gunzipped(packed: ByteSource, { checkpoint, spend }: Unpacking) {
  let output: Uint8Array[] = []
  let recent: Uint8Array[] = []
  let [sum, size, waiting, made] = [0, 0, 0, 0]
  const gunzip = new Gunzip((bytes) => {
    output.push(bytes)
    sum = crc32(bytes, sum)
    size += bytes.length
    waiting += bytes.length
    made += bytes.length
  })
  // fflate neither checks the trailer nor says where it is, so it is looked for in the latest input.
  function trailerMatches() {
    const trailer = new Uint8Array(8)
    viewOf(trailer).setUint32(0, sum, true)
    viewOf(trailer).setUint32(4, size, true)
    return latin1(joined(recent)).includes(latin1(trailer))
  }
  let isWhole = true
  gunzip.onmember = () => {
    isWhole &&= trailerMatches()
    ;[sum, size] = [0, 0]
  }

  for await (const push of pushesOf(packed, checkpoint, () => made)) {
    recent = [...recent.slice(-1), push]
    try {
      gunzip.push(push)
    } catch {
      break
    }
    if (waiting < CHUNK_BYTES) continue
    spend(waiting)
    const bytes = joined(output)
    ;[output, waiting] = [[], 0]
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
      yield bytes.subarray(at, at + CHUNK_BYTES)
      await checkpoint()
    }
  }
  if (!isWhole || !trailerMatches()) throw new FileError('damaged')
  spend(waiting)
  if (waiting) yield joined(output)
}
