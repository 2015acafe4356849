/** A calendar day, as YYYY-MM-DD. */
export type Day = string

export const LATEST_INSTANT = Date.UTC(10000, 0) - 1
export const DAY_MS = 86_400_000

const utcDay = (instant: number): Day => new Date(instant).toISOString().replace(/T.*/, '')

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

/** Files and other phones may name a zone that this one lacks. */
export const knownTimeZone = (name?: string | null) => (name && isTimeZone(name) ? name : undefined)

/** What a wall clock in the zone shows at an instant, as the instant when UTC shows that. */
function wallClock(instant: number, timeZone: string): number {
  const shown = formatterFor(timeZone).format(instant).match(/\d+/g) ?? []
  const [month = 1, day, year = 0, hour = 0, minute] = shown.map(Number)
  // Some engines call the hour after midnight 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute)
}

export function dayIn(instant: number, timeZone: string): Day {
  return utcDay(wallClock(instant, timeZone))
}

export function hourIn(instant: number, timeZone: string): number {
  return new Date(wallClock(instant, timeZone)).getUTCHours()
}

/** As HH:mm. */
export function timeIn(instant: number, timeZone: string): string {
  return new Date(wallClock(instant, timeZone)).toISOString().slice(-13, -8)
}

/** A run belongs to the day on which it started, where it started. */
export function dayOfRun({ startedAt, timeZone }: { startedAt: string; timeZone: string }): Day {
  return dayIn(Date.parse(startedAt), timeZone)
}

/** When a wall clock in the zone first shows `time` (HH:mm) on `day`, or jumps over it. */
export function instantAt(day: Day, time: string, timeZone: string): number {
  const wanted = Date.parse(`${day}T${time}:00Z`)
  const shownAt = (instant: number) => wallClock(instant, timeZone)
  // Around a clock change two offsets compete: that of the day before and that of the day after.
  const withOffsetOf = (near: number) => wanted - (shownAt(near) - near)
  const before = withOffsetOf(wanted - DAY_MS)
  const after = withOffsetOf(wanted + DAY_MS)
  return shownAt(before) !== wanted && shownAt(after) === wanted ? after : before
}

export function addDays(day: Day, days: number): Day {
  return utcDay(Date.parse(day) + days * DAY_MS)
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

export function dayOfYear(day: Day): number {
  return daysBetween(`${day.slice(0, 4)}-01-01`, day) + 1
}

/** Numbers the ISO weeks consecutively. Day zero, 1 January 1970, was a Thursday. */
export function weekNumber(day: Day): number {
  return Math.floor((Date.parse(day) / DAY_MS + 3) / 7)
}

/** Monday to Sunday. */
export function daysOfWeek(day: Day): Day[] {
  const monday = utcDay((7 * weekNumber(day) - 3) * DAY_MS)
  return Array.from({ length: 7 }, (_, offset) => addDays(monday, offset))
}
