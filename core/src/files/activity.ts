import type { Pause, Recording } from '../schemas/run'
import type { TrackPoint } from '../track'
import type { OwnFigures } from './formats/ownFigures'
import type { Sport } from './sport'

/** One reading of a device. What the file leaves out is NaN. */
export type Sample = Omit<TrackPoint, 'segment'>

/** Most apps leave accuracy out, having filtered by it already. */
export const ASSUMED_ACCURACY_M = 10

/** Shows only that the clock was running. */
export const sampleAt = (t: number): Sample => ({
  t,
  lat: NaN,
  lon: NaN,
  accuracyM: ASSUMED_ACCURACY_M,
})

/** Devices write 0,0 until they have a fix. */
export const hasPosition = ({ lat, lon }: Sample) =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0)

/** What a file, or an archive's index, says about an activity. */
export interface Description {
  sport?: Sport
  note?: string
  timeZone?: string
  pauses?: Pause[]
}

/** What every reader gives: a track or session as the file has it, before any rule. */
export interface Activity extends Description {
  /** In the file's order. The file marks a pause between one and the next. */
  stretches: Sample[][]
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
}

/** What an archive says about its track files, by their names without folders. */
export type ArchiveIndex = Map<string, Description>

export const baseName = (path: string) => path.slice(path.lastIndexOf('/') + 1)

/** An index has the runner's corrections, but only one sport even for a file that has several. */
export const describedBy = (listed: Description, activities: Activity[]): Activity[] =>
  activities.map((activity) => ({
    ...activity,
    sport:
      activities.length > 1 ? (activity.sport ?? listed.sport) : (listed.sport ?? activity.sport),
    note: listed.note || activity.note,
    timeZone: listed.timeZone ?? activity.timeZone,
    pauses: listed.pauses ?? activity.pauses,
  }))
