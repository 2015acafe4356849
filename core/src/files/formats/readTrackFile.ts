import { LIMITS } from '../../limits'
import type { Activity } from '../activity'
import { readUpTo, type ByteSource } from '../bytes/byteSource'
import { gunzipped, isGzip } from '../bytes/inflated'
import { latin1, latin1ChunksOf, utf8ChunksOf } from '../bytes/text'
import type { Checkpoint } from '../checkpoint'
import { FileError } from '../fileError'
import { isFit } from './fitPieces'
import { gpxReader } from './gpxReader'
import { readFit } from './readFit'
import { readXml } from './readXml'
import { tcxReader } from './tcxReader'

/** Picks the files to open in an archive. Their content then decides the format. */
export const TRACK_FILE = /\.(gpx|tcx|fit)(\.gz)?$/i

const XML_START = /^(\xEF\xBB\xBF)?\s*(<[^\0]|$)/
const DECLARES_LATIN_1 = /^\s*<\?xml[^>]+encoding=["'](iso-8859-1|windows-1252)["']/i

export const headOf = (source: ByteSource) => readUpTo(source, 0, 256)

function readerFor(root: string) {
  if (root === 'gpx') return gpxReader()
  if (root === 'TrainingCenterDatabase') return tcxReader()
  throw new FileError('unknownFormat')
}

export async function readTrackFile(file: ByteSource, checkpoint: Checkpoint): Promise<Activity[]> {
  const source = isGzip(await headOf(file)) ? await gunzipped(file, checkpoint) : file
  if (!source.size) throw new FileError('empty')
  if (source.size > LIMITS.trackFileBytes) throw new FileError('tooBig')
  const head = await headOf(source)
  if (isFit(head)) return readFit(source, checkpoint)
  if (!XML_START.test(latin1(head))) throw new FileError('unknownFormat')
  const textOf = DECLARES_LATIN_1.test(latin1(head)) ? latin1ChunksOf : utf8ChunksOf
  return readXml(textOf(source, checkpoint), readerFor)
}
