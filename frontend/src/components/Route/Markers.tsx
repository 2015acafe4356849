import { spacedMarks, type RouteDrawing } from '@relaxed/core/route/drawing'
import type { Viewport } from '@relaxed/core/route/viewport'
import { Circle, G, Path, Text } from 'react-native-svg'
import { FONT_FAMILY, usePalette } from '../../theme'

const MARK_ROOM = 22

// Each is drawn around 0,0. The flag rises clear of the ring, so both show where a loop closes.

function StartMarker() {
  const { green, card } = usePalette()
  return <Circle testID="start-marker" r={8} fill={card} stroke={green} strokeWidth={4} />
}

function FinishMarker() {
  const { accent, text, card } = usePalette()
  return (
    <G testID="finish-marker" strokeLinejoin="round" strokeLinecap="round">
      <Path d="M0 0V-27" stroke={card} strokeWidth={5} />
      <Path d="M0-27L17-21L0-15Z" fill={accent} stroke={text} strokeWidth={1.5} />
      <Path d="M0 0V-27" stroke={text} strokeWidth={2} />
      <Circle r={4} fill={accent} stroke={text} strokeWidth={1.5} />
    </G>
  )
}

function HereMarker() {
  const { accent, card } = usePalette()
  return (
    <G testID="here-marker">
      <Circle r={16} fill={accent} opacity={0.25} />
      <Circle r={8} fill={accent} stroke={card} strokeWidth={3} />
    </G>
  )
}

function DistanceMarker({ count }: { count: number }) {
  const { card, green, muted } = usePalette()
  return (
    <G testID="distance-marker">
      <Circle r={9} fill={card} stroke={green} strokeWidth={1} />
      <Text
        y={3.5}
        fontSize={10}
        fontWeight="700"
        fontFamily={FONT_FAMILY}
        fill={muted}
        textAnchor="middle"
      >
        {count}
      </Text>
    </G>
  )
}

/** A route's markers and their places, for either kind of map. */
export function pinsOf(drawing: RouteDrawing, { pixelsPerM }: Viewport) {
  const pins = spacedMarks(drawing, MARK_ROOM / pixelsPerM).map(({ place, count }) => ({
    place,
    marker: <DistanceMarker count={count} />,
  }))
  if (!drawing.ends) return pins
  return [
    ...pins,
    { place: drawing.ends.start, marker: <StartMarker /> },
    { place: drawing.ends.finish, marker: drawing.isGoing ? <HereMarker /> : <FinishMarker /> },
  ]
}
