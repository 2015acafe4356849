import type { Run } from '../schemas/run'
import type { TrackPoint } from '../track/track'
import { OWN_CREATOR, type OwnFigures } from './formats/ownFigures'

type ExportedRun = OwnFigures & Pick<Run, 'note'>

const POINTS_AT_ONCE = 200

// XML has no way to write these, not even escaped.
const UNWRITABLE = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu

const escaped = (text: string) =>
  text.replace(UNWRITABLE, '').replace(/[&<>\r]/g, (character) => `&#${character.charCodeAt(0)};`)

function opening(run: ExportedRun): string {
  const { startedAt, endedAt, timeZone, activeSeconds, pauses, distanceM, calories, steps } = run
  const figures = {
    startedAt,
    endedAt,
    timeZone,
    activeSeconds,
    pauses,
    distanceM,
    calories,
    steps,
  }
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${OWN_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1" xmlns:relaxed="urn:relaxed-running-tracker:gpx:1">
<metadata><time>${startedAt}</time></metadata>
<trk>
${run.note ? `<desc>${escaped(run.note)}</desc>` : ''}<type>running</type>
<extensions><relaxed:figures>${escaped(JSON.stringify(figures))}</relaxed:figures></extensions>
<trkseg>
`
}

const trackPoint = ({ t, lat, lon, accuracyM }: TrackPoint) =>
  `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><time>${new Date(t).toISOString()}</time>` +
  `<extensions><relaxed:hAcc>${accuracyM}</relaxed:hAcc></extensions></trkpt>\n`

/** The runner's own copy: whole, with no hidden zones. It comes in parts, as it can be long. */
export function* gpxParts(run: ExportedRun, points: readonly TrackPoint[]) {
  let part = opening(run)
  for (const [i, point] of points.entries()) {
    if (i && point.segment !== points[i - 1]?.segment) part += '</trkseg>\n<trkseg>\n'
    part += trackPoint(point)
    if ((i + 1) % POINTS_AT_ONCE) continue
    yield part
    part = ''
  }
  yield `${part}</trkseg>\n</trk>\n</gpx>\n`
}
