import { outlineOf } from '@relaxed/core/route/outline'
import { sharedRoute } from '@relaxed/core/hiding/sharedRoute'
import { trimRun } from '@relaxed/core/route/trim'
import {
  DOOR,
  DOOR_OUTINGS,
  doorFixes,
  recordFixes,
  SIGNALS,
} from '@relaxed/core/testing/doorOutings'
import { sourceOf } from '@relaxed/core/testing/importing'
import { nearestM } from '@relaxed/core/testing/nearest'
import { MONDAY_MORNING, seededRandom } from '@relaxed/core/testing/routes'
import { kmlFile } from '@relaxed/core/testing/trackFiles'
import fc from 'fast-check'
import { randomUUID } from 'node:crypto'
import { startApi } from '../../../../backend/src/testing/harness'
import { syncingPhone } from '../../../testing/syncingPhone'

const WATCHER = { isCancelled: () => false, onProgress() {} }
const importInto = (phone, content) => phone.importRuns([sourceOf('picked', content)], WATCHER)

const WAYS_IN = {
  recorded(phone, fixes) {
    const run = { ...recordFixes(fixes)(), id: randomUUID() }
    phone.addRun(run, { note: null, visibility: 'private' })
  },
  imported: (phone, fixes) => importInto(phone, kmlFile(fixes)),
}

/** Each gives the phone that the run is then shared from. */
const WAYS_ON = {
  async restored(phone) {
    await phone.downloadData({ phoneOnly: true }, WATCHER)
    const empty = syncingPhone()
    await importInto(empty, phone.phone.shared.at(-1).bytes)
    return empty
  },
  async 'on a second phone'(phone, app, email) {
    await phone.signIn(email)
    const second = syncingPhone(app)
    await second.signIn(email)
    return second
  },
}

beforeEach(() => {
  const now = MONDAY_MORNING + 86_400_000
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'], now })
})
afterEach(() => jest.clearAllTimers())

describe.each(Object.keys(WAYS_IN))('a run that is %s and trimmed', (wayIn) => {
  test.each(Object.keys(WAYS_ON))(
    'hides the door when it is %s',
    async (wayOn) => {
      const { app } = await startApi()
      let runners = 0
      async function hidesTheDoor(name, signal, seed) {
        const phone = syncingPhone(app)
        await WAYS_IN[wayIn](phone, doorFixes(name, signal, seededRandom(seed)))
        const [{ id, startedAt }] = phone.owner.runs.newestFirst()
        const run = { ...phone.owner.runs.read(id), points: phone.owner.points.read(id) }
        phone.replaceWithTrimmed(
          trimRun(run, { from: startedAt + 200_000, to: Date.parse(run.endedAt) - 150_000 }),
        )

        const other = await WAYS_ON[wayOn](phone, app, `runner${runners++}@example.org`)
        const points = await other.pointsOf(other.owner.runs.newestFirst()[0].id)
        expect(nearestM([points], DOOR)).toBeLessThan(50)
        const shown = sharedRoute(outlineOf(points), other.owner.zones.all())
        expect(nearestM(shown, DOOR)).toBeGreaterThanOrEqual(200)
      }
      const outings = [
        fc.constantFrom(...Object.keys(DOOR_OUTINGS)),
        fc.constantFrom(...SIGNALS),
        fc.nat(),
      ]
      await fc.assert(fc.asyncProperty(...outings, hidesTheDoor), {
        seed: 23,
        numRuns: 5,
        endOnFailure: true,
      })
    },
    60_000,
  )
})
