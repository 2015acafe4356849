import type { RouteDrawing } from '@relaxed/core/route/drawing'
import type { Viewport } from '@relaxed/core/route/viewport'
import type { Place } from '@relaxed/core/track'
import { G, Path } from 'react-native-svg'
import { usePalette } from '../../theme'
import { DistanceMarker, FinishMarker, StartMarker } from './Markers'

interface Props {
  drawing: RouteDrawing
  viewport: Viewport
}

export function RouteLayer({ drawing: { lines, gaps, ends, marks }, viewport }: Props) {
  const { green, card } = usePalette()
  function pixelOf(place: Place) {
    const { x, y } = viewport.toPixel(place)
    return `${x.toFixed(1)} ${y.toFixed(1)}`
  }
  const pathOf = (line: Place[]) => `M${line.map(pixelOf).join('L')}`
  const at = (place: Place) => `translate(${pixelOf(place)})`
  const paths = lines.map(pathOf)
  return (
    <G>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {paths.length > 0 && <Path d={paths.join('')} stroke={card} strokeWidth={9} />}
        {gaps.map((gap, i) => (
          <Path
            key={`gap${i}`}
            testID="route-gap"
            d={pathOf(gap)}
            stroke={green}
            strokeWidth={3}
            strokeDasharray="2 8"
          />
        ))}
        {paths.map((path, i) => (
          <Path key={i} testID="route-line" d={path} stroke={green} strokeWidth={4.5} />
        ))}
      </G>
      {marks.map(({ place, count }) => (
        <G key={count} transform={at(place)}>
          <DistanceMarker count={count} />
        </G>
      ))}
      {ends && (
        <>
          <G transform={at(ends.start)}>
            <StartMarker />
          </G>
          <G transform={at(ends.finish)}>
            <FinishMarker />
          </G>
        </>
      )}
    </G>
  )
}
