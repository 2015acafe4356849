import { planeAround } from '@relaxed/core/route/plane'
import { deviceTimeZone } from '../device/locale'
import { newId } from '../device/random'
import { playbackRecorder } from './playback'
import type { SampleRun } from './sampleRun'

const SECONDS = 1500
const SECONDS_PER_TICK = 8
const TICK_MS = 100
// Out at sea, so that its hidden zone can never be taken for anyone's home.
const plane = planeAround({ lat: 45, lon: -30 })

/** A wavy lap of an imaginary lake, `share` of the way round. */
function placeAt(share: number) {
  const angle = 2 * Math.PI * share
  const radius = 380 + 70 * Math.sin(3 * angle + 1) + 25 * Math.sin(7 * angle)
  return plane.toPlace({ x: 1.3 * radius * Math.cos(angle), y: radius * Math.sin(angle) })
}

/** Jogging and walking by turns. */
const shareAt = (second: number) => (second + 11 * Math.sin((second * Math.PI) / 125)) / SECONDS

export function createSampleRun(): SampleRun {
  const { recorder, clock } = playbackRecorder(
    newId(),
    deviceTimeZone(),
    Date.now() - SECONDS * 1000,
  )
  let second = 0

  function step() {
    if (recorder.status()?.phase !== 'recording') return
    clock.now += 1000
    void recorder.addFixes([
      { t: clock.now, ...placeAt(shareAt(++second)), accuracyM: 4, speedMps: null },
    ])
    if (second === SECONDS) void recorder.finish()
  }

  async function play() {
    await recorder.start()
    const timer = setInterval(() => {
      for (let i = 0; i < SECONDS_PER_TICK; i++) step()
      if ((recorder.status()?.phase ?? 'finished') === 'finished') clearInterval(timer)
    }, TICK_MS)
  }
  return { recorder, play }
}
