import { SHAPE_SIZE, type Shape } from '@relaxed/core/hiding/shape'
import type { Size } from '@relaxed/core/route/viewport'
import { G, Path } from 'react-native-svg'
import { ROUND_LINE, usePalette } from '../../theme'

interface Props {
  shape: Shape
  size: Size
  padding: number
  lineWidth?: number
}

/** A shared shape, centred in an SVG of this size. It has no ends, marks or scale to draw. */
export function ShapeLayer({ shape, size, padding, lineWidth = 4.5 }: Props) {
  const { green, card } = usePalette()
  const width = Math.max(...shape.flat().map(([x]) => x))
  const height = Math.max(...shape.flat().map(([, y]) => y))
  const fit = (room: number, length: number) =>
    (room - 2 * padding) / Math.max(length, SHAPE_SIZE / 4)
  const scale = Math.min(fit(size.width, width), fit(size.height, height))
  const pixelOf = ([x, y]: [number, number]) =>
    `${size.width / 2 + (x - width / 2) * scale} ${size.height / 2 + (y - height / 2) * scale}`
  const path = shape.map((line) => `M${line.map(pixelOf).join('L')}`).join('')
  return (
    <G {...ROUND_LINE}>
      <Path d={path} stroke={card} strokeWidth={2 * lineWidth} />
      <Path testID="route-line" d={path} stroke={green} strokeWidth={lineWidth} />
    </G>
  )
}
