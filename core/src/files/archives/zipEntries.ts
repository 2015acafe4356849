import { strFromU8 } from 'fflate'
import { LIMITS } from '../../limits'
import type { Unpacking } from '../bytes/allowance'
import { rangeOf, viewOf, type ByteSource } from '../bytes/byteSource'
import { checked } from '../bytes/checksums'
import { inflated } from '../bytes/inflated'
import type { Checkpoint } from '../checkpoint'
import { FileError } from '../fileError'

// fflate lists a zip only if it is in memory or read from end to end, so its directory is read here.

const SIGNATURE = { entry: 0x02014b50, end: 0x06054b50, zip64Locator: 0x07064b50 }
const BYTES = { localHeader: 30, entry: 46, end: 22, zip64Locator: 20, zip64End: 56 }
const LONGEST_COMMENT = 0xffff
const LARGEST_DIRECTORY = LIMITS.filesPerArchive * 1024
const [STORED, DEFLATED] = [0, 8]
/** Stands for a value that is in the entry's zip64 field. */
const SEE_ZIP64 = 0xffffffff

export interface ZipEntry {
  path: string
  size: number
  packedSize: number
  offset: number
  checksum: number
  /** Null if it is encrypted. */
  method: number | null
}

export const isZip = (head: Uint8Array) => head[0] === 0x50 && head[1] === 0x4b

const viewAt = async (zip: ByteSource, offset: number, length: number) =>
  viewOf(await rangeOf(zip, offset, length).read(0, length))
const uint16 = (view: DataView, at: number) => view.getUint16(at, true)
const uint32 = (view: DataView, at: number) => view.getUint32(at, true)
const uint64 = (view: DataView, at: number) => uint32(view, at) + uint32(view, at + 4) * 2 ** 32

async function findDirectory(zip: ByteSource) {
  const length = Math.min(zip.size, BYTES.zip64Locator + BYTES.end + LONGEST_COMMENT)
  const tail = await viewAt(zip, zip.size - length, length)
  let at = length - BYTES.end
  while (at >= 0 && uint32(tail, at) !== SIGNATURE.end) at--
  if (at < 0) throw new FileError('damaged')
  const locator = at - BYTES.zip64Locator
  if (locator < 0 || uint32(tail, locator) !== SIGNATURE.zip64Locator)
    return { count: uint16(tail, at + 10), size: uint32(tail, at + 12), at: uint32(tail, at + 16) }
  const end = await viewAt(zip, uint64(tail, locator + 8), BYTES.zip64End)
  return { count: uint64(end, 32), size: uint64(end, 40), at: uint64(end, 48) }
}

function entryAt(directory: Uint8Array, view: DataView, at: number) {
  if (uint32(view, at) !== SIGNATURE.entry) throw new FileError('damaged')
  const nameEnd = at + BYTES.entry + uint16(view, at + 28)
  const fieldsEnd = nameEnd + uint16(view, at + 30)
  let field = nameEnd
  while (field + 4 <= fieldsEnd && uint16(view, field) !== 1) field += 4 + uint16(view, field + 2)
  let wide = field - 4
  const valueAt = (offset: number) =>
    uint32(view, at + offset) === SEE_ZIP64 ? uint64(view, (wide += 8)) : uint32(view, at + offset)
  const entry: ZipEntry = {
    path: strFromU8(directory.subarray(at + BYTES.entry, nameEnd)).replaceAll('\\', '/'),
    // The zip64 field has these three in this order.
    size: valueAt(24),
    packedSize: valueAt(20),
    offset: valueAt(42),
    checksum: uint32(view, at + 16),
    method: uint16(view, at + 8) & 1 ? null : uint16(view, at + 10),
  }
  return { entry, next: fieldsEnd + uint16(view, at + 32) }
}

/** The entries in the order that they are stored. Nothing is inflated to list them. */
export async function zipEntries(zip: ByteSource, checkpoint: Checkpoint): Promise<ZipEntry[]> {
  if (zip.size > LIMITS.archiveBytes) throw new FileError('archiveTooBig')
  const { count, size, at } = await findDirectory(zip)
  if (count > LIMITS.filesPerArchive) throw new FileError('tooManyFiles')
  if (size > LARGEST_DIRECTORY) throw new FileError('damaged')
  const directory = await rangeOf(zip, at, size).read(0, size)
  const view = viewOf(directory)
  const entries: ZipEntry[] = []
  let offset = 0
  for (; entries.length < count; await checkpoint()) {
    const { entry, next } = entryAt(directory, view, offset)
    entries.push(entry)
    offset = next
  }
  // A count that is too low would pass over files in silence.
  if (offset + 4 <= size && uint32(view, offset) === SIGNATURE.entry) throw new FileError('damaged')
  // Entries that share their bytes would let a small zip take any length of time.
  if (entries.reduce((sum, { packedSize }) => sum + packedSize, 0) > zip.size)
    throw new FileError('damaged')
  return entries.sort((a, b) => a.offset - b.offset)
}

export async function openEntry(zip: ByteSource, entry: ZipEntry, unpacking: Unpacking) {
  const { method, offset, packedSize, size, checksum } = entry
  if (method !== STORED && method !== DEFLATED) throw new FileError('lockedArchive')
  const header = await viewAt(zip, offset, BYTES.localHeader)
  const start = offset + BYTES.localHeader + uint16(header, 26) + uint16(header, 28)
  const packed = rangeOf(zip, start, packedSize)
  return checked(method === STORED ? packed : inflated(packed, size, unpacking), checksum)
}
