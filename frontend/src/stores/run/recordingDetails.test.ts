import { traceSchema } from '@relaxed/core/recording/trace'
import {
  holdToFinish,
  jog,
  kill,
  move,
  openApp,
  openAsGuest,
  owner,
  recorder,
  setAppState,
  setClock,
  settle,
  shows,
  standStill,
  startProcess,
  tap,
} from '../../../testing/app'
import { currentPhone as phone } from '../../../testing/phone'

async function saveDetails() {
  await tap('Something looks wrong?')
  await tap('Save recording details')
  return JSON.parse(phone().shared.at(-1).content)
}

async function expectSameOnReplay(details) {
  const { distanceM, activeSeconds, steps } = recorder().finishedRun()
  const replayed = await require('../../recording/playback').playTrace(traceSchema.parse(details))
  expect(replayed).toMatchObject({ activeSeconds, steps, distanceM: expect.closeTo(distanceM, 0) })
}

const eventsOf = ({ events }, wanted) => events.filter(({ type }) => type === wanted)

test('a locked run with cues, a pause, a stop and a changed clock replays to its figures', async () => {
  await openAsGuest(() =>
    require('../../services/profile').editPreferences(owner(), {
      rhythm: 'own',
      own: { warmUp: 60, jog: 60, walk: 60 },
    }),
  )
  await tap('Start')
  await setAppState('background')
  await jog(200)
  await settle(recorder().pause)
  await jog(100)
  await settle(recorder().resume)
  phone().voice = 'failing'
  await standStill(90)
  await setAppState('active')
  setClock(-3600_000)
  await jog(200)
  await holdToFinish()

  const details = await saveDetails()
  await expectSameOnReplay(details)
  // iOS counts steps by the clock, so it gives none once that has been set.
  if (phone().os === 'ios') expect(details.measured.steps).toBeNull()
  else expect(details.measured.steps).toBeGreaterThan(200)
  const { dueSeconds, givenSeconds } = eventsOf(details, 'cue').find(({ kind }) => kind === 'jog')
  expect([dueSeconds, givenSeconds - dueSeconds <= 6]).toEqual([60, true])
  expect(eventsOf(details, 'voiceFailed')).not.toEqual([])
  expect(details.system).toMatch(phone().os === 'ios' ? /^iOS/ : /^Android/)

  await tap('Save')
  const stored = [...phone().disk.get('live-run').keys()]
  expect([stored.filter((key) => key.startsWith('details')), phone().files.size]).toEqual([[], 0])
})

test('gaps in the life of the app are in the details, and are replayed', async () => {
  await openAsGuest()
  await tap('Start')
  await jog(200)
  await startProcess()
  await jog(100)
  await kill()
  await move(600, { silent: true })
  await openApp()
  await tap('Resume')
  await jog(200)
  await holdToFinish()
  await openApp()

  const details = await saveDetails()
  await expectSameOnReplay(details)
  const gaps = eventsOf(details, 'restarted').map(({ t, until }) =>
    Math.round((t - until) / 60_000),
  )
  expect(gaps).toEqual([0, 10, 0])
})

test('on a full phone the details give way to the run, and the screen says so', async () => {
  await openAsGuest()
  await tap('Start')
  await jog(200)
  phone().diskFull = true
  await jog(50)
  phone().diskFull = false
  await jog(250)
  await holdToFinish()
  await tap('Something looks wrong?')
  expect(shows(/None were kept/)).toBe(true)
  expect(recorder().finishedRun().distanceM).toBeCloseTo(500, -1)
})

test('a run is saved into the room that its details took', async () => {
  await openAsGuest()
  await tap('Start')
  await jog(500)
  await holdToFinish()
  const entries = [...phone().disk.values()].flatMap((values) => [...values].flat())
  phone().diskQuota = entries.join('').length
  await tap('Save')
  expect(owner().runs.readAll()).toHaveLength(1)
})
