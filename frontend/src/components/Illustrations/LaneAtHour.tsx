import type { ReactNode } from 'react'
import Svg from 'react-native-svg'
import { Person } from './Person'
import { At, Birds, Cloud, Dot, Fill, House, Line, Sun, Tree } from './scenery'

// These are low, for the foot of a card that gives them their sky: only y from 90 to 180 shows.

function Lane({ sky, children }: { sky: ReactNode; children: ReactNode }) {
  return (
    <>
      {sky}
      <Fill
        tone="farHill"
        d="M-180 130C-110 116-60 146 0 134S110 124 180 140S300 146 360 132S480 126 540 140V180H-180Z"
      />
      <Fill
        tone="nearHill"
        d="M-180 156C-100 146-60 160 0 154S130 146 200 154S320 160 380 152S490 150 540 156V180H-180Z"
      />
      <Line tone="path" width={7} d="M66 160C100 174 170 170 230 168S420 176 540 168" />
      <House x={60} y={158} size={0.52} />
      <Tree x={24} y={160} size={0.75} />
      <Tree x={322} y={160} size={0.8} />
      <Tree x={340} y={161} size={0.55} />
      {children}
    </>
  )
}

const Morning = () => (
  <Lane
    sky={
      <>
        <Sun x={256} y={134} />
        <Birds x={160} y={118} size={0.8} />
      </>
    }
  >
    <Person pose="walk" x={124} y={171} size={0.66} />
  </Lane>
)

const Afternoon = () => (
  <Lane
    sky={
      <>
        <Sun x={276} y={113} size={0.62} />
        <Cloud x={132} y={112} size={0.75} />
        <Cloud x={298} y={122} size={0.55} />
      </>
    }
  >
    <Person pose="jog" x={196} y={170} size={0.66} skin="deepSkin" hair="short" />
  </Lane>
)

const Evening = () => (
  <Lane
    sky={
      <>
        <Dot x={150} y={136} r={36} tone="roof" opacity={0.16} />
        <Dot x={150} y={136} r={22} tone="roof" />
        <Line tone="cloud" width={4} opacity={0.7} d="M160 120h36M182 112h30M268 116h30" />
      </>
    }
  >
    <Person pose="walk" x={246} y={169} size={0.66} />
  </Lane>
)

const STARS = [
  [104, 108],
  [146, 120],
  [186, 100],
  [216, 122],
  [306, 104],
  [20, 104],
] as const

const Night = () => (
  <Lane
    sky={
      <>
        <Fill tone="moon" d="M262 97a15 15 0 1 0 14 22a13 13 0 0 1-14-22Z" />
        {STARS.map(([x, y]) => (
          <At key={x} x={x} y={y}>
            <Fill tone="moon" d="M0-4Q1-1 4 0Q1 1 0 4Q-1 1-4 0Q-1-1 0-4Z" />
          </At>
        ))}
      </>
    }
  >
    <Dot x={172} y={134} r={12} tone="accent" opacity={0.25} />
    <Line tone="trousers" width={2} d="M172 163V138" />
    <Dot x={172} y={134} r={4.5} tone="accent" />
  </Lane>
)

function sceneAt(hour: number) {
  if (hour < 5 || hour >= 22) return { sky: 'nightSky', Drawing: Night } as const
  if (hour < 12) return { sky: 'sky', Drawing: Morning } as const
  if (hour < 19) return { sky: 'daySky', Drawing: Afternoon } as const
  return { sky: 'eveningSky', Drawing: Evening } as const
}

export const skyAt = (hour: number) => sceneAt(hour).sky

export function LaneAtHour({ hour }: { hour: number }) {
  const { Drawing } = sceneAt(hour)
  return (
    <Svg
      aria-hidden
      width="100%"
      height={86}
      viewBox="-180 90 720 90"
      preserveAspectRatio="xMidYMax slice"
    >
      <Drawing />
    </Svg>
  )
}
