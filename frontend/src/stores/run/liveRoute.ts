import { drawRoute } from '@relaxed/core/route/drawing'
import { metresToStart } from '@relaxed/core/route/wayBack'
import { useMemo } from 'react'
import { useProfile } from '../profile'
import { activeRecorder } from './liveRun'

// Both are read afresh whenever the screen renders, which the readout sees to.

/** A long route is redrawn once it has grown by this share, so the cost a point stays flat. */
const REDRAW_GROWTH = 0.005

/** The route so far, redrawn no more often than every `pointsPerRedraw`. */
export function useLiveRoute(pointsPerRedraw = 1) {
  const { units } = useProfile()
  const steps = Math.ceil(activeRecorder().allPoints().length / pointsPerRedraw)
  const growth = Math.floor(Math.log1p(steps) / REDRAW_GROWTH)
  return useMemo(() => {
    const drawing = drawRoute(growth ? activeRecorder().points() : [], units)
    return { ...drawing, marks: [], isGoing: true }
  }, [growth, units])
}

export const useMetresToStart = () =>
  metresToStart(activeRecorder().allPoints(), useProfile().units)
