import type { MapRoute } from '@relaxed/core/route/yourMap/areas'
import type { Viewport } from '@relaxed/core/route/viewport'
import { useMemo } from 'react'
import { G, Path } from 'react-native-svg'
import { pathOf } from '../../../components/Route/svgPath'
import { ROUND_LINE, usePalette } from '../../../theme'

interface Props {
  routes: MapRoute[]
  highlighted: MapRoute[]
  viewport: Viewport
  fitted: Viewport
  lineWidth: number
}

/** Lines are see-through, so that streets which were run often come out darker. */
export const opacityFor = (routeCount: number) => Math.max(0.35, routeCount ** -0.2)

/** Many routes on the grid. Their paths are made once, and dragging only moves the group. */
export function RoutesLayer({ routes, highlighted, viewport, fitted, lineWidth }: Props) {
  const { green, accent, onAccent, card } = usePalette()
  const paths = useMemo(
    () =>
      routes.map(({ id, lines }) => <Path key={id} testID="map-route" d={pathOf(lines, fitted)} />),
    [routes, fitted],
  )
  const highlight = pathOf(
    highlighted.flatMap(({ lines }) => lines),
    fitted,
  )
  const zoom = viewport.pixelsPerM / fitted.pixelsPerM
  const [from, to] = [fitted.toPixel(fitted.origin), viewport.toPixel(fitted.origin)]
  return (
    <G transform={[zoom, 0, 0, zoom, to.x - zoom * from.x, to.y - zoom * from.y]} {...ROUND_LINE}>
      <G stroke={green} strokeWidth={lineWidth / zoom} strokeOpacity={opacityFor(routes.length)}>
        {paths}
      </G>
      {highlighted.length > 0 && (
        <>
          <Path d={highlight} stroke={card} strokeWidth={(3.2 * lineWidth) / zoom} />
          {/* Orange alone is too faint on the pale ground. */}
          <Path d={highlight} stroke={onAccent} strokeWidth={(2 * lineWidth) / zoom} />
          <Path
            testID="map-highlight"
            d={highlight}
            stroke={accent}
            strokeWidth={(1.5 * lineWidth) / zoom}
          />
        </>
      )}
    </G>
  )
}
