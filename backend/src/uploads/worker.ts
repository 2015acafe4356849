import { parentPort, workerData } from 'node:worker_threads'
import { Refusal } from '../refusal'
import { readUpload } from './readUpload'

try {
  parentPort?.postMessage({ upload: readUpload(workerData) })
} catch (error) {
  if (!(error instanceof Refusal)) throw error
  parentPort?.postMessage({ refusal: error.message })
}
