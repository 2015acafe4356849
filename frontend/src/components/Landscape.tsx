import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { RADIUS, usePalette } from '../theme'

const TREES = [
  { x: 62, y: 112, size: 1.1 },
  { x: 90, y: 120, size: 0.75 },
  { x: 316, y: 128, size: 1 },
]

export const SCENE = { width: 360, height: 180 }

/** The app's one picture: a path winding over hills, with nobody to keep up with. */
export function Scene() {
  const { sky, accent, farHill, nearHill, path, tree } = usePalette()
  return (
    <G>
      <Rect {...SCENE} fill={sky} />
      <Circle cx={250} cy={84} r={44} fill={accent} opacity={0.18} />
      <Circle cx={250} cy={84} r={26} fill={accent} />
      <Path d="M0 96C50 66 110 68 170 94S300 106 360 84V180H0Z" fill={farHill} />
      <Path d="M0 128C70 100 140 104 200 114S310 134 360 116V180H0Z" fill={nearHill} />
      <Path
        d="M104 180C130 156 222 152 206 136C198 128 166 124 186 112L194 113C182 122 226 124 234 138C244 158 184 164 176 180Z"
        fill={path}
      />
      {TREES.map(({ x, y, size }) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${size})`} fill={tree}>
          <Rect x={-1.5} y={-12} width={3} height={14} rx={1.5} />
          <Path d="M0-42C10-34 13-24 12-18C11-10 5-8 0-8S-11-10-12-18C-13-24-10-34 0-42Z" />
        </G>
      ))}
      <Path
        d="M128 62q6-6 11 0q5-6 11 0M156 52q4-4 8 0q4-4 8 0"
        stroke={tree}
        strokeWidth={1.6}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  )
}

export function Landscape({ height, square }: { height: number; square?: boolean }) {
  return (
    <View aria-hidden style={[!square && styles.rounded, { height }]}>
      <Svg width="100%" height={height} viewBox="0 20 360 160" preserveAspectRatio="xMidYMid slice">
        <Scene />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  rounded: { borderRadius: RADIUS, overflow: 'hidden' },
})
