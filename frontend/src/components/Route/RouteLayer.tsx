import type { RouteDrawing } from '@relaxed/core/route/drawing'
import type { Viewport } from '@relaxed/core/route/viewport'
import { G, Path } from 'react-native-svg'
import { ROUND_LINE, usePalette } from '../../theme'
import { pinsOf } from './Markers'
import { pathOf, pixelOf } from './svgPath'

interface Props {
  drawing: RouteDrawing
  viewport: Viewport
}

export function RouteLayer({ drawing, viewport }: Props) {
  const { green, card, outline } = usePalette()
  const paths = drawing.lines.map((line) => pathOf([line], viewport))
  return (
    <G>
      <G {...ROUND_LINE}>
        {drawing.faint?.map((line, i) => (
          <Path
            key={`faint${i}`}
            testID="route-faint"
            d={pathOf([line], viewport)}
            stroke={outline}
            strokeWidth={3}
          />
        ))}
        {paths.length > 0 && <Path d={paths.join('')} stroke={card} strokeWidth={10} />}
        {drawing.gaps.map((gap, i) => (
          <Path
            key={`gap${i}`}
            testID="route-gap"
            d={pathOf([gap], viewport)}
            stroke={green}
            strokeWidth={3}
            strokeDasharray="2 8"
          />
        ))}
        {paths.map((path, i) => (
          <Path key={i} testID="route-line" d={path} stroke={green} strokeWidth={5} />
        ))}
      </G>
      {pinsOf(drawing, viewport).map(({ place, marker }, i) => (
        <G key={i} transform={`translate(${pixelOf(place, viewport)})`}>
          {marker}
        </G>
      ))}
    </G>
  )
}
