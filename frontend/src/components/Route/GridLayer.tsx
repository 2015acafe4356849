import { roundStepAbove } from '@relaxed/core/route/drawing'
import type { Viewport } from '@relaxed/core/route/viewport'
import { METRES_PER_UNIT, type Units } from '@relaxed/core/units/units'
import { useTranslation } from 'react-i18next'
import { G, Path, Rect, Text } from 'react-native-svg'
import { formatNumber } from '../../locales/format'
import { FONT_FAMILY, usePalette } from '../../theme'

const SMALLEST_SQUARE = 30
const SMALL_UNITS = { km: { name: 'm', metres: 1 }, mi: { name: 'ft', metres: 0.3048 } }

/** A round length that is a little over `metres`. */
function squareFor(metres: number, units: Units) {
  const small = SMALL_UNITS[units]
  const unit = metres / small.metres > 500 ? { name: units, metres: METRES_PER_UNIT[units] } : small
  const count = roundStepAbove(metres / unit.metres)
  return { metres: count * unit.metres, label: `${formatNumber(count, 1, 0)} ${unit.name}` }
}

interface Props {
  viewport: Viewport
  /** Leave out for plain squares, with no scale bar or north. */
  units?: Units
}

/** Squared paper in place of a map. Each square is as long as the scale bar. */
export function GridLayer({
  viewport: { width, height, pixelsPerM, origin, toPixel },
  units,
}: Props) {
  const { t } = useTranslation()
  const { mapGround, mapGrid, muted } = usePalette()
  const square = units && squareFor(SMALLEST_SQUARE / pixelsPerM, units)
  const side = square ? square.metres * pixelsPerM : SMALLEST_SQUARE
  const anchor = square ? toPixel(origin) : { x: width / 2, y: height / 2 }
  const rules = (through: number, length: number) =>
    Array.from({ length: Math.ceil(length / side) + 2 }, (_, i) => (through % side) + i * side)
  const grid = [
    ...rules(anchor.x, width).map((x) => `M${x} 0V${height}`),
    ...rules(anchor.y, height).map((y) => `M0 ${y}H${width}`),
  ]
  return (
    <G fontFamily={FONT_FAMILY} fontSize={11}>
      <Rect width={width} height={height} fill={mapGround} />
      <Path d={grid.join('')} stroke={mapGrid} strokeWidth={1} />
      {square && (
        <G fill={muted}>
          <Path
            d={`M14 ${height - 17}v5h${side}v-5`}
            stroke={muted}
            strokeWidth={1.5}
            fill="none"
          />
          <Text x={20 + side} y={height - 11}>
            {square.label}
          </Text>
          <Path d="M20 11l5 13l-5-3l-5 3z" />
          <Text x={20} y={37} textAnchor="middle" fontWeight="700">
            {t('run.map.north')}
          </Text>
        </G>
      )}
    </G>
  )
}
