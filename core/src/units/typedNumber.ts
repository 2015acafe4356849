/**
 * A number as people type it, with a decimal point or comma. NaN if it is none, or if it could as
 * well be thousands, like "1,000". Given the reader's `decimalMark`, "42.195" is beyond doubt.
 */
export function readTypedNumber(text: string, decimalMark?: string): number {
  const typed = text.trim()
  const mark = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(typed)?.[1]
  const couldBeThousands = mark && (mark !== decimalMark || typed.endsWith('0'))
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(typed) && !couldBeThousands
    ? Number(typed.replace(',', '.'))
    : NaN
}
