import { once } from 'node:events'
import { Worker } from 'node:worker_threads'
import { Refusal } from '../api'
import { invalidRun } from './checkUpload'
import { readUpload, type Upload } from './readUpload'

/** Up to this, reading takes less time than starting a thread. */
const SMALL_BYTES = 400_000
const MOST_WAITING_BYTES = 160 * 2 ** 20

async function readOnThread(workerFile: URL, body: Uint8Array): Promise<Upload> {
  const [{ upload, refusal }] = await once(new Worker(workerFile, { workerData: body }), 'message')
  if (!upload) throw invalidRun(refusal)
  return upload
}

/** Reads large uploads one at a time on another thread, so that nobody else waits for them. */
export function uploadReader(workerFile?: URL) {
  let previous: Promise<unknown> = Promise.resolve()
  let waitingBytes = 0
  return async (body: Uint8Array): Promise<Upload> => {
    if (!workerFile || body.length <= SMALL_BYTES) return readUpload(body)
    if (waitingBytes > MOST_WAITING_BYTES)
      throw new Refusal('unavailable', 'The server is busy with long runs. Try again shortly.')
    waitingBytes += body.length
    const reading = previous
      .then(() => readOnThread(workerFile, body))
      .finally(() => (waitingBytes -= body.length))
    previous = reading.catch(() => {})
    return reading
  }
}

export type UploadReader = ReturnType<typeof uploadReader>
