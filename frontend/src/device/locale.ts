import { isTimeZone } from '@relaxed/core/calendar'
import { getCalendars, getLocales } from 'expo-localization'

const LANGUAGES = ['en', 'es'] as const

/** The first of the phone's languages that the app speaks. */
export function deviceLanguage() {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((name) => name === languageCode),
  )
  return spoken[0] ?? 'en'
}

export const deviceRegion = () => getLocales()[0].regionCode

/** Asked of the system each time, since Hermes keeps the old zone after travel. */
export function deviceTimeZone(): string {
  const { timeZone } = getCalendars()[0]
  return timeZone && isTimeZone(timeZone) ? timeZone : 'UTC'
}
