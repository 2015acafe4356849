import { FileError } from '../fileError'
import type { ByteSource } from './byteSource'

/** Zip, gzip and FIT use the same kind of CRC. Each call carries on from the `sum` so far. */
function crcWith(polynomial: number, inverted: number) {
  const table = Int32Array.from({ length: 256 }, (_, value) => {
    for (let bit = 0; bit < 8; bit++) value = (value >>> 1) ^ (value & 1 ? polynomial : 0)
    return value
  })
  return (bytes: Uint8Array, sum = 0) => {
    sum ^= inverted
    for (let i = 0, end = bytes.length; i < end; i++)
      sum = (sum >>> 8) ^ (table[(sum ^ (bytes[i] as number)) & 255] as number)
    return (sum ^ inverted) >>> 0
  }
}

export const crc32 = crcWith(0xedb88320, -1)
export const crc16 = crcWith(0xa001, 0)

/** Refuses the last read, if the source is read from end to end and does not match its CRC-32. */
export function checked(source: ByteSource, expected: number): ByteSource {
  let [sum, summedTo] = [0, 0]
  async function read(offset: number, length: number) {
    const bytes = await source.read(offset, length)
    if (offset <= summedTo && summedTo < offset + length) {
      sum = crc32(bytes.subarray(summedTo - offset), sum)
      summedTo = offset + length
    }
    if (summedTo === source.size && sum !== expected) throw new FileError('damaged')
    return bytes
  }
  return { size: source.size, read }
}
