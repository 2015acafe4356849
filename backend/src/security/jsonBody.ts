const QUOTE = 0x22
const BACKSLASH = 0x5c
const COMMA = 0x2c
const LIST = 0x5b
const OBJECT = 0x7b

/** Parsed, an empty object takes twenty times its text, so size alone does not bound a body. */
export interface JsonLimits {
  containers: number
  values: number
}

/** Gives a function that takes a body's chunks in order, and says whether it is still within limits. */
export function jsonCounter(limits: JsonLimits) {
  let left = { ...limits, inText: false, skip: 0 }
  return (bytes: Uint8Array): boolean => {
    let { containers, values, inText, skip: i } = left
    const hasEscapes = bytes.includes(BACKSLASH)
    for (; i < bytes.length; i++) {
      // Packed points are one long text.
      if (inText && !hasEscapes) {
        const end = bytes.indexOf(QUOTE, i)
        i = end < 0 ? bytes.length - 1 : end
      }
      const byte = bytes[i]
      if (byte === QUOTE) inText = !inText
      else if (inText) i += Number(byte === BACKSLASH)
      else if (byte === COMMA) values--
      else if (byte === LIST || byte === OBJECT) containers--
    }
    left = { containers, values, inText, skip: i - bytes.length }
    return containers >= 0 && values >= 0
  }
}
