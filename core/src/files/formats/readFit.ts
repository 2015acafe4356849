import FitParser from 'fit-file-parser'
import { countLeading } from '../../lists'
import { ASSUMED_ACCURACY_M, checkHeld, type Activity, type Reading } from '../activity'
import type { Chunks } from '../bytes/byteSource'
import type { Checkpoint } from '../checkpoint'
import { FileError } from '../fileError'
import { sportListed } from '../sport'
import { fitPieces } from './fitPieces'
import { pausesBetween, type TimerEvent } from './timerEvents'

/** Earlier times count from when the device was switched on. */
const EARLIEST_TIME = Date.UTC(1998, 6, 4)

// The parser gives dates, though its types say text.
function fitTimeOf(timestamp?: string | Date): number {
  const t = new Date(timestamp ?? NaN).getTime()
  return t >= EARLIEST_TIME ? t : NaN
}

async function readMessages(chunks: Chunks, checkpoint: Checkpoint) {
  const parser = new FitParser()
  const readings: Reading[] = []
  const timer: TimerEvent[] = []
  const sessions: { from: number; sport: string; timerSeconds?: number }[] = []
  let sport = ''
  for await (const piece of fitPieces(chunks)) {
    const fit = await parser.parseAsync(piece)
    const kind = fit.file_ids?.[0]?.type ?? 'activity'
    if (kind !== 'activity' && readings.length) break
    if (kind !== 'activity') throw new FileError(kind === 'course' ? 'noTimes' : 'notActivity')
    for (const { timestamp, position_lat: lat = NaN, position_long: lon = NaN } of fit.records ??
      [])
      readings.push({ t: fitTimeOf(timestamp), lat, lon, accuracyM: ASSUMED_ACCURACY_M })
    for (const { event, event_type: type, timestamp } of fit.events ?? [])
      if (event === 'timer' && /^(start|stop)/.test(String(type)))
        timer.push({ t: fitTimeOf(timestamp), running: type === 'start' })
    for (const session of fit.sessions ?? [])
      sessions.push({
        from: fitTimeOf(session.start_time),
        sport: String(session.sport ?? ''),
        timerSeconds: session.total_timer_time,
      })
    sport ||= String(fit.sports?.[0]?.sport ?? '')
    checkHeld({ readings: readings.length + timer.length, activities: sessions.length })
    await checkpoint()
  }
  // A watch that died on the way wrote no session.
  if (!sessions.length) sessions.push({ from: 0, sport })
  return { readings, pauses: pausesBetween(timer), sessions }
}

/** An activity for each session, so that a triathlon's run stands alone. */
export async function readFit(chunks: Chunks, checkpoint: Checkpoint): Promise<Activity[]> {
  const { readings, pauses, sessions } = await readMessages(chunks, checkpoint)
  const starts = sessions
    .sort((a, b) => a.from - b.from)
    .map(({ from }, i) => (i ? countLeading(readings, ({ t }) => !(t >= from)) : 0))
  return sessions.flatMap(({ sport, timerSeconds }, i) =>
    sport === 'transition'
      ? []
      : {
          sport: sportListed(sport),
          timerSeconds,
          pauses,
          spans: [readings.slice(starts[i], starts[i + 1])],
        },
  )
}
