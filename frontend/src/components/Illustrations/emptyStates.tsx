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

export const Pin = ({ tone = 'accent', ...spot }: Spot & { tone?: 'accent' | 'roof' }) => (
  <At {...spot}>
    <Fill tone={tone} d="M0 0C-6-9-13-15-13-24a13 13 0 0 1 26 0C13-15 6-9 0 0Z" />
    <Dot x={0} y={-24} r={5} tone="paper" />
  </At>
)

/** A notebook, open at its first page. */
export const NoRuns = () => (
  <>
    <Hills>
      <Cloud x={62} y={48} />
    </Hills>
    <At x={180} y={100} turn={-4}>
      <Line tone="roof" width={8} d="M-70-44H70V46H-70Z" />
      <Fill
        tone="paper"
        d="M0-42C-20-50-50-50-69-46V44C-50 40-20 40 0 48C20 40 50 40 69 44V-46C50-50 20-50 0-42Z"
      />
      <Line tone="paperShade" d="M0-42V47M14-22h42M14-8h42M14 6h42M14 20h26" />
      <Line tone="green" width={3} dotted d="M-50 22C-60-6-36 4-38-16S-10-30-15-8" />
      <Dot x={-50} y={22} r={5} tone="accent" />
    </At>
    <At x={250} y={134} turn={30}>
      <Fill tone="accent" d="M-4.5-52h9V8h-9Z" />
      <Fill tone="paperShade" d="M-4.5 8h9L0 20Z" />
      <Fill tone="ink" d="M-1.8 15h3.6L0 20ZM-4.5-56h9v5h-9Z" />
    </At>
    <Flower x={84} y={158} />
    <Grass x={290} y={160} />
  </>
)

/** A folded map with nothing on it yet but a place to begin. */
export const EmptyMap = () => (
  <>
    <Hills sky="daySky">
      <Birds x={276} y={50} size={0.8} />
    </Hills>
    <Fill tone="paper" d="M102 58l52-12l52 12l52-12v96l-52 12l-52-12l-52 12Z" />
    <Fill tone="paperShade" d="M154 46l52 12v96l-52-12Z" />
    <Line tone="water" width={6} d="M106 132C130 112 150 134 176 122S226 122 254 104" />
    <Tree x={124} y={96} size={0.5} />
    <Tree x={138} y={92} size={0.4} />
    <Line tone="green" width={3} dotted d="M186 102C206 106 206 84 222 86S240 76 240 70" />
    <Pin x={178} y={100} size={1.2} />
    <Grass x={76} y={156} />
    <Grass x={286} y={162} />
  </>
)

/** Three people at one another's pace. */
export const NoGroups = () => (
  <>
    <Hills>
      <Sun x={284} y={66} size={0.85} />
      <Cloud x={78} y={46} size={0.9} />
    </Hills>
    <Footpath />
    <Tree x={62} y={138} size={1.1} />
    <Person pose="walk" x={136} y={163} size={1.25} top="water" skin="deepSkin" hair="short" />
    <Person pose="walk" x={178} y={161} size={1.12} />
    <Person pose="walk" x={220} y={161} size={1.2} top="roof" hair="short" />
    <Flower x={282} y={146} />
  </>
)

const FLAGS = [
  [112, 55],
  [139, 64],
  [166, 68],
  [194, 68],
  [221, 64],
  [248, 55],
] as const

/** Someone waving from an open gate. */
export const OpenGate = () => (
  <>
    <Hills sky="daySky" />
    <Fill tone="path" d="M160 124h40l36 56H124Z" />
    <Line tone="wood" width={3} d="M92 150V44M268 150V44" />
    <Line tone="wood" width={1} d="M92 46Q180 92 268 46" />
    {FLAGS.map(([x, y], i) => (
      <At key={x} x={x} y={y} turn={(180 - x) / 4}>
        <Fill tone={i % 2 ? 'roof' : 'accent'} d="M-7 0H7L0 14Z" />
      </At>
    ))}
    <Line
      tone="paper"
      width={4}
      d="M40 132H134M40 144H134M226 132h94M226 144h94M50 124v28M70 124v28M112 124v28M132 120v32M228 120v32M248 124v28M290 124v28M310 124v28"
    />
    <Person pose="wave" x={178} y={162} size={1.15} skin="deepSkin" hair="short" />
  </>
)
