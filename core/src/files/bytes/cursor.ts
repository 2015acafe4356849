import { joined, type Chunks } from './byteSource'
import { crc16 } from './checksums'

export type Cursor = ReturnType<typeof createCursor>

/** Reads ahead in a stream, and keeps the CRC-16 of what has been passed. */
export function createCursor(chunks: Chunks) {
  const stream = chunks[Symbol.asyncIterator]()
  let ahead: Uint8Array = new Uint8Array()
  const cursor = {
    checksum: 0,
    /** Fewer bytes only at the end. */
    async peek(length: number) {
      while (ahead.length < length) {
        const { done, value } = await stream.next()
        if (done) break
        ahead = joined([ahead, value])
      }
      return ahead.subarray(0, length)
    },
    pass(length: number) {
      cursor.checksum = crc16(ahead.subarray(0, length), cursor.checksum)
      ahead = ahead.subarray(length)
    },
  }
  return cursor
}
