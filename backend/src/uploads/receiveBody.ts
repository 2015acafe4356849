import { LIMITS } from '@relaxed/core/limits'
import { TOO_MANY_POINTS } from '@relaxed/core/schemas/sync'
import type { Readable } from 'node:stream'
import { Refusal, tooLarge } from '../refusal'
import { jsonCounter, TOO_MANY_FIELDS } from '../security/jsonBody'
import { invalidRun } from './checkUpload'

// Room for the most points, as many pauses, and a few fields that the server ignores.
const JSON_LIMITS = { containers: 2.01 * LIMITS.pointsPerRun, values: 12 * LIMITS.pointsPerRun }

async function* chunksOf(payload: Readable): AsyncGenerator<Buffer> {
  try {
    yield* payload.iterator({ destroyOnReturn: false })
  } catch {
    throw invalidRun('The body is cut short, or is not valid gzip')
  }
}

/**
 * Checks an upload as it arrives and inflates, asking `makeRoom` before it keeps each chunk. What
 * follows a refusal is read and dropped, since a client that is still sending hears no reply.
 */
export async function receiveBody(payload: Readable, makeRoom: (bytes: number) => boolean) {
  const limitPassedBy = jsonCounter(JSON_LIMITS)
  const chunks: Buffer[] = []
  let bytes = 0
  let refusal: Refusal | undefined
  for await (const chunk of chunksOf(payload)) {
    bytes += chunk.length
    if (bytes > LIMITS.requestBytes) throw tooLarge(LIMITS.requestBytes)
    if (refusal) continue
    const passed = limitPassedBy(chunk)
    if (passed) refusal = invalidRun(passed === 'fields' ? TOO_MANY_FIELDS : TOO_MANY_POINTS)
    else if (!makeRoom(chunk.length))
      refusal = new Refusal('unavailable', 'The server is busy with long runs. Try again shortly.')
    if (refusal) chunks.length = 0
    else chunks.push(chunk)
  }
  if (refusal) throw refusal
  return Buffer.concat(chunks)
}
