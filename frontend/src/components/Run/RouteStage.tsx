import { useNavigation } from '@react-navigation/native'
import type { Recording } from '@relaxed/core/schemas/run'
import { StyleSheet } from 'react-native'
import { GAP } from '../../theme'
import { MapButton } from '../Route/MapButton'
import { RouteMap } from '../Route/RouteMap'
import { useMapHeader } from '../Route/useMapHeader'
import { useRunDrawing } from '../Route/useRunDrawing'

/** Undoes the padding of a `Page`. */
export const STAGE = {
  marginTop: -GAP,
  marginHorizontal: -GAP,
  borderBottomLeftRadius: 22,
  borderBottomRightRadius: 22,
  overflow: 'hidden',
} as const

interface Props {
  run: Recording
  /** It grows beyond this if the page has room to spare. */
  minHeight: number
  animated?: boolean
}

/** The route from edge to edge at the top of a `Page`, running on into the header. */
export function RouteStage({ run, minHeight, animated }: Props) {
  const navigation = useNavigation()
  const map = useRunDrawing(run)
  useMapHeader()
  return (
    <MapButton
      onPress={() => navigation.navigate('FullMap', { id: run.id })}
      style={[STAGE, { minHeight, flexGrow: 1 }]}
    >
      <RouteMap {...map} tiles animated={animated} style={StyleSheet.absoluteFill} />
    </MapButton>
  )
}
