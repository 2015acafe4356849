import type { TrackPoint } from '@relaxed/core/track/track'
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { services } from '../services/phoneServices'
import { fetchPoints } from '../services/sync/fetchPoints'
import { useOwner } from './owner'
import { useStoredValue } from './useStoredValue'

export function useRunIndex() {
  const { runs } = useOwner()
  return useSyncExternalStore(runs.subscribe, runs.newestFirst)
}

export const useOutbox = () => useStoredValue(useOwner().outbox)

export function useRun(id: string) {
  const { runs } = useOwner()
  return useSyncExternalStore(runs.subscribe, () => runs.read(id))
}

/** A saved run, and the same with its points once they come from the phone or the server. */
export function useRecording(id: string) {
  const run = useRun(id)
  const route = run && `${id} ${run.startedAt} ${run.endedAt}`
  const stored = useMemo(() => (route ? services.owner().points.read(id) : undefined), [id, route])
  const [fetched, setFetched] = useState<{ route: string; points?: TrackPoint[] }>()
  const answer = fetched?.route === route ? fetched : undefined
  const failed = Boolean(answer && !answer.points)

  useEffect(() => {
    if (!route || stored || answer) return
    fetchPoints(services.owner(), id).then(
      (points) => setFetched({ route, points }),
      () => setFetched({ route }),
    )
  }, [id, route, stored, answer])

  // Reconnecting starts a sync, and one that gets through shows that the server is back.
  useEffect(
    () => (failed ? services.events.synced.subscribe(() => setFetched(undefined)) : undefined),
    [failed],
  )

  const points = stored ?? answer?.points
  const recording = useMemo(() => run && points && { ...run, points }, [run, points])
  return { run, recording, failed, retry: () => setFetched(undefined) }
}

/** A run that a screen finds unreadable is fetched again or rebuilt. Gives the way to stop. */
export const connectRepairs = () =>
  services.followOwner(({ runs }) =>
    runs.onDamaged(() => setTimeout(() => services.owner().sync())),
  )
