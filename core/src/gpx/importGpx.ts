import { isLongEnough } from '../figures'
import { LIMITS } from '../limits'
import type { Pause, Recording } from '../schemas/run'
import { activeMsAt } from '../timeline'
import {
  isAccurate,
  roundPoint,
  isPlausibleStep,
  renumberSegments,
  trackDistanceM,
  type TrackPoint,
} from '../track'
import { GpxError } from './gpxError'
import { parseGpx, type Fix, type GpxTrack } from './parseGpx'

/** Tracks closer together than this are laps or legs of one run. */
const SAME_OUTING_MS = 3600_000
/** Points too fast to reach for this long are a ride or a bad anchor, and start a new segment. */
const RIDE_AFTER_MS = 60_000

const pointOf = (fix: Fix, segment: number) => roundPoint({ ...fix, segment })
const isUsable = ({ accuracyM }: Fix) => isAccurate(accuracyM)
const inTimeOrder = (fixes: Fix[]) =>
  fixes.sort((a, b) => a.t - b.t).filter((fix, i, all) => fix.t !== all[i - 1]?.t)

export type ImportedRun = Omit<Recording, 'id' | 'timeZone'> & { note: string | null }

export interface GpxImport {
  runs: ImportedRun[]
  skippedPoints: number
  /** Tracks under the minimum run, in a file that also has longer ones. */
  shortRuns: number
}

// The plain rule, with no strides: the app that wrote the file has done its own smoothing.
function believablePoints(fixes: Fix[], firstSegment: number): TrackPoint[] {
  const lines: Fix[][] = []
  let away: Fix[] = []
  let awaySince = Infinity
  const followsOn = (line: Fix[] | undefined, fix: Fix) =>
    line && isPlausibleStep(line.at(-1) ?? fix, fix)
  for (const fix of fixes) {
    const rode = fix.t - awaySince > RIDE_AFTER_MS
    if (!lines.length) lines.push([fix])
    else if (!rode && followsOn(lines.at(-1), fix)) lines.at(-1)?.push(fix)
    else {
      if (!followsOn(away, fix)) away = []
      away.push(fix)
      awaySince = Math.min(awaySince, fix.t)
      if (!rode || away.length < 2) continue
      lines.push(away)
    }
    away = []
    awaySince = Infinity
  }
  return [...lines, away]
    .filter(({ length }) => length > 1)
    .flatMap((line, i) => line.map((fix) => pointOf(fix, firstSegment + i)))
}

function runOf({ description, segments }: GpxTrack): ImportedRun {
  const lines: TrackPoint[][] = []
  const pauses: Pause[] = []
  for (const fixes of segments) {
    const last = lines.at(-1)?.at(-1)
    const later = fixes.filter(({ t }) => t >= (last?.t ?? 0))
    const line = believablePoints(later, last ? last.segment + 1 : 0)
    if (!line[0]) continue
    if (last) pauses.push({ from: last.t, to: line[0].t })
    lines.push(line)
  }
  const points = renumberSegments(lines.flat())
  const [startedAt, endedAt] = [points[0]?.t ?? 0, points.at(-1)?.t ?? 0]
  return {
    startedAt: new Date(startedAt).toISOString(),
    endedAt: new Date(endedAt).toISOString(),
    activeSeconds: Math.floor(activeMsAt({ startedAt, pauses }, endedAt) / 1000),
    pauses,
    distanceM: trackDistanceM(points),
    steps: null,
    points,
    note: [...description].slice(0, LIMITS.note).join('').trim() || null,
  }
}

const startOf = (fixes: Fix[] | undefined) => fixes?.[0]?.t ?? 0

function outingsOf(tracks: GpxTrack[]): GpxTrack[] {
  const tidied = tracks
    .map(({ description, segments }) => ({
      description,
      segments: segments
        .map((fixes) =>
          inTimeOrder(fixes.map((fix) => ({ ...fix, ...pointOf(fix, 0) })).filter(isUsable)),
        )
        .filter(({ length }) => length)
        .sort((a, b) => startOf(a) - startOf(b)),
    }))
    .filter(({ segments }) => segments.length)
    .sort((a, b) => startOf(a.segments[0]) - startOf(b.segments[0]))
  const outings: GpxTrack[] = []
  for (const track of tidied) {
    const last = outings.at(-1)
    const restMs = startOf(track.segments[0]) - (last?.segments.at(-1)?.at(-1)?.t ?? 0)
    if (last && restMs < SAME_OUTING_MS)
      for (const fixes of track.segments) last.segments.push(fixes)
    else outings.push(track)
  }
  return outings
}

/** Call before reading a file, so that a huge one is never loaded. */
export function checkGpxSize(bytes: number) {
  if (bytes > LIMITS.gpxBytes) throw new GpxError('tooBig')
}

/** The runs in a GPX file, measured by the app's own rules. Throws a GpxError if there are none. */
export function importGpx(xml: string, now: number): GpxImport {
  const { tracks, skippedPoints } = parseGpx(xml)
  const all = outingsOf(tracks).map(runOf)
  const runs = all.filter(isLongEnough)
  if (!runs.length) throw new GpxError('tooShort')
  if (runs.some(({ points }) => points.length > LIMITS.pointsPerRun))
    throw new GpxError('tooManyPoints')
  if (runs.some(({ startedAt }) => Date.parse(startedAt) > now + LIMITS.futureStartMs))
    throw new GpxError('inFuture')
  return { runs, skippedPoints, shortRuns: all.length - runs.length }
}
