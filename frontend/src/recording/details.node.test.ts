import { disguise } from '@relaxed/core/recording/details/disguise'
import { traceOf } from '@relaxed/core/recording/details/entries'
import { traceSchema } from '@relaxed/core/recording/trace'
import { bus, jog, simulateFixes, stand, walk } from '@relaxed/core/testing/fixes'
import { MONDAY_MORNING, seededRandom } from '@relaxed/core/testing/routes'
import { metresBetween } from '@relaxed/core/track/track'
import { valuesInMemory } from '../storage/disk/jsonStore'
import { playbackRecorder, playTrace } from './playback'

const LEGS = [jog(150, { curve: 0.4 }), stand(60), walk(90, { turn: 90 }), ...bus(2), jog(120)]
const ORIGINS = [
  { lat: 52.5, lon: 13.35 },
  { lat: -16.8, lon: 179.999 },
  { lat: 78.2, lon: 15.6 },
  { lat: 0.001, lon: -78.5 },
]

/** Late batches, a pause, steps, fixes of no use and a restart, each at a time of its own. */
async function recordOuting(seed) {
  const random = seededRandom(seed)
  const fixes = simulateFixes(LEGS, { seed, origin: ORIGINS[seed % ORIGINS.length] })
  const [pauseAt, restartAt] = [20 + Math.floor(random() * 60), Math.floor(random() * 500)]
  const [values, waiting] = [new Map(), []]
  const open = (now) =>
    playbackRecorder('run', 'UTC', now, valuesInMemory(values), { keepsDetails: true })
  let phone = open(MONDAY_MORNING)
  await phone.recorder.start()
  waiting.push({ ...fixes[0], t: MONDAY_MORNING - 60_000 })
  fixes.forEach((fix, second) => {
    if (second === restartAt) phone = open(fix.t)
    phone.clock.now = fix.t + 200
    if (second === pauseAt) phone.recorder.pause()
    if (second === pauseAt + 40) phone.recorder.resume()
    if (second % 4 === 0) phone.recorder.addSteps(fix.speedMps > 0.8 && fix.speedMps < 3 ? 10 : 0)
    waiting.push(random() < 0.02 ? { ...fix, lat: 0, lon: 0 } : fix)
    if (random() < 0.3) phone.recorder.addFixes(waiting.splice(0))
  })
  phone.recorder.finish()
  phone.clock.now += 3000
  phone.recorder.addFixes(waiting)
  const trace = traceOf(phone.details.entries(), phone.clock.now)
  return { ...phone, trace, values, paused: fixes.slice(pauseAt + 1, pauseAt + 41) }
}

const replay = (trace) => playTrace(traceSchema.parse(JSON.parse(JSON.stringify(trace))))
const figuresOf = ({ activeSeconds, steps, leftOut }) => [
  activeSeconds,
  steps,
  leftOut.map(({ kind, from, to }) => [kind, to - from]),
]

test.each([1, 2, 3, 4, 5, 6, 7, 8])('details replay to the same run (seed %d)', async (seed) => {
  const { recorder, trace } = await recordOuting(seed)
  const run = recorder.finishedRun()
  expect(await replay(trace)).toEqual({ ...run, id: 'trace' })

  const disguised = await replay(disguise(trace, seed / 9))
  expect(figuresOf(disguised)).toEqual(figuresOf(run))
  expect(Math.abs(disguised.distanceM - run.distanceM)).toBeLessThan(0.5)
  expect(metresBetween(disguised.points[0], run.points[0])).toBeGreaterThan(1_000_000)
})

test('no place, speed or heading from a pause or from before Start is stored', async () => {
  const { trace, paused } = await recordOuting(1)
  const times = [MONDAY_MORNING - 60_000, ...paused.map(({ t }) => t)]
  const withheld = trace.fixes.filter(({ t }) => times.includes(t))
  expect(withheld).toHaveLength(41)
  expect(
    withheld.flatMap((fix) => [fix.lat, fix.lon, fix.speedMps, fix.headingDeg]).some(Boolean),
  ).toBe(false)
})

test('a disguise is the same wherever and whenever the outing was, so it cannot tell', () => {
  const [here, there] = [0, 1].map((i) => {
    const startedAt = MONDAY_MORNING + i * 1e10
    const fixes = simulateFixes([jog(30)], { origin: ORIGINS[i], startedAt })
    const junk = { t: 0, lat: 0, lon: 0, accuracyM: 0, speedMps: 0 }
    const events = [{ t: startedAt + 9000, type: 'restarted', until: startedAt + 1000 }]
    return disguise(
      { startedAt, finishedAt: startedAt + 30_000, events, fixes: [junk, ...fixes] },
      0.3,
    )
  })
  const near = ({ lat, lon }) => ({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) })
  expect(here).toEqual({ ...there, fixes: there.fixes.map((fix) => ({ ...fix, ...near(fix) })) })
})

test('a run left for six hours, with no Finish, replays too', async () => {
  const { recorder, clock, details } = playbackRecorder('trace', 'UTC', MONDAY_MORNING, undefined, {
    keepsDetails: true,
  })
  await recorder.start()
  recorder.setInFront(false)
  for (const fix of simulateFixes([jog(200)])) {
    clock.now = fix.t
    recorder.addFixes([fix])
  }
  for (let minute = 0; minute < 400; minute++) {
    clock.now += 60_000
    recorder.check()
  }
  const { distanceM, activeSeconds, abandoned } = recorder.finishedRun()
  expect(abandoned).toBe(true)
  const replayed = await replay(traceOf(details.entries(), clock.now))
  expect(replayed).toMatchObject({ distanceM, activeSeconds, abandoned })
})

test('nothing is noted once the run is gone', async () => {
  const { recorder, values } = await recordOuting(2)
  await recorder.clear()
  recorder.note({ type: 'voiceFailed' })
  expect(values.size).toBe(0)
})
