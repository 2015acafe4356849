import Papa from 'papaparse'
import { LIMITS } from '../../limits'
import { baseName, type ArchiveIndex } from '../activity'
import type { ByteSource } from '../bytes/byteSource'
import { utf8ChunksOf } from '../bytes/text'
import type { Checkpoint } from '../checkpoint'
import { FileError } from '../fileError'
import { TRACK_FILE } from '../formats/readTrackFile'
import { sportNamed } from '../sport'

/** Strava's and Runkeeper's. */
export const isCsvIndex = (path: string) => /^(cardio)?activities\.csv$/i.test(baseName(path))

const CHARACTERS_AT_ONCE = 64 * 1024

function columnsOf(headings: string[]) {
  const find = (heading: RegExp) => headings.findIndex((text) => heading.test(text.trim()))
  const type = find(/^(activity )?type$/i)
  // Strava translates its headings, but keeps their order.
  if (type < 0) return { name: 2, type: 3, description: 4 }
  return {
    name: find(/^(activity|route) name$/i),
    type,
    description: find(/^(activity description|notes)$/i),
  }
}

export async function readCsvIndex(source: ByteSource, checkpoint: Checkpoint) {
  if (source.size > LIMITS.trackFileBytes) throw new FileError('tooBig')
  let text = ''
  for await (const chunk of utf8ChunksOf(source, checkpoint)) text += chunk

  const index: ArchiveIndex = new Map()
  let columns: ReturnType<typeof columnsOf> | undefined
  function addRow(row: string[]) {
    if (!columns) return void (columns = columnsOf(row))
    const file = row.findLast((cell) => TRACK_FILE.test(cell))
    if (file)
      index.set(baseName(file), {
        sport: sportNamed(row[columns.type] ?? ''),
        note: row[columns.description] || row[columns.name],
      })
  }

  await new Promise((complete, fail) =>
    Papa.parse<string[]>(text, {
      chunkSize: CHARACTERS_AT_ONCE,
      chunk({ data }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        data.forEach(addRow)
        parser.pause()
        checkpoint().then(() => parser.resume(), fail)
      },
      complete,
    }),
  )
  return index
}
