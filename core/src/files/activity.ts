import type { Pause } from '../schemas/pause'
import type { HiddenZone, Recording } from '../schemas/run'
import type { TrackPoint } from '../track/track'
import { FileError } from './fileError'
import type { OwnFigures } from './formats/ownFigures'
import type { Sport } from './sport'

/** One reading of a device. What the file leaves out is NaN. */
export type Reading = Omit<TrackPoint, 'segment'>

/** Most apps leave accuracy out, having filtered by it already. */
export const ASSUMED_ACCURACY_M = 10

/** Shows only that the clock was running. */
export const readingAt = (t: number): Reading => ({
  t,
  lat: NaN,
  lon: NaN,
  accuracyM: ASSUMED_ACCURACY_M,
})

/** What a file, or an archive's index, says about an activity. */
export interface Description {
  sport?: Sport
  title?: string
  note?: string
  timeZone?: string
  pauses?: Pause[]
  /** From this app's own zip. */
  zones?: HiddenZone[]
}

/** What every reader gives: a track or session as the file has it, before any rule. */
export interface Activity extends Description {
  /** In the file's order. The file marks a pause between one and the next. */
  spans: Reading[][]
  /** How long the device's own timer ran, if the file says. */
  timerSeconds?: number
  /** Points that should have had a time and a position, and did not. */
  skippedPoints?: number
  /** Set if this app wrote the file. Release 1.0.0 wrote no figures. */
  own?: { figures?: OwnFigures }
}

export type ImportedRun = Omit<Recording, 'id' | 'timeZone'> & {
  note: string | null
  timeZone?: string
  calories?: number
  zones?: HiddenZone[]
}

/** How much of a file a reader has in memory. */
export interface Held {
  readings: number
  activities: number
}

/** A file may hold several runs, but 25 MB of GPX has room for no more points than this. */
const MOST_HELD = { readings: 400_000, activities: 20_000 }

export function checkHeld({ readings, activities }: Held) {
  if (readings > MOST_HELD.readings) throw new FileError('tooManyPoints')
  if (activities > MOST_HELD.activities) throw new FileError('overloaded')
}

/** A line of an archive's index. */
export interface Listing extends Description {
  /** The name of its track file, without folders, if it has one. */
  file?: string
  /** When it began, or the index's own words for that if they could not be read. */
  date?: number | string
}

export const baseName = (path: string) => path.slice(path.lastIndexOf('/') + 1)

/** An index has the runner's corrections, but only one sport even for a file that has several. */
export const describedBy = (listed: Description, activities: Activity[]): Activity[] =>
  activities.map((activity) => ({
    ...activity,
    sport:
      activities.length > 1 ? (activity.sport ?? listed.sport) : (listed.sport ?? activity.sport),
    title: listed.title || activity.title,
    note: listed.note || activity.note,
    timeZone: listed.timeZone ?? activity.timeZone,
    pauses: listed.pauses ?? activity.pauses,
    zones: listed.zones,
  }))
