import type { Day } from '@relaxed/core/calendar'
import { formatDay, formatInstant, needsYear } from '../../../locales/format'
import type { RunEntry } from '../../../stores/savedRun'

type LastRun = Pick<RunEntry, 'day' | 'startedAt'>

/** No place is looked up, so an area goes by its last run: the month, or as much more as tells it apart. */
export function areaNames(lastRuns: LastRun[], today: Day, timeZone: string): string[] {
  const candidates = lastRuns.map(({ day, startedAt }) => {
    const withYear = needsYear(day, today)
    const date = formatDay(day, withYear ? 'dated' : 'dayAndMonth')
    return [
      formatDay(day, withYear ? 'shortMonth' : 'shortMonthName'),
      date,
      `${date}, ${formatInstant(startedAt, timeZone, 'time')}`,
    ] as const
  })
  const isUnique = (name: string) =>
    candidates.flat().filter((other) => other === name).length === 1
  return candidates.map((names) => names.find(isUnique) ?? names[2])
}
