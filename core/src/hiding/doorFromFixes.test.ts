import { readWhole } from '../files/readWhole'
import { middleOf } from '../recording/leftOut/parts'
import { DOOR, DOOR_OUTINGS, doorFixes, recordFixes, SIGNALS } from '../testing/doorOutings'
import { record } from '../testing/fixesRun'
import { jog, stand, walk } from '../testing/fixes'
import { importOne } from '../testing/importing'
import { nearestM } from '../testing/nearest'
import { seededRandom } from '../testing/routes'
import { kmlFile } from '../testing/trackFiles'
import { metresBetween } from '../track/track'
import { zonesForRun } from './hiddenZones'
import { outlineOf } from '../route/outline'
import { sharedRoute } from './sharedRoute'
import { trimRun } from '../route/trim'

/** Each gives the run as it is offered, and with everything counted. */
const WAYS_IN = {
  async recorded(fixes) {
    const result = recordFixes(fixes)
    return [result(), result(result().leftOut.map(middleOf))]
  },
  async imported(fixes) {
    const { runs, leftOut } = await importOne(kmlFile(fixes))
    return [runs[0], ...(leftOut[0] ? await readWhole(leftOut[0], Date.now(), async () => {}) : [])]
  },
}

describe.each(Object.keys(WAYS_IN))('of a run that is %s', (way) => {
  test.each(Object.keys(DOOR_OUTINGS))(
    'nothing shown comes within 200 m of the door when %s',
    async (name) => {
      const random = seededRandom()
      for (const signal of SIGNALS) {
        const [run, ...others] = await WAYS_IN[way](doorFixes(name, signal, random))
        const [from, to] = [Date.parse(run.startedAt) + 200_000, Date.parse(run.endedAt) - 150_000]
        for (const saved of [run, ...others, trimRun(run, { from, to })]) {
          const shown = sharedRoute(outlineOf(saved.points), zonesForRun(saved, [], random))
          expect(shown.length).toBeGreaterThan(0)
          expect(nearestM(shown, DOOR)).toBeGreaterThanOrEqual(200)
        }
      }
    },
  )
})

test.each([
  ['a jog', [jog(900)]],
  [
    'walking and jogging by turns',
    Array(5)
      .fill([walk(90), jog(60)])
      .flat(),
  ],
  ['a jog with a three-minute stop', [jog(400), stand(180), jog(400)]],
  ['a very slow walk', [{ seconds: 2400, speedMps: 0.35 }]],
])('%s is hidden at its two ends alone', (_, legs) => {
  const { points, realEnds } = record(legs)
  const awayM = (end) => Math.min(...[points[0], points.at(-1)].map((it) => metresBetween(it, end)))
  expect(Math.max(...realEnds.map(awayM))).toBeLessThan(30)
})
