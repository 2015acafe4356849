import { runFixOf } from '@relaxed/core/recording/fix'
import { newLiveRun } from '@relaxed/core/recording/liveRun'
import { jog, simulateFixes } from '@relaxed/core/testing/fixes'
import { MONDAY_MORNING } from '@relaxed/core/testing/routes'
import { playbackRecorder } from '../../recording/playback'
import release1 from '../fixtures/format-1.json'
import { journalOn } from './journal'
import { keepFixesInJournal } from '../migrations/journalMigration'
import { createJsonStore, valuesInMemory } from '../disk/jsonStore'
import { migrate } from '../migrations/migrate'

const journalIn = (file) => journalOn(createJsonStore(file))
const run = newLiveRun('run', MONDAY_MORNING, 'UTC')
const fixes = simulateFixes([jog(99)]).map((fix, i) => runFixOf(fix, i >> 6, i % 7 ? null : i))

function written() {
  const file = valuesInMemory()
  const journal = journalIn(file)
  for (const fix of fixes) journal.write(run, [fix])
  return file
}

test('a run and its fixes come back exactly, with a restart at every write', () => {
  const file = valuesInMemory()
  for (const fix of fixes) {
    const journal = journalIn(file)
    journal.load()
    journal.write(run, [fix])
  }
  expect(journalIn(file).load()).toEqual({ run, fixes })
})

test('fixes that met a full phone go with the next write', () => {
  const file = valuesInMemory()
  let full = false
  const set = (key, value) => {
    if (full) throw new Error('Full')
    file.set(key, value)
  }
  const journal = journalIn({ ...file, set })
  journal.write(run, fixes.slice(0, 10))
  full = true
  for (const fix of fixes.slice(10)) expect(() => journal.write(run, [fix])).toThrow('Full')
  full = false
  journal.write(run, [])
  expect(journalIn(file).load().fixes).toEqual(fixes)
})

test('an unreadable head loses no fix, keeps its pause, and is set aside', async () => {
  const file = written()
  file.set('head', '{"run": nonsense')
  const { recorder } = playbackRecorder('salvaged', 'UTC', MONDAY_MORNING + 3600_000, file)
  await recorder.setInFront(true)
  expect(journalIn(file).load().fixes).toEqual(fixes)
  expect(recorder.finishedRun()).toMatchObject({
    activeSeconds: 98,
    distanceM: expect.closeTo(245, -1),
  })
  expect(file.getString('unreadable:head')).toBe('{"run": nonsense')
})

test('an unreadable chunk costs only its own fixes, and is not written over', () => {
  const file = written()
  file.set('fixes:6', 'damage')
  const journal = journalIn(file)
  journal.load()
  journal.write(run, fixes.slice(-1))
  expect(journalIn(file).load().fixes).toEqual([...fixes.slice(0, 96), fixes.at(-1)])
  expect(file.getString('fixes:6')).toBe('damage')
})

describe('a run in progress stored by release 1.0.0', () => {
  const stored = (changes = {}) =>
    valuesInMemory(new Map(Object.entries({ ...release1['live-run'], ...changes })))
  const head = JSON.parse(release1['live-run'].head)
  const open = (file) =>
    playbackRecorder('id', 'UTC', head.run.pausedAt + 1000, migrate(file, [keepFixesInJournal]))
      .recorder
  const whole = { activeSeconds: 121, distanceM: expect.closeTo(297.5, 1), steps: 360 }

  test('opens whole', () => {
    const recorder = open(stored())
    expect(recorder.status()).toMatchObject({ id: head.run.id, phase: 'paused' })
    expect(recorder.readout()).toMatchObject(whole)
  })

  test('opens whole wherever its migration was interrupted', () => {
    for (let allowed = 0; allowed < 11; allowed++) {
      const file = stored()
      let left = allowed
      const whileAlive = (change) => (key, value) => left-- > 0 && change(key, value)
      open({ ...file, set: whileAlive(file.set), remove: whileAlive(file.remove) })
      expect(open(file).readout()).toMatchObject(whole)
      expect(file.getAllKeys().filter((key) => key.startsWith('chunk:'))).toEqual([])
    }
  })

  test('keeps the points inside a head whose run cannot be read', () => {
    const recorder = open(stored({ head: JSON.stringify({ ...head, run: {} }) }))
    expect(recorder.finishedRun().distanceM).toBeCloseTo(295, 0)
  })
})
