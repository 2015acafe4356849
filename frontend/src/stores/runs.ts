import type { TrackPoint } from '@relaxed/core/track/track'
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { fetchPoints } from '../services/sync/fetchPoints'
import { fillOverviews } from '../services/runs/fillOverviews'
import { onSynced, sync } from '../services/sync/queue'
import { storedOutbox } from '../storage/runs/outbox'
import { onOwnerChange } from '../storage/owner/owner'
import { readPoints } from '../storage/runs/points'
import { onDamagedRun, onRunsChange, readRun, storedRunIndex } from '../storage/runs/runs'
import { connectBadges } from './badges'
import { useStoredValue } from './useStoredValue'

export const useRunIndex = () => useStoredValue(storedRunIndex)
export const useOutbox = () => useStoredValue(storedOutbox)

export const useRun = (id: string) => useSyncExternalStore(onRunsChange, () => readRun(id))

/** A saved run, and the same with its points once they come from the phone or the server. */
export function useRecording(id: string) {
  const run = useRun(id)
  const route = run && `${id} ${run.startedAt} ${run.endedAt}`
  const stored = useMemo(() => (route ? readPoints(id) : undefined), [id, route])
  const [fetched, setFetched] = useState<{ route: string; points?: TrackPoint[] }>()
  const answer = fetched?.route === route ? fetched : undefined
  const failed = Boolean(answer && !answer.points)

  useEffect(() => {
    if (!route || stored || answer) return
    fetchPoints(id).then(
      (points) => setFetched({ route, points }),
      () => setFetched({ route }),
    )
  }, [id, route, stored, answer])

  // Reconnecting starts a sync, and one that gets through shows that the server is back.
  useEffect(() => (failed ? onSynced(() => setFetched(undefined)) : undefined), [failed])

  const points = stored ?? answer?.points
  const recording = useMemo(() => run && points && { ...run, points }, [run, points])
  return { run, recording, failed, retry: () => setFetched(undefined) }
}

/** Looks after the runs for as long as there are screens. Gives the way to stop. */
export function connectRuns() {
  let stopFilling = fillOverviews()
  const stops = [
    ...connectBadges(),
    onDamagedRun(() => setTimeout(sync)),
    onOwnerChange(() => {
      stopFilling()
      stopFilling = fillOverviews()
    }),
    () => stopFilling(),
  ]
  return () => stops.forEach((stop) => stop())
}
