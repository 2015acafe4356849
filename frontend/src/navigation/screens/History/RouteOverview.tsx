import { readOverview } from '@relaxed/core/route/overview'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Path } from 'react-native-svg'
import { MapSurface } from '../../../components/Route/MapSurface'
import { pathOf } from '../../../components/Route/svgPath'
import { useMapHeader } from '../../../components/Route/useMapHeader'
import { STAGE } from '../../../components/Run/RouteStage'
import { ROUND_LINE, usePalette } from '../../../theme'

/** The light copy of a restored run's route, which stands in until its points are fetched. */
export function RouteOverview({ overview, height }: { overview: string; height: number }) {
  const { t } = useTranslation()
  const { green } = usePalette()
  const lines = useMemo(() => readOverview(overview), [overview])
  const places = useMemo(() => lines.flat(), [lines])
  useMapHeader()
  return (
    <MapSurface
      places={places}
      label={t('run.map.title')}
      emptyLabel={t('run.map.empty')}
      style={[STAGE, { height }]}
    >
      {(viewport) => (
        <Path
          testID="route-overview"
          d={pathOf(lines, viewport)}
          {...ROUND_LINE}
          stroke={green}
          strokeWidth={5}
        />
      )}
    </MapSurface>
  )
}
