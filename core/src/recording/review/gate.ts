import { distanceBetween, type Offset } from '../../route/plane'
import { isPlausibleSpeed } from '../../track/track'
import { SIGNAL_GAP_MS } from '../fix'
import { lastOf, median, splitAt, type NonEmpty } from '../../lists'

/** How long fixes must agree with each other before a jump is real. Reflections pass sooner. */
const JUMP_MS = SIGNAL_GAP_MS
/** How long they must agree in the middle of a gap. */
const GLIMPSE_MS = 3000
/** A shaky receiver is not shut out: a jump is also this many times its usual step. */
const UNUSUAL = 4
const STOPPED_WITHIN_M = 5

/**
 * How a fix follows the believed one before. Many phones give no new position during a stop.
 * A jump is further than any runner could have gone.
 */
export type Link = 'step' | 'stop' | 'gap' | 'jump'

interface Located extends Offset {
  t: number
  accuracyM: number
}

type IsJump = (from: Located, to: Located) => boolean

const durationOf = (chain: NonEmpty<Located>) => lastOf(chain).t - chain[0].t

function jumpTestFor(fixes: readonly Located[]): IsJump {
  const steps = fixes.map((to, i) => distanceBetween(fixes[i - 1] ?? to, to))
  const unusualM = UNUSUAL * median(steps)
  return (from, to) => {
    const metres = distanceBetween(from, to)
    const certainM = metres - from.accuracyM - to.accuracyM
    return metres > unusualM && !isPlausibleSpeed(certainM, to.t - from.t)
  }
}

/** For each chain, how long it lasted together with those that go on from it across strays. */
function agreementOf(chains: readonly NonEmpty<Located>[], isJump: IsJump) {
  let threads: { from: number; last: Located; ms: number }[] = []
  return chains.map((chain) => {
    const [first] = chain
    threads = threads.filter(({ last }) => first.t - last.t <= JUMP_MS).sort((a, b) => b.ms - a.ms)
    let thread = threads.find(({ last }) => !isJump(last, first))
    if (!thread) threads.push((thread = { from: first.t, last: first, ms: 0 }))
    thread.last = lastOf(chain)
    thread.ms += durationOf(chain)
    return thread
  })
}

/** The fixes of one span that may shape the route: all but the frozen and the stray. Sets their links. */
export function believedFixes<T extends Located & { link: Link }>(all: readonly T[]): T[] {
  // A phone that has lost the signal may go on repeating its last position.
  const fixes = all.filter(({ x, y }, i) => x !== all[i - 1]?.x || y !== all[i - 1]?.y)
  const isJump = jumpTestFor(fixes)
  const chains = splitAt(fixes, (from, to) => to.t - from.t > SIGNAL_GAP_MS || isJump(from, to))
  const threads = agreementOf(chains, isJump)

  function isBelieved(chain: NonEmpty<T>, i: number) {
    const [before, after, thread] = [chains[i - 1], chains[i + 1], threads[i]]
    if ((before && isJump(lastOf(before), chain[0])) || (after && isJump(lastOf(chain), after[0])))
      return thread && thread.ms >= Math.max(JUMP_MS, (thread.last.t - thread.from) / 2)
    const isGlimpse = (other?: NonEmpty<T>) => !other || durationOf(other) < GLIMPSE_MS
    // Among other glimpses, it is only a sparse receiver.
    return !isGlimpse(chain) || isGlimpse(before) || isGlimpse(after)
  }

  function linkOf(from: T | undefined, to: T): Link {
    if (!from) return 'gap'
    if (isJump(from, to)) return 'jump'
    if (to.t - from.t <= SIGNAL_GAP_MS) return 'step'
    return distanceBetween(from, to) < STOPPED_WITHIN_M ? 'stop' : 'gap'
  }

  const believed = chains.filter(isBelieved).flat()
  believed.forEach((fix, i) => (fix.link = linkOf(believed[i - 1], fix)))
  return believed
}
