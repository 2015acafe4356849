/**
 * A number as people type it, with a decimal point or comma. NaN if it is none, or if it could
 * as well be a thousand as one, like "1,000".
 */
export function readTypedNumber(text: string): number {
  const typed = text.trim()
  const couldBeThousands = /^[1-9]\d{0,2}[.,]\d{3}$/.test(typed)
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(typed) && !couldBeThousands
    ? Number(typed.replace(',', '.'))
    : NaN
}
