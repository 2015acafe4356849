// Hermes has no plural rules of its own.
import 'intl-pluralrules'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { deviceLanguage } from '../device/locale'
import { declareLanguage } from '../device/page'
import { en } from './en'
import { dailyMessages as english } from './en/dailyMessages'
import { es } from './es'
import { dailyMessages as spanish } from './es/dailyMessages'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const DAILY_MESSAGES = { en: english, es: spanish }

export const i18n = createInstance()

i18n.on('languageChanged', declareLanguage)

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: deviceLanguage(),
  initAsync: false,
  // React shows every string as text, so escaping would only garble names.
  interpolation: { escapeValue: false },
})

/** Android lets the language change while the app is running. */
export function followDeviceLanguage() {
  if (i18n.language !== deviceLanguage()) void i18n.changeLanguage(deviceLanguage())
}
