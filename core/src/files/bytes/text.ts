import { DecodeUTF8, strFromU8 } from 'fflate'
import type { Chunks } from './byteSource'

export const latin1 = (bytes: Uint8Array) => strFromU8(bytes, true)

export async function* asUtf8(chunks: Chunks) {
  let text = ''
  const decoder = new DecodeUTF8((decoded) => void (text = decoded))
  for await (const chunk of chunks) {
    decoder.push(chunk)
    yield text
  }
}

export async function* asLatin1(chunks: Chunks) {
  for await (const chunk of chunks) yield latin1(chunk)
}

export async function wholeText(chunks: Chunks) {
  let text = ''
  for await (const part of asUtf8(chunks)) text += part
  return text
}
