import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder'
import { splitSegments, type TrackPoint } from '../track/track'

// Files as other apps write them. A change of segment is a pause that the file marks.

const iso = (t: number) => new Date(t).toISOString()
const element = (name: string, text?: string | number) =>
  text === undefined ? '' : `<${name}>${text}</${name}>`

interface About {
  name?: string
  type?: string
  creator?: string
}

const gpxPoint = ({ t, lat, lon }: TrackPoint) =>
  `\n<trkpt lat="${lat}" lon="${lon}"><ele>34.2</ele>${element('time', iso(t))}</trkpt>`

export const gpxTrack = (points: TrackPoint[], { name, type }: About = {}) =>
  element(
    'trk',
    element('name', name) +
      element('type', type) +
      splitSegments(points)
        .map((line) => element('trkseg', line.map(gpxPoint).join('')))
        .join(''),
  )

export const gpxOf = (tracks: string, creator = 'A watch') =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="${creator}" xmlns="http://www.topografix.com/GPX/1/1">${tracks}</gpx>\n`

export const gpxFile = (points: TrackPoint[], about: About = {}) =>
  gpxOf(gpxTrack(points, about), about.creator)

const tcxPoint = ({ t, lat, lon }: TrackPoint) =>
  `\n<Trackpoint>${element('Time', iso(t))}${
    Number.isNaN(lat)
      ? ''
      : element('Position', element('LatitudeDegrees', lat) + element('LongitudeDegrees', lon))
  }</Trackpoint>`

export function tcxFile(
  points: TrackPoint[],
  { name, type = 'Running', timerSeconds }: About & { timerSeconds?: number } = {},
) {
  const tracks = splitSegments(points).map((line) => element('Track', line.map(tcxPoint).join('')))
  const lap = element('Lap', element('TotalTimeSeconds', timerSeconds) + tracks.join(''))
  return `<?xml version="1.0" encoding="UTF-8"?>\n<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2"><Activities><Activity Sport="${type}">${lap}${element('Notes', name)}</Activity></Activities></TrainingCenterDatabase>\n`
}

/** As OpenTracks writes it. */
export function kmlFile(points: TrackPoint[], { name, type }: About = {}) {
  const trackOf = (line: TrackPoint[]) =>
    line
      .map(
        ({ t, lat, lon }) =>
          `\n${element('when', iso(t))}${element('coord', Number.isNaN(lat) ? '' : `${lon} ${lat} 34.2`)}`,
      )
      .join('') +
    `<ExtendedData><SchemaData><SimpleArrayData name="accuracy_horizontal">${line.map(({ accuracyM }) => element('value', accuracyM)).join('')}</SimpleArrayData></SchemaData></ExtendedData>`
  const tracks = splitSegments(points).map((line) => element('Track', trackOf(line)))
  return `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.3"><Document><Placemark>${element('name', name)}<ExtendedData><Data name="activityType">${element('value', type)}</Data></ExtendedData>${element('MultiTrack', tracks.join(''))}</Placemark></Document></kml>\n`
}

export const FIT_SPORT = { generic: 0, running: 1, cycling: 2, transition: 3, swimming: 5 }
export const FIT_KIND = { activity: 4, course: 6, monitoring: 32 }

const byte = (number: number, value: number) => ({
  number,
  value,
  size: 1,
  baseType: FitBaseType.Enum,
})
const time = (number: number, t: number) => ({
  number,
  value: FitEncoder.toFitTimestamp(new Date(t)),
  size: 4,
  baseType: FitBaseType.Uint32,
})
const angle = (number: number, degrees: number) => ({
  number,
  value: Number.isNaN(degrees) ? 0x7fffffff : Math.round((degrees * 2 ** 31) / 180),
  size: 4,
  baseType: FitBaseType.Sint32,
})

/** With `sport` null, the session's summary is missing. */
export function fitFile(
  sessions: { points: TrackPoint[]; sport?: number | null }[],
  kind = FIT_KIND.activity,
) {
  const fit = new FitEncoder().writeMessage(0, [byte(0, kind)])
  const timer = (t = 0, type: number) =>
    fit.writeMessage(21, [time(253, t), byte(0, 0), byte(1, type)], 1)
  for (const { points, sport = FIT_SPORT.running } of sessions) {
    for (const line of splitSegments(points)) {
      timer(line[0]?.t, 0)
      for (const { t, lat, lon } of line)
        fit.writeMessage(20, [time(253, t), angle(0, lat), angle(1, lon)], 2)
      timer(line.at(-1)?.t, 4)
    }
    if (sport !== null) fit.writeMessage(18, [time(2, points[0]?.t ?? 0), byte(5, sport)])
  }
  return fit.close()
}
