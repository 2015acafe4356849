import { hasPosition } from '../../track/track'
import { ASSUMED_ACCURACY_M, type Activity, type Reading } from '../activity'
import { FileError } from '../fileError'
import { sportListed, sportNamed } from '../sport'
import { OWN_CREATOR, parseOwnFigures } from './ownFigures'
import type { XmlReader } from './readXml'
import { numberOf, timeOf } from './values'

/** Strava's older exports number the sports. These are hike, run and walk. */
const STRAVA_ON_FOOT = ['4', '9', '10']
/** Runkeeper gives the sport only in a name such as "Cycling 9/4/15 12:52 pm". */
const RUNKEEPER_NAME = /^(\D+) \d+\/\d+\/\d+ /
/** GPX 1.0 describes the file in its root, and 1.1 in `metadata`. */
const DESCRIBING = ['gpx', 'metadata', 'trk']
const DESCRIPTIONS = ['name', 'desc', 'type']
const EXTENSIONS = ['figures', 'activity']

/** OsmAnd and Locus Map give the sport in an extension, `activity`. */
function sportOf(creator: string, { type = '', name = '', activity = '' }: Record<string, string>) {
  if (/strava/i.test(creator) && /^\d+$/.test(type))
    return STRAVA_ON_FOOT.includes(type) ? 'onFoot' : 'other'
  if (/runkeeper/i.test(creator) && !type) return sportListed(RUNKEEPER_NAME.exec(name)?.[1] ?? '')
  return sportNamed(type) ?? sportNamed(activity)
}

export function gpxReader(): XmlReader {
  const activities: Activity[] = []
  const aboutFile: Record<string, string> = {}
  /** Of the track that is open, or else of the file. */
  let about = aboutFile
  let spans: Reading[][] = []
  let reading: Reading | undefined
  let [creator, skippedPoints, hasRoute, readings] = ['', 0, false, 0]

  function endPoint(point: Reading) {
    if (!(point.t > 0 && hasPosition(point))) skippedPoints++
    if (!spans.length) spans.push([])
    spans[spans.length - 1]?.push(point)
    reading = undefined
    readings++
  }

  function endTrack() {
    const isOwn = creator === OWN_CREATOR
    const figures = isOwn ? parseOwnFigures(about.figures ?? '') : undefined
    activities.push({
      spans,
      skippedPoints,
      sport: sportOf(creator, { activity: aboutFile.activity ?? '', ...about }),
      title: about.name || aboutFile.name,
      note: about.desc || about.name || aboutFile.desc || aboutFile.name,
      timeZone: figures?.timeZone,
      own: isOwn ? { figures } : undefined,
    })
    ;[about, spans, skippedPoints] = [aboutFile, [], 0]
  }

  return {
    open(name, attributes) {
      if (name === 'trkpt') {
        const [lat, lon] = [numberOf(attributes.lat), numberOf(attributes.lon)]
        reading = { t: NaN, lat, lon, accuracyM: ASSUMED_ACCURACY_M }
      } else if (name === 'trkseg' && spans.at(-1)?.length) spans.push([])
      else if (name === 'gpx') creator = attributes.creator ?? ''
      else if (name === 'trk') about = {}
      else if (name === 'rte') hasRoute = true
    },
    close(name, parent, text) {
      if (reading) {
        if (name === 'trkpt') endPoint(reading)
        else if (name === 'time' && parent === 'trkpt') reading.t = timeOf(text)
        else if (name === 'hAcc' && numberOf(text) > 0) reading.accuracyM = numberOf(text)
      } else if (name === 'trk') endTrack()
      else if (
        (DESCRIPTIONS.includes(name) && DESCRIBING.includes(parent ?? '')) ||
        EXTENSIONS.includes(name)
      )
        about[name] = text.trim()
    },
    held: () => ({ readings, activities: activities.length }),
    end() {
      if (hasRoute && !activities.length) throw new FileError('noTimes')
      return activities
    },
  }
}
