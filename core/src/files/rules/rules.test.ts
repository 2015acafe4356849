import fc from 'fast-check'
import { checkTrack } from '../../track/checkTrack'
import { planeAround } from '../../route/plane'
import { bus, jog, simulateFixes, stand, walk } from '../../testing/fixes'
import { relativeError } from '../../testing/fixesRun'
import { importAll, importOne, later } from '../../testing/importing'
import { loopPoints, MONDAY_MORNING } from '../../testing/routes'
import { fitFile, gpxFile, gpxOf, gpxTrack, kmlFile, tcxFile } from '../../testing/trackFiles'
import { activeMsAt } from '../../track/timeline'
import { trackDistanceM } from '../../track/track'
import { readWhole } from '../readWhole'
import { isSameOuting } from '../sameOuting'

// 1,000 m in 400 s, with a point every 5 m.
const points = loopPoints({ metres: 1000 })
const moved = (point, metres) => ({ ...point, ...planeAround(point).toPlace({ x: metres, y: 0 }) })
const fromHalfway = (change) => [...points.slice(0, 100), ...change(points.slice(100))]
const marked = (line) => line.map((point) => ({ ...point, segment: 1 }))
const unplaced = (point) => ({ ...point, lat: NaN, lon: NaN })

const FORMATS = { GPX: gpxFile, KML: kmlFile, TCX: tcxFile, FIT: (points) => fitFile([{ points }]) }

describe.each(Object.entries(FORMATS))('in %s', (_, write) => {
  test.each([
    ['a plain run is as it was', points, 400, 1000],
    ['a marked pause is left out', fromHalfway((rest) => marked(later(rest, 8))), 398, 995],
    ['ten minutes with no points is a pause', fromHalfway((rest) => later(rest, 600)), 398, 995],
    [
      'a minute and a half on the spot is a pause',
      fromHalfway((rest) => later(rest, 90)),
      398,
      995,
    ],
    [
      'the way to where it was resumed is not counted',
      fromHalfway((rest) => later(rest, 900).map((point) => moved(point, 3600))),
      398,
      995,
    ],
    [
      'nor is a bus ride of four minutes',
      fromHalfway((rest) => later(rest, 240).map((point) => moved(point, 1600))),
      398,
      995,
    ],
    ['a tunnel counts', points.filter((_, i) => i < 100 || i > 110), 400, 1000],
    [
      'a first point days old is dropped',
      [moved(later(points, -260_000)[0], 400), ...points],
      400,
      1000,
    ],
    ['so is one minutes old', [moved(later(points, -200)[0], 400), ...points], 400, 1000],
    [
      'an old position that is repeated at each end is dropped',
      [...later(points, -600).slice(0, 3), ...points, ...later(points, 86_400).slice(-3)],
      400,
      1000,
    ],
    ['a late last point is dropped', [...points, moved(later(points, 200).at(-1), 400)], 400, 1000],
    ['a far first point is dropped', points.with(0, moved(points[0], 100)), 400, 995],
    ['a spike is not counted', points.with(50, moved(points[50], 500)), 400, 1000],
    [
      'a jump that persists is not counted',
      fromHalfway((rest) => rest.map((point) => moved(point, 300))),
      400,
      995,
    ],
    [
      'positions repeated with earlier times count once',
      points.flatMap((point, i) => (i > 5 ? [point, { ...point, t: point.t - 11_000 }] : [point])),
      400,
      1000,
    ],
    ['one time from the future mutes nothing', points.with(50, later(points, 9000)[50]), 400, 1000],
    ...[2, 3, 7].map((every) => [
      `an old position that comes back at every ${every} points is dropped`,
      points.map((point, i) =>
        i % every === 1 ? { ...moved(points[0], 80_000), t: point.t } : point,
      ),
      400,
      1000,
    ]),
    ['each point twice counts once', points.flatMap((point) => [point, point]), 400, 1000],
    [
      'the clock runs while there is no position',
      points.map((point, i) => (i < 20 || (i > 100 && i < 104) ? unplaced(point) : point)),
      400,
      trackDistanceM(points.slice(20)),
    ],
  ])('%s', async (_, given, activeSeconds, distanceM) => {
    const { runs, reasons } = await importOne(write(given))
    expect([runs, reasons]).toMatchObject([
      [
        {
          startedAt: '2025-06-02T07:00:00.000Z',
          activeSeconds,
          distanceM: expect.closeTo(distanceM, -0.8),
        },
      ],
      [],
    ])
  })

  test('parts five days apart are two runs, and leave the days between free', async () => {
    const { runs } = await importAll({
      both: write([...points, ...marked(later(points, 5 * 86_400))]),
      between: write(later(points, 2 * 86_400)),
    })
    expect(runs.map(({ activeSeconds }) => activeSeconds)).toEqual([400, 400, 400])
  })

  test.each([
    ['sameTime', points.map((point) => ({ ...point, t: MONDAY_MORNING }))],
    ['tooShort', points.slice(0, 20)],
    ['inFuture', later(points, 32 * 86_400)],
  ])('a refusal names its cause: %s', async (reason, given) => {
    expect(await importOne(write(given))).toMatchObject({ added: 0, reasons: [reason] })
  })

  test('an activity with no positions is named by its day', async () => {
    expect((await importOne(write(points.map(unplaced)))).leftOut).toMatchObject([
      { reason: 'noRoute', title: 'file', date: MONDAY_MORNING },
    ])
  })

  test('whatever the points, a run keeps the rules that the server checks', () => {
    const step = fc.record({
      seconds: fc.constantFrom(-400, -3, 0, 1, 1, 2, 5, 5, 20, 90, 400, 4000),
      metres: fc.constantFrom(0, 2, 4, 4, 10, 10, 60, 900),
      pause: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 1),
    })
    const keepsTheRules = async (steps) => {
      let at = points[0]
      const wild = steps.map(
        ({ seconds, metres, pause }) =>
          (at = { ...moved(at, metres), t: at.t + seconds * 1000, segment: at.segment + pause }),
      )
      const { runs } = await importOne(write([...later(points, -402), ...wild]))
      fc.pre(runs.length > 0)
      for (const run of runs) {
        const [startedAt, endedAt] = [Date.parse(run.startedAt), Date.parse(run.endedAt)]
        const edges = [startedAt, ...run.pauses.flatMap(({ from, to }) => [from, to]), endedAt]
        expect(checkTrack(run.points)).toEqual({ distanceM: run.distanceM })
        expect(edges).toEqual([...edges].sort((a, b) => a - b))
        expect(run.points.every(({ t }) => t >= startedAt && t <= endedAt)).toBe(true)
        expect(run.activeSeconds * 1000).toBe(activeMsAt({ ...run, startedAt }, endedAt))
      }
    }
    const property = fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), keepsTheRules)
    return fc.assert(property, { seed: 17, numRuns: 60 })
  })
})

