import {
  drawAllRoutes,
  drawAllRoutesNow,
  RECENT_RUNS,
  type AllRoutes,
} from '@relaxed/core/route/yourMap/allRoutes'
import { useEffect, useMemo, useState } from 'react'
import { readRunOverview, type RunEntry } from '../../../stores/savedRun'

/** Short enough that dragging the map stays smooth meanwhile. */
const SLICE_MS = 12

const idsOf = (entries: readonly RunEntry[]) => entries.map(({ id }) => id)

export const drawRuns = (ids: string[]) => drawAllRoutesNow(ids, readRunOverview)

/** The routes of the newest few runs. */
export const useRecentRoutes = (index: readonly RunEntry[], count: number) =>
  useMemo(() => drawRuns(idsOf(index.slice(0, count))), [index, count])

/** The recent routes at once, and all of them a moment later, when `isWhole` turns true. */
export function useAllRoutes(index: readonly RunEntry[]) {
  const recent = useRecentRoutes(index, RECENT_RUNS)
  const hasOlder = index.length > RECENT_RUNS
  const [drawn, setDrawn] = useState<AllRoutes>()

  useEffect(() => {
    if (!hasOlder) return
    const steps = drawAllRoutes(idsOf(index), readRunOverview)
    // The first wait lets the recent routes reach the screen.
    let timer = setTimeout(function work() {
      const until = performance.now() + SLICE_MS
      let step = steps.next()
      while (!step.done && performance.now() < until) step = steps.next()
      if (step.done) setDrawn(step.value)
      else timer = setTimeout(work)
    }, 100)
    return () => clearTimeout(timer)
  }, [index, hasOlder])

  // After an edit or a sync, the last drawing stays until the next is ready.
  const all = hasOlder ? drawn : undefined
  const areas = all?.areas ?? recent.areas.slice(0, hasOlder ? 1 : undefined)
  return { routes: (all ?? recent).routes, areas, isWhole: !hasOlder || Boolean(all) }
}
