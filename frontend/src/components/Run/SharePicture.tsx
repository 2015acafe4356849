import type { Shape } from '@relaxed/core/route/shape'
import { useTranslation } from 'react-i18next'
import Svg, { Circle, G, Rect, Text } from 'react-native-svg'
import { FONT_FAMILY, usePalette } from '../../theme'
import { Scene, SCENE } from '../Landscape'
import { ShapeLayer } from '../Route/ShapeLayer'

export const PICTURE = { width: 360, height: 450 }
const MAP = { width: PICTURE.width, height: 330 }
const INSET = 24
const SCENE_SCALE = 1.15

interface Props {
  shape: Shape
  day: string
  distance: string
  time: string
}

export function SharePicture({ shape, day, distance, time }: Props) {
  const { t } = useTranslation()
  const { header, onHeader, accent, sky, mapGround } = usePalette()
  const right = PICTURE.width - INSET
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${PICTURE.width} ${PICTURE.height}`}>
      {shape.length ? (
        <>
          <Rect {...MAP} fill={mapGround} />
          <ShapeLayer shape={shape} size={MAP} padding={44} />
        </>
      ) : (
        // A short run is often hidden whole, and still deserves a picture.
        <>
          <Rect {...MAP} fill={sky} />
          <G
            transform={`translate(${(MAP.width - SCENE_SCALE * SCENE.width) / 2} ${MAP.height - SCENE_SCALE * SCENE.height}) scale(${SCENE_SCALE})`}
          >
            <Scene />
          </G>
        </>
      )}
      <Rect
        y={MAP.height}
        width={PICTURE.width}
        height={PICTURE.height - MAP.height}
        fill={header}
      />
      <G fontFamily={FONT_FAMILY} fill={onHeader}>
        <Text x={INSET} y={381} fontSize={34} fontWeight="700">
          {distance}
        </Text>
        <Text x={right} y={381} fontSize={22} fontWeight="700" textAnchor="end">
          {time}
        </Text>
        <Text x={INSET} y={424} fontSize={14}>
          {day}
        </Text>
        <Text x={right - 18} y={424} fontSize={13} textAnchor="end">
          {t('common.appName')}
        </Text>
        <Circle cx={right - 6} cy={419.5} r={6} fill={accent} />
      </G>
    </Svg>
  )
}
