import { countLeading } from '../lists'
import type { RunFix } from './fix'
import { createLiveReviewer, UNSETTLED_FIXES, type LiveReview } from './review/liveReview'
import { review, type Review } from './review/review'

/** The live figures follow the fixes this often. */
const MEASURE_EVERY_MS = 3000

/** The fixes of the run in progress, and what they amount to. The order of arrival changes nothing. */
export function createRunFixes() {
  const fixes: RunFix[] = []
  let live = createLiveReviewer(fixes)
  let [settledAt, measuredAt, isMeasured] = [-Infinity, -Infinity, true]
  let measured: LiveReview | undefined
  let reviewed: Review | undefined

  function following() {
    settledAt = fixes.at(-UNSETTLED_FIXES)?.t ?? -Infinity
    return live
  }

  return {
    /** In order of time. */
    list: fixes as readonly RunFix[],

    /** False if there is already a fix for that instant. */
    add(fix: RunFix): boolean {
      const isNewest = (fixes.at(-1)?.t ?? -Infinity) < fix.t
      const index = isNewest ? fixes.length : countLeading(fixes, ({ t }) => t < fix.t)
      if (fixes[index]?.t === fix.t) return false
      fixes.splice(index, 0, fix)
      if (fix.t < settledAt) [live, settledAt] = [createLiveReviewer(fixes), -Infinity]
      reviewed = undefined
      isMeasured = false
      return true
    },

    labels: () => following().labels(),

    soFar(now: number): LiveReview {
      if (measured && (isMeasured || now - measuredAt < MEASURE_EVERY_MS)) return measured
      ;[measuredAt, isMeasured] = [now, true]
      return (measured = following().soFar())
    },

    review: () => (reviewed ??= review(fixes)),
  }
}

export type RunFixes = ReturnType<typeof createRunFixes>
