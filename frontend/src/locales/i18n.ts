// Hermes has no plural rules of its own.
import 'intl-pluralrules'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { deviceLanguage } from '../device/locale'
import { declareLanguage } from '../device/screen/page'
import { LANGUAGES, TEXTS, type Language } from '@relaxed/core/words/languages'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof TEXTS.en.app }
  }
}

/** Loaded when the language is first spoken. */
const wordsOf = (language: Language) => ({
  get translation() {
    return TEXTS[language].app
  },
})

export const i18n = createInstance()

i18n.on('languageChanged', declareLanguage)

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map((name) => [name, wordsOf(name)])),
  lng: deviceLanguage(),
  initAsync: false,
  // React shows every string as text, so escaping would only garble names.
  interpolation: { escapeValue: false },
})

/** Android lets the language change while the app is running. */
export function followDeviceLanguage() {
  if (i18n.language !== deviceLanguage()) void i18n.changeLanguage(deviceLanguage())
}
