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
  House,
  Line,
  Sun,
  Tree,
} from './scenery'

/** A stroll with the dog, and nobody to keep up with. */
export const DogWalk = () => (
  <>
    <Hills>
      <Sun x={250} y={82} size={1.15} />
      <Cloud x={96} y={44} />
      <Birds x={178} y={44} size={0.8} />
    </Hills>
    <Fill
      tone="path"
      d="M52 180C90 150 232 158 222 140C218 134 196 130 188 123l12 1C214 129 245 131 250 142C258 164 196 166 176 180Z"
    />
    <Tree x={72} y={130} size={1.2} />
    <Tree x={96} y={128} size={0.75} />
    <Tree x={292} y={140} size={1.05} />
    <Line tone="roof" width={1} d="M156 133Q172 152 196 146" />
    <Person pose="walk" x={142} y={170} size={1.1} />
    <At x={190} y={162}>
      <Line tone="wood" width={8} d="M-7-10H6" />
      <Line tone="wood" width={2.8} d="M-8-9l-3 8M-5-8l1 7M4-8L3-1M7-9l4 7M-10-12q-4-2-4-7" />
      <Line tone="wood" width={6} d="M7-12l3-6l5 2" />
      <Line tone="ink" width={2.6} d="M8-20l-1 4" />
    </At>
    <Flower x={268} y={170} />
    <Flower x={280} y={174} size={0.8} tone="paper" />
  </>
)

/** A letter in the postbox. */
export const Postbox = () => (
  <>
    <Hills sky="daySky">
      <Cloud x={280} y={44} />
    </Hills>
    <Line tone="accent" width={3} dotted d="M30 70C60 30 92 84 122 62" />
    <Line tone="wood" width={8} d="M216 110V158" />
    <Fill tone="roof" d="M184 114V86a18 18 0 0 1 18-18h38a18 18 0 0 1 18 18v28Z" />
    <Fill tone="ink" d="M184 114V86a16 18 0 0 1 32 0v28Z" />
    <Line tone="accent" width={3} d="M238 98V54" />
    <Fill tone="accent" d="M238 52h17v12h-17Z" />
    <At x={166} y={78} turn={14}>
      <Fill tone="paper" d="M-28-18h56v36h-56Z" />
      <Line tone="wood" width={1.5} d="M-28-18h56v36h-56ZL0 4L28-18" />
      <Dot x={0} y={4} r={4} tone="accent" />
    </At>
    <Flower x={198} y={162} />
    <Flower x={234} y={163} tone="paper" />
    <Tree x={70} y={138} />
  </>
)

/** A rucksack, with the routes so far packed in it. */
export const KeepRuns = () => (
  <>
    <Hills>
      <Birds x={256} y={52} />
    </Hills>
    <At x={166} y={62} turn={-12}>
      <Fill tone="paperShade" d="M-18-28h36v60h-36Z" />
      <Line tone="green" width={2.5} d="M-9 2C-14-14-2-6 0-16S12-18 10-6" />
    </At>
    <At x={198} y={66} turn={10}>
      <Fill tone="water" d="M-18-26h36v60h-36Z" />
      <Line tone="paper" width={2.5} d="M-8-4C-14-20 12-22 9-10S-2 0-8-4" />
    </At>
    <Line tone="wood" width={5} d="M146 92C126 104 128 138 146 144M214 92c20 12 18 46 0 52" />
    <Fill
      tone="accent"
      d="M156 76h48a14 14 0 0 1 14 14v56a12 12 0 0 1-12 12h-52a12 12 0 0 1-12-12V90a14 14 0 0 1 14-14Z"
    />
    <Fill
      tone="roof"
      d="M156 76h48a14 14 0 0 1 14 14v4a12 12 0 0 1-12 12h-52a12 12 0 0 1-12-12v-4a14 14 0 0 1 14-14ZM158 122h44v18a7 7 0 0 1-7 7h-30a7 7 0 0 1-7-7Z"
    />
    <Line tone="paper" width={3} d="M162 100v11M198 100v11M168 130h24" />
    <Tree x={286} y={142} />
    <Grass x={110} y={158} />
    <Grass x={244} y={164} />
  </>
)

/** The first step out of the door. */
export const NewToRunning = () => (
  <>
    <Hills>
      <Sun x={236} y={52} size={0.8} />
    </Hills>
    <Fill tone="path" d="M140 142h24C200 150 300 146 540 152v22C320 172 168 178 140 142Z" />
    <House x={138} y={142} size={1.1} />
    <Person pose="walk" x={214} y={162} size={1.15} />
    <Flower x={116} y={168} />
    <Tree x={58} y={140} size={1.2} />
  </>
)

/** The end of a long winter: the last snow, and the first flowers. */
export const ComingBack = () => (
  <>
    <Hills sky="daySky">
      <Sun x={228} y={48} size={0.8} />
      <Cloud x={246} y={62} />
    </Hills>
    <Footpath />
    <Fill
      tone="paper"
      d="M20 138c10-12 40-12 60-13s50-6 64 2s-10 10-24 12s-26 7-50 5s-56 2-50-6Z"
    />
    <Line tone="wood" width={4} d="M120 132V64M120 104l-16-18M120 90l15-18" />
    {[
      [120, 60],
      [102, 83],
      [137, 69],
      [113, 72],
      [128, 94],
    ].map(([x = 0, y = 0]) => (
      <Dot key={x} x={x} y={y} r={4.5} tone="tree" />
    ))}
    <Person pose="walk" x={178} y={162} size={1.2} top="roof" skin="deepSkin" hair="short" />
    <Line tone="accent" width={5} d="M185 102h-11q-7 5-15 1" />
    <Flower x={222} y={146} size={1.2} />
    <Flower x={238} y={143} tone="paper" />
    <Flower x={253} y={146} size={1.2} />
  </>
)

/** An easy jog by still water. */
export const Calmer = () => (
  <>
    <Hills sky="eveningSky">
      <Sun x={226} y={92} size={0.9} />
      <Birds x={196} y={46} size={0.8} />
    </Hills>
    <Fill tone="water" d="M172 126c10-12 70-12 130-10s90 20 30 25s-170 4-160-15Z" />
    <Line tone="accent" width={2} d="M212 121h28M219 126h14" />
    <At x={248} y={136}>
      <Fill tone="paper" d="M-9-6l4 2h8a4 4 0 1 1 5-2q0 7-7 7t-10-7Z" />
      <Fill tone="accent" d="M8-10l4 1.5l-4 1.5Z" />
    </At>
    <Footpath />
    <Tree x={104} y={138} size={1.6} />
    <Tree x={66} y={136} size={1.1} />
    <Person pose="jog" x={158} y={163} size={1.2} />
  </>
)
