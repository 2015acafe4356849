import { isAccurate, isPlausibleSpeed, metresBetween } from '../../track'
import { SIGNAL_GAP_MS, type RunFix } from '../fix'
import { lastOf, median, splitAt, type NonEmpty } from './lists'

/** How long fixes must agree with each other before a jump is real. Reflections pass sooner. */
const JUMP_MS = 10_000
/** How long they must agree in the middle of a gap. */
const GLIMPSE_MS = 3000
/** A step or a wait counts as unusual at this many times the usual one. */
const UNUSUAL = 4
const ENOUGH_FOR_USUAL_STEP = 10
const STOPPED_WITHIN_M = 5

/**
 * How a fix follows the believed one before. Many phones give no new position during a stop.
 * A jump is further than any runner could have gone.
 */
export type Link = 'step' | 'stop' | 'gap' | 'jump'

export interface BelievedFix extends RunFix {
  link: Link
}

/** A phone that has lost the signal may go on repeating its last position. */
function freshAndAccurate(fixes: readonly RunFix[]) {
  return fixes
    .filter(({ accuracyM }) => isAccurate(accuracyM))
    .filter(({ lat, lon }, i, all) => lat !== all[i - 1]?.lat || lon !== all[i - 1]?.lon)
}

/** Judged by what is usual for these fixes, so that a shaky or a sparse receiver is not shut out. */
function breaksIn(fixes: readonly RunFix[]) {
  const steps = fixes.slice(1).map((to, i) => ({ from: fixes[i] ?? to, to }))
  const usualMs = median(steps.map(({ from, to }) => to.t - from.t))
  const usualM =
    steps.length < ENOUGH_FOR_USUAL_STEP
      ? 0
      : median(steps.map(({ from, to }) => metresBetween(from, to)))
  return {
    isGap: (from: RunFix, to: RunFix) => to.t - from.t > Math.max(SIGNAL_GAP_MS, UNUSUAL * usualMs),
    isJump(from: RunFix, to: RunFix) {
      const metres = metresBetween(from, to)
      const certainM = metres - from.accuracyM - to.accuracyM
      return metres > UNUSUAL * usualM && !isPlausibleSpeed(certainM, to.t - from.t)
    },
  }
}

/** The fixes of one span that may shape the route: all but the rough, the frozen and the stray. */
export function believedFixes(all: readonly RunFix[]): BelievedFix[] {
  const fixes = freshAndAccurate(all)
  const { isGap, isJump } = breaksIn(fixes)
  const chains = splitAt(fixes, (from, to) => isGap(from, to) || isJump(from, to))

  function isBelieved(chain: NonEmpty<RunFix>, i: number) {
    const [first, last] = [chain[0], lastOf(chain)]
    const [before, after] = [chains[i - 1]?.at(-1), chains[i + 1]?.[0]]
    if ((before && isJump(before, first)) || (after && isJump(last, after)))
      return last.t - first.t >= JUMP_MS
    return !before || !after || last.t - first.t >= GLIMPSE_MS
  }

  function linkOf(from: RunFix | undefined, to: RunFix): Link {
    if (!from) return 'gap'
    if (isJump(from, to)) return 'jump'
    if (to.t - from.t <= SIGNAL_GAP_MS) return 'step'
    return metresBetween(from, to) < STOPPED_WITHIN_M ? 'stop' : 'gap'
  }

  const believed = chains.filter(isBelieved).flat()
  return believed.map((fix, i) => ({ ...fix, link: linkOf(believed[i - 1], fix) }))
}
