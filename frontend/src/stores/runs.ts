import type { TrackPoint } from '@relaxed/core/track'
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { importPickedFile } from '../services/gpxFiles'
import { removeRun } from '../services/runLibrary'
import { fetchPoints } from '../services/sync/pullRuns'
import { storedOutbox } from '../storage/outbox'
import { onRunsChange, readPoints, readRun, storedRunIndex } from '../storage/runs'
import { awardBadges } from './badges'
import { useStoredValue } from './useStoredValue'

export const useRunIndex = () => useStoredValue(storedRunIndex)
export const useOutbox = () => useStoredValue(storedOutbox)

export const useRun = (id: string) => useSyncExternalStore(onRunsChange, () => readRun(id))

/** A saved run, and the same with its points once they come from the phone or the server. */
export function useRecording(id: string) {
  const run = useRun(id)
  const endedAt = run?.endedAt
  const key = `${id} ${endedAt}`
  const stored = useMemo(() => (endedAt ? readPoints(id) : undefined), [id, endedAt])
  const [fetched, setFetched] = useState<{ key: string; points?: TrackPoint[] }>()
  const answer = fetched?.key === key ? fetched : undefined

  useEffect(() => {
    if (!endedAt || stored || answer) return
    fetchPoints(id).then(
      (points) => setFetched({ key, points }),
      () => setFetched({ key }),
    )
  }, [id, endedAt, key, stored, answer])

  const points = stored ?? answer?.points
  const recording = useMemo(() => run && points && { ...run, points }, [run, points])
  return {
    run,
    recording,
    failed: Boolean(answer && !answer.points),
    retry: () => setFetched(undefined),
  }
}

export function deleteRun(id: string) {
  removeRun(id)
  awardBadges()
}

export async function importRuns() {
  const outcome = await importPickedFile()
  awardBadges()
  return outcome
}
