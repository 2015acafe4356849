import { clamp } from '../../clamp'
import { labelOn, stretchesOf, UNLABELLED } from '../../recording/review/labels'
import { SAMPLE_MS, samplesOf, type Sighting } from '../../recording/review/samples'
import { hasPosition } from '../../track/track'
import { forEachInTurns, type Checkpoint } from '../checkpoint'
import { intervalOf, type Span } from './outings'

/** A long outing is thinned, as the labeller takes medians of ten seconds anyway. */
const THINNED = { toFixes: 1800, atMostEveryMs: 3000 }
/** Real ends are found in one go, so an outing of many hours gives down to one fix a sample. */
const MOST_FIXES = 6000
const AT_ONCE = { fixes: 500, samples: 100 }

/** An outing's positions, rough ones too, as the recorder would have had them. */
async function fixesOf(outing: Span[], checkpoint: Checkpoint) {
  const fixes: Sighting[] = []
  const { from, to } = intervalOf(outing)
  const thinnedMs = Math.min(THINNED.atMostEveryMs, (to - from) / THINNED.toFixes)
  const everyMs = clamp((to - from) / MOST_FIXES, thinnedMs, SAMPLE_MS)
  for (const [span, { readings }] of outing.entries()) {
    const last = readings.findLast(hasPosition)
    let keptAt = -Infinity
    await forEachInTurns(readings, checkpoint, (reading) => {
      if ((reading.t - keptAt < everyMs && reading !== last) || !hasPosition(reading)) return
      const { t, lat, lon, accuracyM } = reading
      // One span may begin at the instant that another ends.
      if (t > (fixes[fixes.length - 1]?.t ?? 0)) fixes.push({ t, lat, lon, accuracyM, span })
      keptAt = t
    })
  }
  return fixes
}

/** Runs the recorder's labeller over an outing, in turns. */
export async function labelled(outing: Span[], checkpoint: Checkpoint) {
  const fixes = await fixesOf(outing, checkpoint)
  const samples = []
  for (let from = 0; from < fixes.length; from += AT_ONCE.fixes) {
    samples.push(...samplesOf(fixes.slice(from, from + AT_ONCE.fixes), fixes[from]?.t ?? 0))
    await checkpoint()
  }
  let labelling = UNLABELLED
  while (labelling.count < samples.length) {
    labelling = labelOn(
      labelling,
      samples,
      Math.min(samples.length, labelling.count + AT_ONCE.samples),
    )
    await checkpoint()
  }
  return { fixes, samples, stretches: stretchesOf(labelling) }
}

export type LabelledOuting = Awaited<ReturnType<typeof labelled>>
