import { middleOf } from '../recording/leftOutPart'
import { beginRun } from '../testing/fixesRun'
import { nearestM } from '../testing/nearest'
import { MONDAY_MORNING, PARK as DOOR, seededRandom } from '../testing/routes'
import { zonesForRun } from './hiddenZones'
import { outlineOf } from './outline'
import { planeAround } from './plane'
import { sharedRoute } from './sharedRoute'
import { trimRun } from './trim'

const { toPlace } = planeAround(DOOR)
const EVERY_S = 5

/** Feeds the recorder with the fixes of someone who moves about, in metres from the door. */
function outing(random, x, y) {
  const run = beginRun()
  let second = 0
  const scatter = (accuracyM) => ((random() - 0.5) * accuracyM) / 3
  function spend(seconds, [toX, toY], accuracyM) {
    const [count, speedMps] = [Math.ceil(seconds / EVERY_S), Math.hypot(toX - x, toY - y) / seconds]
    for (let left = count; left > 0; left--) {
      ;[x, y] = [x + (toX - x) / left, y + (toY - y) / left]
      second += EVERY_S
      const place = toPlace({ x: x + scatter(accuracyM), y: y + scatter(accuracyM) })
      const fix = { ...place, t: MONDAY_MORNING + second * 1000, accuracyM, speedMps }
      run.batch(second, accuracyM ? [{ ...fix, headingDeg: null }] : [])
    }
    return self
  }
  const self = {
    /** An accuracy of 0 gives no fixes. */
    to: (toX, toY, accuracyM = 5, mps = 3) =>
      spend(Math.hypot(toX - x, toY - y) / mps, [toX, toY], accuracyM),
    wait: (seconds, accuracyM = 5) => spend(seconds, [x, y], accuracyM),
    appearAt: (toX, toY) => (([x, y] = [toX, toY]), self),
    pause(seconds) {
      run.press('pause', second)
      run.press('resume', (second += seconds))
      return self
    },
    finish: () => (run.press('finish', second), run.result),
  }
  return self
}

const PASS_BY = [
  [600, 600],
  [600, 20],
  [-600, 20],
  [-600, -600],
]
/** Past the door in good signal, so that there is a line to hide. */
const passBy = (path) => PASS_BY.reduce((so, [x, y]) => so.to(x, y), path)
const comeHome = (from, rough) => passBy(from(600, 900)).to(0, -400).to(0, 0, rough)

// `rough` is the accuracy within 400 m of the door, and `off` the seconds and accuracy of false fixes.
const OUTINGS = {
  'GPS starts 500 m off': (from, rough, off) =>
    passBy(
      from(500, 0)
        .wait(...off)
        .appearAt(0, 0)
        .to(0, 400, rough),
    ),
  'it starts at home': (from, rough) => passBy(from(0, 0).to(0, 400, rough)),
  'it ends at home': comeHome,
  'GPS jumps 500 m off at home': (from, rough, off) =>
    comeHome(from, rough)
      .appearAt(500, -300)
      .wait(...off),
  'it pauses at home': (from, rough) =>
    comeHome(from, rough).pause(400).to(0, 400, rough).to(0, 900),
  'it pauses at home, and resumes after a lift': (from, rough) =>
    comeHome(from, rough).pause(200).appearAt(2000, 0).to(2400, 0),
  'it rests at home': (from, rough) =>
    comeHome(from, rough).wait(400, rough).to(0, 400, rough).to(0, 900),
  'it goes indoors, with no fixes': (from, rough) =>
    comeHome(from, rough).wait(400, 0).to(0, 400, rough).to(0, 900),
  'Finish is forgotten before a drive': (from, rough) =>
    comeHome(from, rough).wait(40, rough).to(3000, 0, rough, 14).to(3030, 0),
}

const SIGNALS = [
  { rough: 5, off: [30, 10] },
  { rough: 40, off: [30, 65] },
  { rough: 70, off: [8, 800] },
]

test.each(Object.keys(OUTINGS))('nothing shown comes within 200 m of the door when %s', (name) => {
  const random = seededRandom()
  for (const { rough, off } of SIGNALS) {
    const result = OUTINGS[name]((x, y) => outing(random, x, y), rough, off).finish()
    const run = result()
    const [from, to] = [Date.parse(run.startedAt) + 200_000, Date.parse(run.endedAt) - 150_000]
    for (const saved of [run, result(run.leftOut.map(middleOf)), trimRun(run, { from, to })]) {
      const shown = sharedRoute(outlineOf(saved.points), zonesForRun(saved, [], random))
      expect(shown.length).toBeGreaterThan(0)
      expect(nearestM(shown, DOOR)).toBeGreaterThanOrEqual(200)
    }
  }
})
