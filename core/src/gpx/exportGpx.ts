import { XMLBuilder } from 'fast-xml-parser'
import type { Run } from '../schemas/run'
import { splitSegments, type TrackPoint } from '../track'

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true })

// XML has no way to write these, not even escaped.
const UNWRITABLE = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu

const trackPoint = ({ t, lat, lon, accuracyM }: TrackPoint) => ({
  '@lat': lat.toFixed(7),
  '@lon': lon.toFixed(7),
  time: new Date(t).toISOString(),
  extensions: { 'relaxed:hAcc': accuracyM },
})

/** The runner's own copy: whole, with no hidden zones. */
export function exportGpx(
  run: Pick<Run, 'startedAt' | 'note'>,
  points: readonly TrackPoint[],
): string {
  return builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': 'Relaxed Running Tracker',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      '@xmlns:relaxed': 'urn:relaxed-running-tracker:gpx:1',
      metadata: { time: run.startedAt },
      trk: {
        desc: run.note?.replace(UNWRITABLE, ''),
        type: 'running',
        trkseg: splitSegments(points).map((segment) => ({ trkpt: segment.map(trackPoint) })),
      },
    },
  })
}
