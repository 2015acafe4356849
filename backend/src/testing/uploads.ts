import { loopPoints, recordingOf } from '@relaxed/core/testing/routes'
import { encodeTrack } from '@relaxed/core/track/trackCodec'

/** The body of PUT /runs/{id}, with only the fields that every client must send. */
export function uploadOf(points = loopPoints(), changes = {}) {
  const { startedAt, endedAt, activeSeconds, distanceM } = recordingOf(points)
  const required = { startedAt, endedAt, updatedAt: endedAt, activeSeconds, distanceM }
  return { ...required, calories: 210, visibility: 'private', points, ...changes }
}

/** The same with its points packed, as the app sends them. */
export const packedUploadOf = (points = loopPoints(), changes = {}) => ({
  ...uploadOf(points, changes),
  points: Buffer.from(encodeTrack(points)).toString('base64'),
})

/** The same run edited a moment later, with its points left out. */
export function editOf(upload: ReturnType<typeof uploadOf>, changes = {}) {
  const updatedAt = new Date(Date.parse(upload.updatedAt) + 1000).toISOString()
  return { ...upload, points: undefined, updatedAt, ...changes }
}
