import { DecodeUTF8, strFromU8 } from 'fflate'
import type { Checkpoint } from '../checkpoint'
import { chunksOf, type ByteSource } from './byteSource'

export const latin1 = (bytes: Uint8Array) => strFromU8(bytes, true)

export async function* utf8ChunksOf(source: ByteSource, checkpoint: Checkpoint) {
  let text = ''
  const decoder = new DecodeUTF8((decoded) => void (text = decoded))
  for await (const chunk of chunksOf(source, checkpoint)) {
    decoder.push(chunk)
    yield text
  }
}

export async function* latin1ChunksOf(source: ByteSource, checkpoint: Checkpoint) {
  for await (const chunk of chunksOf(source, checkpoint)) yield latin1(chunk)
}