test.each([
  ['newest first', points.toReversed(), 400],
  ['with the second half first', [...later(points.slice(100), 600), ...points.slice(0, 100)], 398],
])('points written %s are put in order', async (_, given, activeSeconds) => {
  expect((await importOne(gpxFile(given))).runs).toMatchObject([{ activeSeconds }])
})

describe('by the recorder’s own labels', () => {
  const fileOf = (legs, type = 'running') =>
    gpxFile(
      simulateFixes(legs)
        .filter((_, i) => i % 3 === 0)
        .map((fix) => ({ ...fix, segment: 0 })),
      { type },
    )
  const drive = { seconds: 1800, speedMps: 16 }

  test.each([
    ['the bus home', [jog(900), stand(60), ...bus(6)], 'running', ['ride']],
    ['a longer drive', [jog(900), drive], 'running', ['ride']],
    ['a longer drive, with no sport named', [jog(900), drive], '', ['ride']],
    ['a bus in the middle', [jog(450), ...bus(6), jog(450)], 'running', ['ride']],
    ['an hour on the sofa', [jog(900), stand(3600)], 'running', ['rest']],
  ])('a run with %s is the run, and can be had whole', async (_, legs, type, kinds) => {
    const file = fileOf(legs, type)
    const {
      runs: [run],
      leftOut,
    } = await importOne(file)
    expect(relativeError(run.distanceM, 2250)).toBeLessThan(0.05)
    expect(relativeError(run.activeSeconds, 900)).toBeLessThan(0.1)
    expect(checkTrack(run.points)).toEqual({ distanceM: run.distanceM })
    expect(leftOut).toMatchObject([{ reason: 'inPart' }])
    expect(leftOut[0].parts.map(({ kind }) => kind)).toEqual(expect.arrayContaining(kinds))

    const [whole] = await readWhole(leftOut[0], Date.now(), async () => {})
    const addedM = leftOut[0].parts.reduce((sum, { distanceM }) => sum + distanceM, 0)
    expect(relativeError(whole.distanceM, run.distanceM + addedM)).toBeLessThan(0.01)
    expect(whole.activeSeconds).toBeGreaterThan(1300)
    expect((await importAll({ file }, { runsAround: () => [whole] })).alreadyHere).toBe(1)
  })

  test.each([
    ['a slow walk', [{ seconds: 1200, speedMps: 0.5 }]],
    [
      'a jog with waits at crossings',
      Array(5)
        .fill([jog(120), stand(40)])
        .flat(),
    ],
    ['a jog with a dash', [jog(200), { seconds: 15, speedMps: 6.5 }, jog(200)]],
  ])('nothing is left out of %s', async (_, legs) => {
    expect(await importOne(fileOf(legs, ''))).toMatchObject({ added: 1, leftOut: [] })
  })

  test.each([
    ['ride', [walk(120), drive, walk(120)]],
    ['rest', [stand(1800)]],
  ])('what is all but wholly a %s is named and not added', async (reason, legs) => {
    expect(await importOne(fileOf(legs, ''))).toMatchObject({ added: 0, leftOut: [{ reason }] })
  })
})

