import { planeAround } from '../route/plane'
import type { TrackPoint } from '../track/track'
import { normalNoise } from './fixes'
import { beginRun } from './fixesRun'
import { MONDAY_MORNING, PARK } from './routes'

// Outings that pass the runner's door in good signal, and show in some other way that it is theirs.

export const DOOR = PARK
const { toPlace } = planeAround(DOOR)

/** A change of segment is a pause. */
type DoorFix = TrackPoint & { speedMps: number }

/** The fixes of someone who moves about, in metres from the door. */
class Path {
  fixes: DoorFix[] = []
  private second = 0
  private segment = 0

  constructor(
    private x: number,
    private y: number,
    private everyS: number,
    private noise: (size: number) => number,
  ) {}

  /** An accuracy of 0 gives no fixes. */
  slideTo(x: number, y: number, seconds: number, accuracyM: number, speedMps = 0) {
    for (let left = Math.ceil(seconds / this.everyS); left > 0; left--) {
      this.appearAt(this.x + (x - this.x) / left, this.y + (y - this.y) / left)
      const t = MONDAY_MORNING + 1000 * (this.second += this.everyS)
      const place = toPlace({
        x: this.x + this.noise(accuracyM / 5),
        y: this.y + this.noise(accuracyM / 5),
      })
      if (accuracyM) this.fixes.push({ ...place, t, accuracyM, speedMps, segment: this.segment })
    }
    return this
  }

  to(x: number, y: number, accuracyM = 5, mps = 3) {
    return this.slideTo(x, y, Math.hypot(x - this.x, y - this.y) / mps, accuracyM, mps)
  }

  wait(seconds: number, accuracyM = 5) {
    return this.slideTo(this.x, this.y, seconds, accuracyM)
  }

  appearAt(x: number, y: number) {
    ;[this.x, this.y] = [x, y]
    return this
  }

  pause(seconds: number) {
    this.second += seconds
    this.segment++
    return this
  }
}

type From = (x: number, y: number) => Path

const PASS_BY: [number, number][] = [
  [600, 600],
  [600, 20],
  [-600, 20],
  [-600, -600],
]
/** Past the door in good signal, so that there is a line to hide. */
const passBy = (path: Path) => PASS_BY.reduce((so, [x, y]) => so.to(x, y), path)
const comeHome = (from: From, rough: number) => passBy(from(600, 900)).to(0, -400).to(0, 0, rough)

// `rough` is the accuracy within 400 m of the door, and `off` the seconds and accuracy of false fixes.
export const DOOR_OUTINGS: Record<
  string,
  (from: From, rough: number, off: [number, number]) => Path
> = {
  'GPS starts 500 m off': (from, rough, off) =>
    passBy(
      from(500, 0)
        .wait(...off)
        .appearAt(0, 0)
        .to(0, 400, rough),
    ),
  'GPS slides to the door from 500 m off': (from, rough, [, accuracyM]) =>
    passBy(from(500, 300).slideTo(0, 0, 60, accuracyM).to(0, 400, rough)),
  'GPS slides there slowly, and claims to be sharp': (from, rough) =>
    passBy(from(-400, -300).wait(15).slideTo(0, 0, 100, 8).wait(10).to(0, 400, rough)),
  'GPS slides in while the runner sets off': (from) =>
    passBy(from(500, -300).slideTo(0, 180, 60, 10).to(0, 600)),
  'GPS slides away at home': (from, rough) =>
    comeHome(from, rough).wait(20).slideTo(-300, -400, 60, 12),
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
  'it stops at home for just over five minutes': (from, rough) =>
    comeHome(from, rough).wait(305, rough).to(0, 400, rough).to(0, 900),
  'it goes indoors, with no fixes': (from, rough) =>
    comeHome(from, rough).wait(400, 0).to(0, 400, rough).to(0, 900),
  'Finish is forgotten before a drive': (from, rough) =>
    comeHome(from, rough).wait(40, rough).to(3000, 0, rough, 14).to(3030, 0),
}

export const SIGNALS: { rough: number; off: [number, number]; everyS: number }[] = [
  { rough: 5, off: [30, 10], everyS: 5 },
  { rough: 40, off: [30, 65], everyS: 3 },
  { rough: 70, off: [8, 800], everyS: 5 },
]

export function doorFixes(
  name: string,
  { rough, off, everyS }: (typeof SIGNALS)[number],
  random: () => number,
) {
  const from: From = (x, y) => new Path(x, y, everyS, normalNoise(random))
  return DOOR_OUTINGS[name]?.(from, rough, off).fixes ?? []
}

/** Gives the finished run for a choice of what to count. */
export function recordFixes(fixes: DoorFix[]) {
  const run = beginRun()
  const secondOf = (fix?: DoorFix) => ((fix?.t ?? MONDAY_MORNING) - MONDAY_MORNING) / 1000
  fixes.forEach((fix, i) => {
    if (fix.segment !== (fixes[i - 1] ?? fix).segment) {
      run.press('pause', secondOf(fixes[i - 1]))
      run.press('resume', secondOf(fix) - 1)
    }
    run.batch(secondOf(fix), [fix])
  })
  run.press('finish', secondOf(fixes.at(-1)))
  return run.result
}
