import Svg from 'react-native-svg'
import { Person } from './Person'
import { Dot } from './scenery'

export const TurnFigure = ({ pose }: { pose: 'walk' | 'jog' }) => (
  <Svg aria-hidden width={52} height={52} viewBox="0 0 84 84">
    <Dot x={42} y={42} r={42} tone="nearHill" />
    <Person pose={pose} x={42} y={74} />
  </Svg>
)
