import { once } from 'node:events'
import type { Readable } from 'node:stream'
import { Worker } from 'node:worker_threads'
import { invalidRun } from './checkUpload'
import { readUpload, type Upload } from './readUpload'
import { receiveBody } from './receiveBody'

/** Up to this, reading takes less time than starting a thread. */
const SMALL_BYTES = 400_000
const MOST_HELD_BYTES = 160 * 2 ** 20
const CHUNK_OVERHEAD_BYTES = 200

async function readOnThread(workerFile: URL, body: Uint8Array): Promise<Upload> {
  const [{ upload, refusal }] = await once(new Worker(workerFile, { workerData: body }), 'message')
  if (!upload) throw invalidRun(refusal)
  return upload
}

/**
 * Reads large uploads one at a time on another thread, so that nobody else waits for them, and
 * bounds the memory that they hold meanwhile. A small one is never turned away.
 */
export function uploadReader(workerFile?: URL, mostHeldBytes = MOST_HELD_BYTES) {
  let previous: Promise<unknown> = Promise.resolve()
  let heldByAll = 0
  return async (payload: Readable): Promise<Upload> => {
    let held = 0
    function release() {
      heldByAll -= held
      held = 0
    }
    function makeRoom(bytes: number) {
      held += bytes + CHUNK_OVERHEAD_BYTES
      heldByAll += bytes + CHUNK_OVERHEAD_BYTES
      const hasRoom = held <= SMALL_BYTES || heldByAll <= mostHeldBytes
      if (!hasRoom) release()
      return hasRoom
    }
    try {
      const body = await receiveBody(payload, makeRoom)
      if (!workerFile || body.length <= SMALL_BYTES) return readUpload(body)
      const reading = previous.then(() => readOnThread(workerFile, body))
      previous = reading.catch(() => {})
      return await reading
    } finally {
      release()
    }
  }
}

export type UploadReader = ReturnType<typeof uploadReader>