test('a segment for each point marks no pause', async () => {
  const { runs } = await importOne(gpxFile(points.map((point, segment) => ({ ...point, segment }))))
  expect(runs).toMatchObject([
    { activeSeconds: 400, distanceM: expect.closeTo(1000, 0), pauses: [] },
  ])
})

test('tracks within an hour are one run, in whatever order the file has them', async () => {
  const tracks = [86_400, 600, 0].map((seconds) => gpxTrack(later(points, seconds)))
  const { runs } = await importOne(gpxOf(tracks.join('')))
  expect(runs.map(({ activeSeconds }) => activeSeconds)).toEqual([800, 400])
})

test('a short wait is a pause, unless the watch says that its timer ran through it', async () => {
  const waited = fromHalfway((rest) => later(rest, 30))
  const secondsWith = async (timerSeconds) =>
    (await importOne(tcxFile(waited, { timerSeconds }))).runs[0].activeSeconds
  expect([await secondsWith(400), await secondsWith(430)]).toEqual([398, 430])
})

test('a slow walk with a point every two minutes has no pauses', async () => {
  const stroll = loopPoints({ metres: 1200, speedMps: 0.4, everySeconds: 120 })
  expect((await importOne(gpxFile(stroll))).runs).toMatchObject([{ activeSeconds: 3000 }])
})

test.each([
  [4, undefined, 1],
  [4.5, undefined, 0],
  [4.5, 'running', 1],
  [2.5, 'jazda na rowerze', 0],
  [4.7, 'kerékpározás', 0],
  [6, undefined, 0],
  [6, 'running', 1],
  [7.5, 'running', 0],
  [25, undefined, 0],
  [2.5, 'cycling', 0],
])(
  'at %s m/s with the sport %s, %s is added and the rest counted',
  async (speedMps, type, added) => {
    const file = gpxFile(loopPoints({ metres: 5000, speedMps }), { type })
    expect(await importOne(file)).toMatchObject({ added, notOnFoot: 1 - added, reasons: [] })
  },
)

test.each([
  ['Runkeeper Run', 1],
  ['Brunswick loop', 0],
  ['School run by bike', 0],
])('at 17 km/h with only the title %s, %d is added', async (name, added) => {
  const file = gpxFile(loopPoints({ metres: 2000, speedMps: 4.7 }), { name })
  expect(await importOne(file)).toMatchObject({ added, notOnFoot: 1 - added })
})

test('a run of over 100,000 points is refused', async () => {
  const endless = loopPoints({ metres: 250_010, everySeconds: 1 })
  expect((await importOne(gpxFile(endless))).reasons).toEqual(['tooManyPoints'])
})

test.each([
  ['a watch that was started a minute later', [1, 61, 9800], true],
  ['a phone left running at home', [0, 150, 10_200], true],
  ['the run with its end trimmed', [0, 50, 8300], true],
  ['the run with a third trimmed off', [0, 40, 6600], true],
  ['the little that a trim left of it', [20, 25, 800, { route: { phone: 1 } }], true],
  ['a trimmed run just before it', [-30, 1, 800, { route: { phone: 1 } }], false],
  ['a false start', [0, 2, 200], false],
  ['a run that overlaps half of it', [30, 90, 10_000], false],
  ['the same route the next day', [1440, 1500, 10_000], false],
])('whether %s is the same outing', (_, other, same) => {
  const at = (minutes) => new Date(MONDAY_MORNING + minutes * 60_000).toISOString()
  const outing = ([from, to, distanceM, editCounts]) => ({
    startedAt: at(from),
    endedAt: at(to),
    distanceM,
    editCounts,
  })
  const [a, b] = [outing([0, 60, 10_000]), outing(other)]
  expect([isSameOuting(a, b), isSameOuting(b, a)]).toEqual([same, same])
})

test.each([
  ['longer', 4000],
  ['shorter', 1500],
])('a run is added, and a %s ride on another day of its track is not', async (_, metres) => {
  const ride = loopPoints({ metres }).map((point, i) => ({ ...point, t: MONDAY_MORNING + i * 800 }))
  const { runs, notOnFoot } = await importOne(gpxFile([...points, ...later(ride, 86_400)]))
  expect([runs.map(({ activeSeconds }) => activeSeconds), notOnFoot]).toEqual([[400], 1])
})

test.each([
  [
    '<metadata><extensions><osmand:activity>cycling</osmand:activity></extensions></metadata><trk>',
    1,
  ],
  ['<trk><extensions><locus:activity>cycling</locus:activity></extensions>', 1],
  ['<trk><type>Run with strides</type>', 0],
])('at a jog, %s leaves out %d', async (opening, notOnFoot) => {
  const report = await importOne(gpxFile(points).replace('<trk>', opening))
  expect(report).toMatchObject({ notOnFoot, added: 1 - notOnFoot })
})
