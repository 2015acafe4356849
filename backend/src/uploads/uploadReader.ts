import type { Readable } from 'node:stream'
import { Worker } from 'node:worker_threads'
import { Refusal } from '../refusal'
import { invalidRun } from './checkUpload'
import { readUpload, readUploadOf, type Upload } from './readUpload'
import { receiveBody } from './receiveBody'

/** Up to these, reading takes less time than starting a thread. */
const SMALL_BYTES = 400_000
const FEW_POINTS = 15_000
const THREAD_TIMEOUT_MS = 60_000
const MOST_HELD_BYTES = 160 * 2 ** 20
const CHUNK_OVERHEAD_BYTES = 200

/** Each upload has a thread of its own, so one that dies or hangs takes no other with it. */
function readOnThread(workerFile: URL, body: Uint8Array) {
  const worker = new Worker(workerFile, { workerData: body })
  const timer = setTimeout(() => worker.terminate(), THREAD_TIMEOUT_MS)
  return new Promise<Upload>((resolve, reject) => {
    worker.on('message', ({ upload, refusal }) =>
      upload ? resolve(upload) : reject(invalidRun(refusal)),
    )
    worker.on('error', reject)
    worker.on('exit', () =>
      reject(new Refusal('unavailable', 'The run could not be read just now. Try again.')),
    )
  }).finally(() => clearTimeout(timer))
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
      if (!workerFile) return readUpload(body)
      const small = body.length <= SMALL_BYTES && readUploadOf(body, FEW_POINTS)
      if (small) return small
      const reading = previous.then(() => readOnThread(workerFile, body))
      previous = reading.catch(() => {})
      return await reading
    } finally {
      release()
    }
  }
}

export type UploadReader = ReturnType<typeof uploadReader>
