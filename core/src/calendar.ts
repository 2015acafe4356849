import moment from 'moment'

/** A calendar day, as YYYY-MM-DD. */
export type Day = string

const DAY_FORMAT = 'YYYY-MM-DD'
const DAY_MS = 86_400_000

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>()

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  // Zone names ignore case, so this keeps the map as small as the list of zones.
  const key = timeZone.toLowerCase()
  let formatter = formatters.get(key)
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    })
    formatters.set(key, formatter)
  }
  return formatter
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name)
    return true
  } catch {
    return false
  }
}

/** What a wall clock in the zone shows at an instant, held as a UTC moment. */
export function wallClock(instant: number, timeZone: string): moment.Moment {
  const shown = formatterFor(timeZone).format(instant).match(/\d+/g) ?? []
  const [month = 1, day, year = 0, hour = 0, minute] = shown.map(Number)
  // Some engines call the hour after midnight 24.
  return moment.utc(Date.UTC(year, month - 1, day, hour % 24, minute))
}

export function dayIn(instant: number, timeZone: string): Day {
  return wallClock(instant, timeZone).format(DAY_FORMAT)
}

/** A run belongs to the day on which it started, where it started. */
export function dayOfRun({ startedAt, timeZone }: { startedAt: string; timeZone: string }): Day {
  return dayIn(Date.parse(startedAt), timeZone)
}

/** When a wall clock in the zone first shows `time` (HH:mm) on `day`, or jumps over it. */
export function instantAt(day: Day, time: string, timeZone: string): number {
  const wanted = Date.parse(`${day}T${time}:00Z`)
  const shownAt = (instant: number) => wallClock(instant, timeZone).valueOf()
  // Around a clock change two offsets compete: that of the day before and that of the day after.
  const withOffsetOf = (near: number) => wanted - (shownAt(near) - near)
  const before = withOffsetOf(wanted - DAY_MS)
  const after = withOffsetOf(wanted + DAY_MS)
  return shownAt(before) !== wanted && shownAt(after) === wanted ? after : before
}

export function addDays(day: Day, days: number): Day {
  return moment.utc(day).add(days, 'days').format(DAY_FORMAT)
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

export function dayOfYear(day: Day): number {
  return moment.utc(day).dayOfYear()
}

/** Numbers the ISO weeks consecutively. Day zero, 1 January 1970, was a Thursday. */
export function weekNumber(day: Day): number {
  return Math.floor((Date.parse(day) / DAY_MS + 3) / 7)
}

/** Monday to Sunday. */
export function daysOfWeek(day: Day): Day[] {
  const monday = moment.utc(day).startOf('isoWeek').format(DAY_FORMAT)
  return Array.from({ length: 7 }, (_, offset) => addDays(monday, offset))
}
