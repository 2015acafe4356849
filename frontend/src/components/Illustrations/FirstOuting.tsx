import { View } from 'react-native'
import Svg, { Text } from 'react-native-svg'
import type { StartingPoint } from '../../stores/profile'
import { FONT_FAMILY, usePalette } from '../../theme'
import { Person } from './Person'
import { Cloud, Dot, Fill, House, Line, Sun, Tree } from './scenery'

const OUT = 'M72 82C100 92 120 70 150 68S200 76 230 66'
const ROUND_AND_BACK = 'C270 52 318 62 312 86S240 112 200 108S100 118 66 92'

/** The stretches that are jogged: one short, or most of the way. Coming back is all walking. */
const JOGS: Partial<Record<StartingPoint, string>> = {
  new: 'M150 68C180 66 200 76 230 66',
  calmer: 'M150 68C180 66 200 76 230 66C270 52 318 62 312 86S240 112 200 108',
}

/** The same people as in the starting points' own pictures. */
const RUNNERS = {
  new: { pose: 'walk', x: 138 },
  returning: { pose: 'walk', x: 138, top: 'roof', skin: 'deepSkin', hair: 'short' },
  calmer: { pose: 'jog', x: 226 },
} as const

/** Where each of the four steps beside the picture happens. */
const STEPS = [
  [112, 79],
  [190, 71],
  [312, 86],
  [98, 104],
] as const

/** A small loop from the door and back, dotted where it is walked and solid where it is jogged. */
export function FirstOuting({ startingPoint }: { startingPoint: StartingPoint }) {
  const { onGreen } = usePalette()
  const jogs = JOGS[startingPoint]
  return (
    <View aria-hidden style={{ aspectRatio: 360 / 126 }}>
      <Svg width="100%" height="100%" viewBox="0 0 360 126">
        <Fill tone="sky" d="M0 0H360V126H0Z" />
        <Sun x={284} y={30} size={0.7} />
        <Cloud x={110} y={18} size={0.6} />
        <Fill tone="farHill" d="M0 40C60 24 120 30 180 40S300 46 360 32V126H0Z" />
        <Line tone="path" width={13} d={OUT + ROUND_AND_BACK} />
        <Line tone="ink" width={3} dotted d={OUT + ROUND_AND_BACK} />
        {jogs && <Line tone="accent" width={6} d={jogs} />}
        <House x={52} y={86} size={0.62} />
        <Tree x={16} y={84} size={0.7} />
        <Tree x={262} y={96} size={0.6} />
        <Tree x={338} y={66} size={0.7} />
        <Person {...RUNNERS[startingPoint]} y={70} size={0.7} />
        {STEPS.map(([x, y]) => (
          <Dot key={x} x={x} y={y} r={9} tone="green" />
        ))}
        {STEPS.map(([x, y], i) => (
          <Text
            key={x}
            x={x}
            y={y + 4}
            fill={onGreen}
            fontFamily={FONT_FAMILY}
            fontSize={12}
            fontWeight="700"
            textAnchor="middle"
          >
            {i + 1}
          </Text>
        ))}
      </Svg>
    </View>
  )
}
