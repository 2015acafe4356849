import type { ReactNode } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'
import { ROUND_LINE, usePalette, type Palette } from '../../theme'

export interface Spot {
  x: number
  y: number
  size?: number
}

type AtProps = Spot & { turn?: number; children: ReactNode }

export function At({ x, y, size = 1, turn = 0, children }: AtProps) {
  return <G transform={`translate(${x} ${y}) rotate(${turn}) scale(${size})`}>{children}</G>
}

interface ShapeProps {
  d: string
  tone: keyof Palette
  opacity?: number
}

export function Fill({ d, tone, opacity }: ShapeProps) {
  return <Path d={d} fill={usePalette()[tone]} opacity={opacity} />
}

type LineProps = ShapeProps & { width?: number; dotted?: boolean }

export function Line({ d, tone, opacity, width = 2, dotted }: LineProps) {
  return (
    <Path
      {...ROUND_LINE}
      d={d}
      stroke={usePalette()[tone]}
      strokeWidth={width}
      strokeDasharray={dotted ? [0.1, width * 2] : undefined}
      opacity={opacity}
    />
  )
}

export function Dot({ x, y, r, tone, opacity }: Spot & Omit<ShapeProps, 'd'> & { r: number }) {
  return <Circle cx={x} cy={y} r={r} fill={usePalette()[tone]} opacity={opacity} />
}

/** Sky and hills, wide enough for any screen. Children are in the sky, behind the hills. */
export function Hills({ sky = 'sky', children }: { sky?: keyof Palette; children?: ReactNode }) {
  return (
    <>
      <Rect x={-180} width={720} height={180} fill={usePalette()[sky]} />
      {children}
      <Fill
        tone="farHill"
        d="M-180 92C-120 76-70 118 0 102S110 80 180 102S300 112 360 96S480 84 540 104V180H-180Z"
      />
      <Fill
        tone="nearHill"
        d="M-180 128C-110 114-60 142 0 132S120 114 200 124S320 136 380 126S490 118 540 130V180H-180Z"
      />
    </>
  )
}

/** A level path across the foreground. */
export const Footpath = () => (
  <Fill
    tone="path"
    d="M-180 158C-80 148 0 160 90 153S260 146 360 154S470 156 540 150V168C470 174 440 178 360 171S190 166 90 171S-80 166-180 175Z"
  />
)

export const Sun = (spot: Spot) => (
  <At {...spot}>
    <Dot x={0} y={0} r={34} tone="accent" opacity={0.18} />
    <Dot x={0} y={0} r={21} tone="accent" />
  </At>
)

export const Cloud = (spot: Spot) => (
  <At {...spot}>
    <Fill
      tone="cloud"
      d="M-22 8a8 8 0 0 1 0-16h2a13 13 0 0 1 24-4a10 10 0 0 1 15 6h2a7 7 0 0 1 0 14Z"
    />
  </At>
)

export const Birds = (spot: Spot) => (
  <At {...spot}>
    <Line tone="tree" width={1.6} d="M0 0q6-6 11 0q5-6 11 0M28-10q4-4 8 0q4-4 8 0" />
  </At>
)

export const Tree = (spot: Spot) => (
  <At {...spot}>
    <Line tone="wood" width={3} d="M0 0V-12" />
    <Fill tone="tree" d="M0-44C10-36 13-26 12-20C11-12 5-9 0-9S-11-12-12-20C-13-26-10-36 0-44Z" />
  </At>
)

export const Flower = ({ tone = 'accent', ...spot }: Spot & { tone?: keyof Palette }) => (
  <At {...spot}>
    <Line tone="tree" width={1.6} d="M0 0V-11M0-1q-1-5-5-6M0-1q1-4 4-5" />
    <Fill tone={tone} d="M-4-18l2 2l2-3l2 3l2-2v4a4 4 0 0 1-8 0Z" />
  </At>
)

export const Grass = (spot: Spot) => (
  <At {...spot}>
    <Line tone="tree" width={1.5} opacity={0.6} d="M0 0V-7M-3 0l-2-5M3 0l2-5" />
  </At>
)

/** Its door stands open, and is lit. */
export const House = (spot: Spot) => (
  <At {...spot}>
    <Fill tone="wood" d="M15-74h9v20h-9Z" />
    <Fill tone="paper" d="M-34 0V-46L0-72L34-46V0Z" />
    <Line tone="roof" width={7} d="M-39-43L0-73L39-43" />
    <Fill tone="accent" d="M2 0V-32a3 3 0 0 1 3-3h15a3 3 0 0 1 3 3V0Z" />
    <Fill tone="tree" d="M2-34l8 3V3L2 0Z" />
    <Fill tone="water" d="M-25-34h17v17h-17Z" />
    <Line tone="paper" width={1.5} d="M-16.5-34v17M-25-25.5h17" />
    <Dot x={0} y={-52} r={4} tone="paperShade" />
  </At>
)
