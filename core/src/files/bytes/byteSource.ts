import type { Checkpoint } from '../checkpoint'
import { FileError } from '../fileError'

/** A file that is read by ranges, so that it is never held whole. */
export interface ByteSource {
  size: number
  /** Callers stay within `size`. */
  read(offset: number, length: number): Promise<Uint8Array>
}

export interface NamedSource extends ByteSource {
  name: string
}

export type Chunks = AsyncIterable<Uint8Array>

export const CHUNK_BYTES = 32 * 1024

export function joined(parts: readonly Uint8Array[]) {
  const bytes = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0))
  parts.reduce((at, part) => (bytes.set(part, at), at + part.length), 0)
  return bytes
}

export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)

export const readUpTo = (source: ByteSource, offset: number, length: number) =>
  source.read(offset, Math.min(length, source.size - offset))

export function rangeOf(source: ByteSource, start: number, size: number): ByteSource {
  if (start < 0 || start + size > source.size) throw new FileError('damaged')
  return { size, read: (offset, length) => source.read(start + offset, length) }
}

export async function* chunksOf(source: ByteSource, checkpoint: Checkpoint) {
  for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
    await checkpoint(offset / source.size)
    yield await readUpTo(source, offset, CHUNK_BYTES)
  }
}

interface Blob {
  size: number
  slice(from: number, to: number): { arrayBuffer(): Promise<ArrayBuffer> }
}

/** A file as a browser, or Node, hands it over. */
export const blobSource = (name: string, blob: Blob): NamedSource => ({
  name,
  size: blob.size,
  read: (offset, length) =>
    blob
      .slice(offset, offset + length)
      .arrayBuffer()
      .then(
        (buffer) => new Uint8Array(buffer),
        () => Promise.reject(new FileError('cannotOpen')),
      ),
})
