import { planeAround } from '../../route/plane'
import type { Place } from '../../track'
import type { BelievedFix, Link } from './gate'
import { splitAt } from './lists'
import { smooth } from './smoother'
import { velocityOf, type VelocityCheck } from './velocity'

/** Half a minute of believed fixes, and what their reported velocities are worth. */
export interface Block extends VelocityCheck {
  fixes: BelievedFix[]
}

/** Where the runner most likely was at a believed fix, and their velocity east and north. */
export interface Position extends Place, Pick<BelievedFix, 't' | 'accuracyM' | 'span' | 'link'> {
  vx: number
  vy: number
}

export const speedAt = ({ vx, vy }: Position) => Math.hypot(vx, vy)

const goesOn = (link: Link) => link === 'step' || link === 'stop'

/** Smooths a block, going on from the position `before` it and looking into the blocks `ahead`. */
export function smoothBlock(
  block: Block,
  ahead: readonly Block[],
  before: Position | undefined,
  speedScale: number,
): Position[] {
  const [first, last] = [block.fixes[0], block.fixes.at(-1)]
  if (!first || !last) return []
  const { toOffset, toPlace } = planeAround(first)
  let previousT = before?.t ?? first.t
  const readings = [block, ...ahead].flatMap(({ fixes, trusted }) =>
    fixes.map((fix) => {
      const { t, accuracyM, link } = fix
      const { x, y } = toOffset(fix)
      const reported = trusted ? velocityOf(fix) : null
      const velocity = reported && { x: speedScale * reported.x, y: speedScale * reported.y }
      // The line goes on after a stop as if there had been none.
      const seconds = link === 'step' ? (t - previousT) / 1000 : 1
      previousT = t
      return { t, seconds, x, y, accuracyM, link, velocity }
    }),
  )
  const from = before && goesOn(first.link) ? { ...before, ...toOffset(before) } : undefined
  const motions = splitAt(readings, (_, { link }) => !goesOn(link))
    .filter(([{ t }]) => t <= last.t)
    .flatMap((unbroken, i) => smooth(unbroken, i === 0 ? from : undefined))

  return block.fixes.flatMap(({ t, accuracyM, span, link }, i) => {
    const motion = motions[i]
    if (!motion) return []
    const { lat, lon } = toPlace(motion)
    return { t, lat, lon, accuracyM, span, link, vx: motion.vx, vy: motion.vy }
  })
}
