import { Refusal } from '../api'

const [QUOTE, BACKSLASH, COMMA, LIST, OBJECT] = Buffer.from('"\\,[{')

/** Parsed, an empty object takes twenty times its text, so size alone does not bound a body. */
export interface JsonLimits {
  containers: number
  values: number
}

function isWithin(bytes: Uint8Array, limits: JsonLimits): boolean {
  let { containers, values } = limits
  let inText = false
  for (let i = 0; i < bytes.length; i++) {
    const byte = bytes[i]
    if (byte === QUOTE) inText = !inText
    else if (inText) i += Number(byte === BACKSLASH)
    else if (byte === COMMA && --values < 0) return false
    else if ((byte === LIST || byte === OBJECT) && --containers < 0) return false
  }
  return true
}

/** Null unless the body would be too costly to parse. */
export const refusalOfJson = (bytes: Uint8Array, limits: JsonLimits, limitInWords: string) =>
  isWithin(bytes, limits) ? null : new Refusal('invalid_request', limitInWords)
