import { currentPhone } from '../testing/phone'

const phone = currentPhone()

export const getLocales = () => [{ languageCode: phone.language, regionCode: phone.region }]
export const getCalendars = () => [{ timeZone: phone.timeZone }]
