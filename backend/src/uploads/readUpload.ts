import { LIMITS } from '@relaxed/core/limits'
import { endsOf } from '@relaxed/core/route/ends'
import { outlineOf } from '@relaxed/core/route/outline'
import { overviewOf } from '@relaxed/core/route/overview'
import { thumbnailOf } from '@relaxed/core/route/thumbnail'
import { runUploadSchema, TOO_MANY_POINTS, type RunUpload } from '@relaxed/core/schemas/sync'
import { roundPoint, type TrackPoint } from '@relaxed/core/track'
import { decodeTrack, encodeTrack } from '@relaxed/core/trackCodec'
import { compile } from 'zod'
import { invalidRun, measure } from './checkUpload'

const schema = compile(runUploadSchema)

function parse(body: Uint8Array): RunUpload {
  let json: unknown
  try {
    json = JSON.parse(new TextDecoder().decode(body))
  } catch {
    throw invalidRun('The body is not valid JSON')
  }
  const { data, error } = schema.safeParse(json)
  if (data) return data
  const [issue] = error.issues
  // Points that are not packed are judged as a list.
  const inList = issue?.code === 'invalid_union' ? issue.errors.at(-1)?.[0] : undefined
  const path = [...(issue?.path ?? []), ...(inList?.path ?? [])].join('/')
  throw invalidRun(`${path || 'body'}: ${(inList ?? issue)?.message}`)
}

function unpack(text: string) {
  const packed = Buffer.from(text, 'base64')
  try {
    return { packed, points: decodeTrack(packed, LIMITS.pointsPerRun + 1) }
  } catch {
    throw invalidRun('points: The packed points are damaged, or of an unknown format')
  }
}

function readRoute(sent: string | TrackPoint[]) {
  const { packed, points } =
    typeof sent === 'string' ? unpack(sent) : { packed: undefined, points: sent.map(roundPoint) }
  if (points.length > LIMITS.pointsPerRun) throw invalidRun(`points: ${TOO_MANY_POINTS}`)
  const distanceM = measure(points)
  const outline = outlineOf(points)
  return {
    figures: { distanceM, thumbnail: thumbnailOf(points), overview: overviewOf(outline) },
    ends: endsOf({ points }),
    points: packed ?? encodeTrack(points),
    outline: encodeTrack(outline),
  }
}

/** All the work on an upload that needs no database. What it gives is small, and holds no list of points. */
export function readUpload(body: Uint8Array) {
  const { points, pauses, ...fields } = parse(body)
  return {
    ...fields,
    pauses: pauses && JSON.stringify(pauses),
    route: points === undefined ? undefined : readRoute(points),
  }
}

export type Upload = ReturnType<typeof readUpload>
