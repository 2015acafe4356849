import { knownTimeZone } from '@relaxed/core/calendar'
import { getCalendars, getLocales } from 'expo-localization'
import { chooseLanguage } from '@relaxed/core/words/languages'

export const deviceLanguage = () =>
  chooseLanguage(getLocales().map(({ languageCode }) => languageCode))

export const deviceRegion = () => getLocales()[0].regionCode

/** Asked of the system each time, since Hermes keeps the old zone after travel. */
export const deviceTimeZone = () => knownTimeZone(getCalendars()[0].timeZone) ?? 'UTC'
