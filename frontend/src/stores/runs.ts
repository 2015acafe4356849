import { stopAll } from '@relaxed/core/emitter'
import type { TrackPoint } from '@relaxed/core/track/track'
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { connectBadges } from '../services/badges'
import { services } from '../services/phoneServices'
import { fillOverviews } from '../services/runs/fillOverviews'
import { fetchPoints } from '../services/sync/fetchPoints'
import { useOwner } from './owner'
import { refreshCalendar } from './today'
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

/** Looks after the runs for as long as there are screens. Gives the way to stop. */
export function connectRuns() {
  return stopAll([
    ...connectBadges(services, refreshCalendar),
    services.followOwner(() => fillOverviews(services.owner())),
    services.followOwner(({ runs }) =>
      runs.onDamaged(() => setTimeout(() => services.owner().sync())),
    ),
  ])
}
