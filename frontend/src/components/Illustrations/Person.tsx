import type { Palette } from '../../theme'
import { At, Dot, Fill, Line, type Spot } from './scenery'

// The far limb comes first. Each pose stands at 0 0 and faces right.
const POSES = {
  walk: {
    lean: 1,
    legs: 'M-1-28L-4-16L-11-4M1-28L6-16L9-4',
    shoes: 'M-12-3l5 2M9-1l6-1',
    farArm: 'M1-46L7-37L13-33',
    arm: 'M0-45L-6-37L-7-29',
  },
  jog: {
    lean: 4,
    legs: 'M-1-28L-5-16L-16-13M1-28L9-18L6-4',
    shoes: 'M-19-13l-1 5M6-1h6',
    farArm: 'M4-45L10-37L18-42',
    arm: 'M3-45L-5-38L2-33',
  },
  wave: {
    lean: 0,
    legs: 'M-3-28L-4-4M3-28L4-4',
    shoes: 'M-8-1h4M4-1h5',
    farArm: 'M2-46L12-51L15-62',
    arm: 'M-3-45L-9-37L-9-29',
  },
  sit: {
    lean: -1,
    legs: 'M0-28L15-27L19-12M0-28L12-26L11-12',
    shoes: 'M19-9h6M11-9h5',
    farArm: 'M0-45L6-37L13-33',
    arm: 'M-1-45L1-36L9-32',
  },
}

const HAIR = {
  short: 'M-7 2A7.2 7.2 0 0 1 6.5-3.5Q1-2-2-3Q-2 2-7 2Z',
  bun: 'M-7 3A7.2 7.2 0 0 1 6.5-3.5Q2-1-2-2Q-2 3-7 3ZM-12-5a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0-7.6 0Z',
}

interface Props extends Spot {
  pose: keyof typeof POSES
  top?: keyof Palette
  skin?: 'paleSkin' | 'deepSkin'
  hair?: keyof typeof HAIR
}

export function Person({ pose, top = 'accent', skin = 'paleSkin', hair = 'bun', ...spot }: Props) {
  const { lean, legs, shoes, farArm, arm } = POSES[pose]
  return (
    <At {...spot}>
      <Line tone={skin} width={4.5} d={farArm} />
      <Line tone="trousers" width={7} d={legs} />
      <Line tone="roof" width={4.5} d={shoes} />
      <Line tone={top} width={14} d={`M0-32L${lean}-43`} />
      <Line tone={skin} width={4.5} d={arm} />
      <At x={lean * 1.6 + 1} y={-58}>
        <Dot x={0} y={0} r={6.5} tone={skin} />
        <Fill tone={hair === 'bun' ? 'hair' : 'trousers'} d={HAIR[hair]} />
      </At>
    </At>
  )
}
