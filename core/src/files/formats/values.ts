/** Apps that format numbers by the phone's language write decimal commas. */
export const numberOf = (text = '') => (text.trim() ? Number(text.replace(',', '.')) : NaN)

const PLAIN_UTC_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/
const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))?\s*(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i

/** Times are UTC unless they say otherwise. Engines agree only on the plainest form. */
export function timeOf(text: string): number {
  if (PLAIN_UTC_TIME.test(text)) return Date.parse(text)
  const [, day, time, fraction = '', hours, minutes = '00'] = ISO_TIME.exec(text.trim()) ?? []
  const zone = hours ? `${hours}:${minutes}` : 'Z'
  return day ? Date.parse(`${day}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`) : NaN
}
