import type { Day } from '@relaxed/core/calendar'
import type { Area } from '@relaxed/core/route/yourMap/allRoutes'
import { useMemo, useState } from 'react'
import type { RunEntry } from '../../../stores/savedRun'
import { useSteady } from '../../../stores/useSteady'
import { drawRuns } from './useAllRoutes'

/** What the map is looking at: an area with its newest run, or the runs of a chosen day. */
export function useMapFocus(index: readonly RunEntry[], areas: Area[]) {
  // An area is remembered by one of its runs, since the list of areas is remade on every sync.
  const [focus, setFocus] = useState<{ runId?: string; day?: Day; showsAll?: boolean }>({})
  const runsOfDay = useMemo(() => index.filter(({ day }) => day === focus.day), [index, focus.day])
  const area = areas.find(({ runIds }) => runIds.includes(focus.runId ?? '')) ?? areas[0]
  const newestId = area?.runIds[0]
  const picked = useMemo(() => {
    const ids = runsOfDay.length ? runsOfDay.map(({ id }) => id) : newestId ? [newestId] : []
    return drawRuns(ids)
  }, [runsOfDay, newestId])

  const areaPlaces = (focus.showsAll && area?.allPlaces) || area?.recentPlaces

  return {
    area,
    showsAll: Boolean(focus.showsAll),
    runsOfDay,
    day: runsOfDay[0]?.day,
    highlighted: picked.routes,
    // A new list moves the map.
    places: useSteady(runsOfDay.length ? picked.areas[0]?.recentPlaces : areaPlaces),
    chooseArea: ({ runIds }: Area) => setFocus({ runId: runIds[0] }),
    toggleAll: () => setFocus({ runId: newestId, showsAll: !focus.showsAll }),
    toggleDay: (day: Day) =>
      setFocus({
        runId: index.find((entry) => entry.day === day)?.id,
        day: day === focus.day ? undefined : day,
      }),
  }
}
