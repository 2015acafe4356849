import { LIMITS } from '@relaxed/core/limits'
import { endsOf } from '@relaxed/core/hiding/ends'
import { outlineOf } from '@relaxed/core/route/outline'
import { overviewOf } from '@relaxed/core/route/overview'
import { thumbnailOf } from '@relaxed/core/route/thumbnail'
import { runUploadSchema, TOO_MANY_POINTS, type RunUpload } from '@relaxed/core/schemas/sync'
import { roundPoint, type TrackPoint } from '@relaxed/core/track/track'
import { decodeTrack, encodeTrack } from '@relaxed/core/track/trackCodec'
import { compile } from 'zod'
import { checkedDistanceM, checkPacked, hasStrayPause, invalidRun } from './checkUpload'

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

function unpack(text: string, most: number) {
  const packed = Buffer.from(text, 'base64')
  try {
    return { packed, points: decodeTrack(packed, most + 1) }
  } catch {
    throw invalidRun('points: The packed points are damaged, or of an unknown format')
  }
}

function readTrack(points: TrackPoint[], packed: Uint8Array = encodeTrack(points)) {
  const distanceM = checkedDistanceM(points)
  checkPacked(packed)
  const outline = outlineOf(points)
  return {
    figures: { distanceM, thumbnail: thumbnailOf(points), overview: overviewOf(outline) },
    ends: endsOf({ points }),
    points: packed,
    outline: encodeTrack(outline),
  }
}

/**
 * All the work on an upload that needs no database. What it gives is small, and holds no list of
 * points. It gives up on a run of more than `mostPoints`, and gives nothing.
 */
export function readUploadOf(body: Uint8Array, mostPoints: number) {
  const sent = parse(body)
  const { points: given, pauses, ...fields } = sent
  const { packed, points } =
    typeof given === 'string'
      ? unpack(given, mostPoints)
      : { packed: undefined, points: given?.map(roundPoint) }
  if (points && points.length > mostPoints) return undefined
  return {
    ...fields,
    pauses: pauses && JSON.stringify(pauses),
    hasStrayPause: hasStrayPause(sent),
    track: points && readTrack(points, packed),
  }
}

export type Upload = NonNullable<ReturnType<typeof readUploadOf>>

export function readUpload(body: Uint8Array): Upload {
  const upload = readUploadOf(body, LIMITS.pointsPerRun)
  if (!upload) throw invalidRun(`points: ${TOO_MANY_POINTS}`)
  return upload
}
