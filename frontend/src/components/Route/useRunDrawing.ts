import { isLongEnough } from '@relaxed/core/track/figures'
import { drawFaint, drawRoute } from '@relaxed/core/route/drawing'
import type { Recording } from '@relaxed/core/schemas/run'
import type { Place } from '@relaxed/core/track/track'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDistance, formatMinutes } from '../../locales/format'
import { useProfile } from '../../stores/profile'

/** What `RouteMap` needs to show one of the runner's own runs, and faintly what it leaves out. */
export function useRunDrawing(run: Recording & { leftOut?: { line: Place[] }[] }) {
  const { points, leftOut, distanceM, activeSeconds } = run
  const { t } = useTranslation()
  const { units } = useProfile()
  const hasRoute = isLongEnough(run)
  const drawings = useMemo(() => {
    const faint = drawFaint(leftOut?.map(({ line }) => line) ?? [])
    const drawing = { ...drawRoute(points, units), faint }
    // A long ride would shrink the run, so it is fitted only when there is little else.
    return { drawing, framing: hasRoute ? drawing : { ...drawing, gaps: faint } }
  }, [points, leftOut, units, hasRoute])
  return {
    ...drawings,
    label: t('run.describe', {
      distance: formatDistance(units, distanceM),
      time: formatMinutes(activeSeconds),
    }),
    emptyLabel: t('run.map.empty'),
  }
}
