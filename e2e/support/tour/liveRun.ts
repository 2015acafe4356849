import { placeBetween } from '@relaxed/core/route/plane'
import { streetPoints } from '@relaxed/core/testing/streets'
import type { Visit } from './visit'

export async function visitLiveRun({ phone, words, at, arrive, back }: Visit) {
  const { common, cues, details, home, live, recording, run } = words
  const { tap, text } = phone
  await tap(home.start)
  await tap(live.holdToFinish)
  await arrive('finish-question', live.confirmFinish.title)
  await phone.confirm(live.finish)
  await arrive('too-short', recording.tooShort.title)
  await tap(details.open)
  await arrive('recording-details', details.explain.moved)
  await tap(common.cancel)
  await tap(run.summary.discard)

  await tap(home.start)
  await text(live.signal.good).waitFor()
  const lap = streetPoints({ seed: 35, blocks: 6 }).slice(1)
  for (const [i, place] of lap.entries()) {
    // A current pace needs fixes closer together than the rest of the lap has them.
    const isPictured = i > 81 && i <= 85
    if (isPictured) await phone.moveTo(placeBetween(lap[i - 1] ?? place, place, 0.5), 5)
    await phone.moveTo(place, isPictured ? 5 : Math.floor(i / 15) % 3 ? 10 : 15)
    if (i === 85) await arrive('live', live.signal.good)
  }
  await tap(new RegExp(`^${live.routeSoFar}`))
  await phone.button(run.map.zoomIn).waitFor()
  await at('live-map')
  await back()
  await tap(cues.mute)
  await tap(live.showQuiet)
  await arrive('live-quiet', cues.muted)
  await tap(live.showAll)
  await tap(live.pause)
  await arrive('live-paused', cues.turnHint.paused)
  await tap(live.resume)
  await tap(live.holdToFinish)
  await phone.confirm(live.finish)
}
