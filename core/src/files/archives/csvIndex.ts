import moment from 'moment'
import Papa from 'papaparse'
import { baseName, type Listing } from '../activity'
import type { Chunks } from '../bytes/byteSource'
import { wholeText } from '../bytes/text'
import { forEachInTurns, type Checkpoint } from '../checkpoint'
import { FileError } from '../fileError'
import { TRACK_FILE } from '../formats/readTrackFile'
import { sportListed, sportNamed } from '../sport'

/** Strava's and Runkeeper's. */
export const isCsvIndex = (path: string) => /^(cardio)?activities\.csv$/i.test(baseName(path))

export const MOST_LISTINGS = 100_000
const CHARACTERS_AT_ONCE = 64 * 1024
/** In these languages every name for going on foot is known, so any other name is another sport. */
const TYPE_HEADING = /^((activity )?type|tipo de actividad)$/i
/** A row with fewer is a title, or the `sep=` line of a spreadsheet. */
const FEWEST_HEADINGS = 5
/** Strava's, in UTC. */
const DATE_FORMAT = 'MMM D, YYYY, h:mm:ss A'

function columnsOf(headings: string[]) {
  const find = (heading: RegExp) => headings.findIndex((text) => heading.test(text.trim()))
  const type = find(TYPE_HEADING)
  if (type < 0 && headings.filter(Boolean).length < FEWEST_HEADINGS) return undefined
  // Strava translates its headings, but keeps their order.
  if (type < 0) return { date: 1, name: 2, type: 3, description: 4, sportOf: sportNamed }
  return {
    date: find(/^(activity )?date$|^fecha/i),
    name: find(/^(activity|route) name$|^nombre de la actividad$/i),
    type,
    description: find(/^(activity description|notes)$|^descripci/i),
    sportOf: sportListed,
  }
}

/** Any other form is shown as it was written, since its language and time zone are unknown. */
function dateOf(text = '') {
  const date = moment.utc(text.replace(/\s/g, ' '), DATE_FORMAT, 'en', true)
  return date.isValid() ? date.valueOf() : text.trim() || undefined
}

export async function readCsvIndex(chunks: Chunks, checkpoint: Checkpoint) {
  const text = (await wholeText(chunks)).replace(/\r\n?/g, '\n')
  const listings: Listing[] = []
  let columns: ReturnType<typeof columnsOf> | undefined
  let rows = 0
  function addRow(row: string[]) {
    if (++rows > MOST_LISTINGS) throw new FileError('overloaded')
    if (!columns) return void (columns = columnsOf(row))
    const [type = '', name] = [row[columns.type]?.trim(), row[columns.name]]
    const file = row.findLast((cell) => TRACK_FILE.test(cell.trim()))
    if (type || file)
      listings.push({
        file: file && baseName(file.trim()),
        sport: columns.sportOf(type),
        title: name || type,
        note: row[columns.description] || name,
        date: dateOf(row[columns.date]?.slice(0, 40)),
      })
  }

  await new Promise((complete, fail) =>
    Papa.parse<string[]>(text, {
      chunkSize: CHARACTERS_AT_ONCE,
      chunk({ data }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause()
        forEachInTurns(data, checkpoint, addRow).then(() => parser.resume(), fail)
      },
      complete,
    }),
  )
  return listings
}
