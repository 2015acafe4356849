import { THUMBNAIL_SIZE } from '@relaxed/core/route/thumbnail'
import Svg, { Path } from 'react-native-svg'
import { ROUND_LINE, usePalette } from '../../theme'

const MARGIN = 14
const BOX = THUMBNAIL_SIZE + 2 * MARGIN

/** A route's thumbnail as a small line drawing. */
export function RouteSketch({ path, size }: { path: string; size: number }) {
  const { green } = usePalette()
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-MARGIN} ${-MARGIN} ${BOX} ${BOX}`}>
      <Path d={path} {...ROUND_LINE} stroke={green} strokeWidth={(2.75 * BOX) / size} />
    </Svg>
  )
}
