import type { Recorder } from './recorder'

export interface SampleRun {
  recorder: Recorder
  play(): Promise<void>
}

/** The sample run is for people at a desk, so phone builds have none. */
export const createSampleRun: (() => SampleRun) | null = null
