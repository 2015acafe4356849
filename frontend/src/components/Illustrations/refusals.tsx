import { Pin } from './emptyStates'
import { Person } from './Person'
import {
  At,
  Birds,
  Cloud,
  Dot,
  Fill,
  Flower,
  Footpath,
  Grass,
  Hills,
  Line,
  Sun,
  Tree,
  type Spot,
} from './scenery'

/** The map's pin, hidden in cloud. */
export const NoLocation = () => (
  <>
    <Hills sky="daySky" />
    <Pin x={180} y={134} size={2.5} />
    <Cloud x={132} y={92} size={1.5} />
    <Cloud x={228} y={74} size={1.2} />
    <Line tone="path" width={4} dotted d="M70 166C110 146 150 164 178 142" />
    <Tree x={292} y={142} />
  </>
)

const Shoe = ({ tone, ...spot }: Spot & { tone: 'accent' | 'roof' }) => (
  <At {...spot}>
    <Fill tone={tone} d="M-40-6V-34q0-5 5-3q12 8 22-5q3-3 6 0C4-28 16-24 32-20q10 3 10 14Z" />
    <Line tone="paper" width={8} d="M-38-3H40" />
    <Line
      tone="paper"
      width={2.5}
      d="M-3-35l-6 6M4-29l-6 6M12-25l-5 6M-3-36c-10-16 8-16 0 0c16-12 16 4 0 0"
    />
  </At>
)

/** Shoes, laced and waiting. */
export const Ready = () => (
  <>
    <Hills>
      <Sun x={270} y={60} size={0.85} />
    </Hills>
    <Shoe x={204} y={136} size={1.15} tone="roof" />
    <Shoe x={160} y={156} size={1.25} tone="accent" />
    <Flower x={78} y={156} />
    <Grass x={276} y={160} />
  </>
)

/** A seedling: small, and a beginning all the same. */
export const Seedling = () => (
  <>
    <Hills>
      <Sun x={84} y={58} size={0.8} />
    </Hills>
    <Fill tone="wood" d="M128 160c6-16 54-16 60 0Z" />
    <Line tone="tree" width={4} d="M158 149q-2-14 1-26" />
    <Fill
      tone="tree"
      d="M158 130c-14 2-24-6-25-18c14-2 24 5 25 18ZM159 125c0-15 10-23 27-22c0 14-11 23-27 22Z"
    />
    <Line tone="water" width={3.5} dotted d="M184 76q-12 8-17 22M180 70q-18 8-24 28" />
    <At x={238} y={72} turn={-24}>
      <Line tone="roof" width={5} d="M18-12c22-4 22 26 2 24M-18 8l-24-24" />
      <Line tone="accent" width={5} d="M-48-12l11-11" />
      <Fill tone="accent" d="M-18-20h36l4 40h-44Z" />
    </At>
    <Grass x={104} y={164} />
    <Grass x={226} y={160} />
  </>
)

/** A signpost with nothing written on it, where the path ends. */
export const Signpost = () => (
  <>
    <Hills sky="daySky">
      <Birds x={250} y={52} />
    </Hills>
    <Fill tone="path" d="M60 180c20-20 70-26 110-28c24 0 24 8 6 12s-30 8-34 16Z" />
    <Line tone="wood" width={7} d="M200 152V42" />
    <At x={200} y={62} turn={-6}>
      <Fill tone="accent" d="M-24-11H34L46 0L34 11H-24Z" />
    </At>
    <At x={200} y={92} turn={5}>
      <Fill tone="roof" d="M22-11H-36L-48 0L-36 11H22Z" />
    </At>
    <Grass x={212} y={156} />
    <Tree x={76} y={136} size={1.1} />
    <Tree x={292} y={142} size={0.8} />
  </>
)

/** A mast, far off behind the weather. */
export const Offline = () => (
  <>
    <Hills sky="daySky" />
    <Line tone="wood" width={3} d="M196 128L212 56l16 72M201 106h22l-17-24h12M201 106l27 22" />
    <Dot x={212} y={52} r={5} tone="accent" />
    <Line tone="accent" width={3} dotted d="M198 40a18 18 0 0 0 0 24M226 40a18 18 0 0 1 0 24" />
    <Cloud x={166} y={66} size={1.4} />
    <Cloud x={258} y={84} size={1.1} />
    <Footpath />
    <Person pose="walk" x={112} y={164} />
  </>
)

const Window = ({ lit, ...spot }: Spot & { lit?: boolean }) => (
  <At {...spot}>
    <Line tone={lit ? 'roof' : 'paperShade'} width={6} d="M-44-34H44V34H-44Z" />
    <Fill tone={lit ? 'roof' : 'paperShade'} d="M-44-34H44V34H-44Z" />
    <Fill tone="paper" d="M-44-22H44V34H-44Z" />
    <Line tone="paper" width={4} dotted d="M-38-29h18" />
    {lit && <Person pose="jog" x={0} y={30} size={0.72} />}
  </At>
)

/** Two browser windows, with the runner in the other one. */
export const OtherTab = () => (
  <>
    <Hills sky="daySky" />
    <Window x={146} y={80} />
    <Window x={210} y={114} lit />
    <Tree x={62} y={140} />
  </>
)

/** A sit-down on a bench before going on. */
export const Crash = () => (
  <>
    <Hills sky="eveningSky">
      <Cloud x={270} y={52} />
    </Hills>
    <Footpath />
    <Tree x={108} y={144} size={2.2} />
    <Line tone="wood" width={5} d="M150 106h76M150 116h76M146 130h84M156 106v44M220 106v44" />
    <Person pose="sit" x={182} y={160} size={1.2} />
    <Line tone="water" width={7} d="M212 124v-7" />
    <Flower x={262} y={146} />
  </>
)
