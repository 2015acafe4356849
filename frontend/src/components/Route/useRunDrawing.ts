import { drawRoute } from '@relaxed/core/route/drawing'
import type { Recording } from '@relaxed/core/schemas/run'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDistance, formatMinutes } from '../../locales/format'
import { useProfile } from '../../stores/profile'

/** What `RouteMap` needs to show one of the runner's own runs. */
export function useRunDrawing({ points, distanceM, activeSeconds }: Recording) {
  const { t } = useTranslation()
  const { units } = useProfile()
  return {
    drawing: useMemo(() => drawRoute(points, units), [points, units]),
    label: t('run.describe', {
      distance: formatDistance(units, distanceM),
      time: formatMinutes(activeSeconds),
    }),
    emptyLabel: t('run.map.empty'),
  }
}
