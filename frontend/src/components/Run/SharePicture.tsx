import type { Shape } from '@relaxed/core/hiding/shape'
import { useTranslation } from 'react-i18next'
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg'
import { FONT_FAMILY, usePalette } from '../../theme'
import { Scene, SCENE } from '../Illustrations/Illustration'
import { ShapeLayer } from '../Route/ShapeLayer'

export const PICTURE = { width: 360, height: 450 }
const ROUTE_BOX = { width: PICTURE.width, height: 345 }
const INSET = 24
const SCENE_SCALE = 1.2
const SCENE_PLACE = `translate(${(PICTURE.width - SCENE_SCALE * SCENE.width) / 2} 160) scale(${SCENE_SCALE})`
const FAR_HILL = 'M0 362C70 338 150 346 220 366S320 372 360 356V450H0Z'
const NEAR_HILL = 'M0 378C90 356 170 372 240 382S330 386 360 378V450H0Z'

interface Props {
  shape: Shape
  /** Whatever the runner chose to add, already in words. */
  figures: string[]
  day?: string
}

export function SharePicture({ shape, figures, day }: Props) {
  const { t } = useTranslation()
  const { header, onHeader, accent, sky, farHill } = usePalette()
  const hasWords = figures.length > 0 || Boolean(day)
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${PICTURE.width} ${PICTURE.height}`}>
      <Rect {...PICTURE} fill={sky} />
      {shape.length ? (
        <>
          <ShapeLayer shape={shape} size={ROUTE_BOX} padding={46} lineWidth={6.5} />
          <Circle cx={300} cy={364} r={34} fill={accent} opacity={0.18} />
          <Circle cx={300} cy={364} r={21} fill={accent} />
          <Path d={FAR_HILL} fill={farHill} />
        </>
      ) : (
        // A short run is often hidden whole, and still deserves a picture.
        <G transform={SCENE_PLACE}>
          <Scene picture="welcome" />
        </G>
      )}
      <Path d={NEAR_HILL} fill={header} />
      <G fontFamily={FONT_FAMILY} fill={onHeader}>
        <Text x={INSET} y={day ? 410 : 424} fontSize={24} fontWeight="700">
          {figures.join(' · ')}
        </Text>
        <Text x={INSET} y={figures.length ? 433 : 424} fontSize={14}>
          {day}
        </Text>
        <Text
          x={hasWords ? PICTURE.width - 16 : PICTURE.width / 2}
          y={figures.length ? 438 : 424}
          fontSize={figures.length ? 11 : 14}
          fontWeight="600"
          textAnchor={hasWords ? 'end' : 'middle'}
        >
          {t('common.appName')}
        </Text>
      </G>
    </Svg>
  )
}
