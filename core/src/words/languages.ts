import { en } from './en'
import { dailyMessages as enDaily } from './en/dailyMessages'
import { server as enServer } from './en/server'
import { es } from './es'
import { dailyMessages as esDaily } from './es/dailyMessages'
import { server as esServer } from './es/server'

/** The one list of languages. With getters, the app loads only the one that it speaks. */
export const TEXTS = {
  get en() {
    return { app: en, dailyMessages: enDaily, server: enServer }
  },
  get es() {
    return { app: es, dailyMessages: esDaily, server: esServer }
  },
}

export type Language = keyof typeof TEXTS

export const LANGUAGES = Object.keys(TEXTS) as Language[]

/** The first of someone's languages that the app speaks, from tags such as `es` or `es-MX`. */
export function chooseLanguage(tags: (string | null | undefined)[]): Language {
  const spoken = tags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag?.trim().toLowerCase().split(/[-_;]/)[0]),
  )
  return spoken[0] ?? 'en'
}
