import { LIMITS } from '../../limits'
import type { Activity } from '../activity'
import { checkRatio, type Unpacking } from '../bytes/allowance'
import { chunksOf, readUpTo, type ByteSource, type Chunks } from '../bytes/byteSource'
import { declaredSizeOf, gunzipped, isGzip } from '../bytes/gunzipped'
import { asLatin1, asUtf8, latin1 } from '../bytes/text'
import { FileError } from '../fileError'
import { isFit } from './fitPieces'
import { gpxReader } from './gpxReader'
import { kmlReader } from './kmlReader'
import { readFit } from './readFit'
import { readXml } from './readXml'
import { tcxReader } from './tcxReader'

/** Picks the files to open in an archive. Their content then decides the format. */
export const TRACK_FILE = /\.(gpx|tcx|fit|kml)(\.gz)?$/i

const HEAD_BYTES = 256
const XML_START = /^(\xEF\xBB\xBF)?\s*(<[^\0]|$)/
const DECLARES_LATIN_1 = /^\s*<\?xml[^>]+encoding=["'](iso-8859-1|windows-1252)["']/i

export const headOf = (source: ByteSource) => readUpTo(source, 0, HEAD_BYTES)

export function checkSize(size: number, packedSize = size) {
  if (size > LIMITS.trackFileBytes) throw new FileError('tooBig')
  checkRatio(size, packedSize)
}

function readerFor(root: string) {
  if (root === 'gpx') return gpxReader()
  if (root === 'TrainingCenterDatabase') return tcxReader()
  if (root === 'kml') return kmlReader()
  throw new FileError('unknownFormat')
}

async function* contentOf(file: ByteSource, unpacking: Unpacking) {
  const isPacked = isGzip(await headOf(file))
  checkSize(isPacked ? await declaredSizeOf(file) : file.size, file.size)
  let size = 0
  for await (const chunk of isPacked
    ? gunzipped(file, unpacking)
    : chunksOf(file, unpacking.checkpoint)) {
    checkSize((size += chunk.length), file.size)
    yield chunk
  }
}

/** Leaves `rest` open when its reader stops early. */
async function* withFirst(first: Uint8Array, rest: AsyncIterator<Uint8Array>) {
  yield first
  for (let next = await rest.next(); !next.done; next = await rest.next()) yield next.value
}

async function readContent(first: Uint8Array, chunks: Chunks, { checkpoint }: Unpacking) {
  if (isFit(first)) return readFit(chunks, checkpoint)
  const head = latin1(first.subarray(0, HEAD_BYTES))
  if (!XML_START.test(head)) throw new FileError('unknownFormat')
  return readXml(DECLARES_LATIN_1.test(head) ? asLatin1(chunks) : asUtf8(chunks), readerFor)
}

export async function readTrackFile(file: ByteSource, unpacking: Unpacking): Promise<Activity[]> {
  const content = contentOf(file, unpacking)
  const { value: first } = await content.next()
  if (!first) throw new FileError('empty')
  try {
    return await readContent(first, withFirst(first, content), unpacking)
  } catch (error) {
    // Damage can make a file unrecognisable. Then the checksum at its end gives the true cause.
    if (error instanceof FileError && error.problem === 'unknownFormat')
      while (!(await content.next()).done);
    throw error
  }
}
