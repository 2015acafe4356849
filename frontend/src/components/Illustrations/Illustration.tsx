import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'
import { RADIUS } from '../../theme'
import { Calmer, ComingBack, KeepRuns, NewToRunning, Postbox, DogWalk } from './arriving'
import { EmptyMap, OpenGate, NoGroups, NoRuns } from './emptyStates'
import { Crash, NoLocation, Signpost, Offline, OtherTab, Ready, Seedling } from './refusals'

const PICTURES = {
  welcome: DogWalk,
  signIn: Postbox,
  keepRuns: KeepRuns,
  new: NewToRunning,
  returning: ComingBack,
  calmer: Calmer,
  noRuns: NoRuns,
  emptyMap: EmptyMap,
  noGroups: NoGroups,
  invitation: OpenGate,
  noLocation: NoLocation,
  ready: Ready,
  tooShort: Seedling,
  notFound: Signpost,
  offline: Offline,
  otherTab: OtherTab,
  crash: Crash,
}

export type Picture = keyof typeof PICTURES

/** A picture's subject is in this box. Its hills go on for half as far again on each side. */
export const SCENE = { width: 360, height: 180 }

/** For use inside another SVG. */
export function Scene({ picture }: { picture: Picture }) {
  const Drawing = PICTURES[picture]
  return <Drawing />
}

interface Props {
  picture: Picture
  height: number
  /** For the edge of a card, which rounds it. */
  square?: boolean
}

/** It fills the width by showing more or less of the hills, so its subject is never cut. */
export function Illustration({ picture, height, square }: Props) {
  return (
    <View aria-hidden style={[!square && styles.rounded, { height }]}>
      <Svg
        width="100%"
        height={height}
        viewBox="-180 0 720 180"
        preserveAspectRatio="xMidYMid slice"
      >
        <Scene picture={picture} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  rounded: { borderRadius: RADIUS, overflow: 'hidden' },
})
