import { drawRoute } from '@relaxed/core/route/drawing'
import { useMemo } from 'react'
import { activeRecorder } from './liveRun'
import { useProfile } from './profile'

/** A long route is redrawn once it has grown by this share, so the cost a point stays flat. */
const REDRAW_GROWTH = 0.005

/** The route so far. It is read afresh whenever the screen renders, which the readout sees to. */
export function useLiveRoute() {
  const { units } = useProfile()
  const growth = Math.floor(Math.log1p(activeRecorder().points().length) / REDRAW_GROWTH)
  return useMemo(() => drawRoute(growth ? activeRecorder().points() : [], units), [growth, units])
}
