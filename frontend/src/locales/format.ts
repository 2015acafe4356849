import { daysBetween, type Day } from '@relaxed/core/calendar'
import { MIN_RUN_M } from '@relaxed/core/track/figures'
import { METRES_PER_UNIT, type Units } from '@relaxed/core/units/units'
import { weightIn, type WeightUnit } from '@relaxed/core/units/weight'
import { deviceRegion } from '../device/locale'
import { i18n } from './i18n'

// Making a formatter is slow on a phone, and a list uses one for every row.
const formatters = new Map<string, { format(value: number): string }>()

function formatWith(
  name: string,
  value: number,
  make: (locale: string) => { format(value: number): string },
) {
  const key = `${i18n.language} ${name}`
  const formatter =
    formatters.get(key) ?? make([i18n.language, deviceRegion()].filter(Boolean).join('-'))
  formatters.set(key, formatter)
  return formatter.format(value)
}

export function formatNumber(value: number, most = 0, least = most): string {
  const digits = { maximumFractionDigits: most, minimumFractionDigits: least }
  return formatWith(`${least}-${most}`, value, (locale) => new Intl.NumberFormat(locale, digits))
}

export const formatWeight = (unit: WeightUnit, kg: number) => formatNumber(weightIn(unit, kg), 2, 0)

export function distanceIn(units: Units, metres: number, digits = 2) {
  const distance = metres / METRES_PER_UNIT[units]
  // Rounding up would show a run as long enough to save before it is.
  const roundedDown = Math.floor(distance * 10 ** digits) / 10 ** digits
  return formatNumber(metres < MIN_RUN_M ? roundedDown : distance, digits)
}

export const formatDistance = (units: Units, metres: number, digits = 2) =>
  `${distanceIn(units, metres, digits)} ${units}`

/** To the nearest minute, in words that a screen reader can say. */
export function formatMinutes(seconds: number): string {
  const total = Math.round(seconds / 60)
  const [hours, minutes] = [Math.floor(total / 60), total % 60]
  return hours
    ? i18n.t('run.hoursAndMinutes', { hours, minutes })
    : i18n.t('run.minutes', { minutes })
}

const DATE_STYLES = {
  initial: { weekday: 'narrow' },
  weekday: { weekday: 'long' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  dated: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  monthName: { month: 'long' },
  shortMonth: { month: 'short', year: 'numeric' },
  shortMonthName: { month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  datedMoment: {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
  time: { hour: 'numeric', minute: '2-digit' },
  moment: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

type DateStyle = keyof typeof DATE_STYLES

export function formatInstant(instant: number, timeZone: string, style: DateStyle): string {
  return formatWith(
    `${style} ${timeZone}`,
    instant,
    (locale) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone }),
  )
}

export const formatDayInSentence = (day: Day, style: DateStyle) =>
  formatInstant(Date.parse(day), 'UTC', style)

export function formatDay(day: Day, style: DateStyle): string {
  const text = formatDayInSentence(day, style)
  // Spanish writes months and weekdays in lower case, but these begin a line.
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** Whether a month's name alone could mean either of two years. */
export const needsYear = (day: Day, today: Day) => daysBetween(day, today) >= 300

/** `time` is HH:mm. */
export const formatTimeOfDay = (time: string) =>
  formatInstant(Date.parse(`2000-01-01T${time}:00Z`), 'UTC', 'time')
