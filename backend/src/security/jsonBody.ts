const QUOTE = 0x22
const BACKSLASH = 0x5c
const COMMA = 0x2c
const COLON = 0x3a
const LIST = 0x5b
const OBJECT = 0x7b
const OBJECT_END = 0x7d

/** Each bad key costs far more to parse and report than a value does. */
const MOST_FIELDS = 1000
export const TOO_MANY_FIELDS = 'An object has at most 1,000 fields'

/** Parsed, an empty object takes twenty times its text, so size alone does not bound a body. */
export interface JsonLimits {
  containers: number
  values: number
}

/** Gives a function that takes a body's chunks in order, and names the limit that it has passed. */
export function jsonCounter(limits: JsonLimits) {
  let left = { ...limits, inText: false, skip: 0 }
  /** For each object that is open, its fields so far. */
  const fields: number[] = []
  return (bytes: Uint8Array): 'values' | 'fields' | undefined => {
    let { containers, values, inText, skip: i } = left
    const hasEscapes = bytes.includes(BACKSLASH)
    for (; i < bytes.length && containers >= 0; i++) {
      // Packed points are one long text.
      if (inText && !hasEscapes) {
        const end = bytes.indexOf(QUOTE, i)
        i = end < 0 ? bytes.length - 1 : end
      }
      const byte = bytes[i]
      if (byte === QUOTE) inText = !inText
      else if (inText) i += Number(byte === BACKSLASH)
      else if (byte === COMMA) values--
      else if (byte === COLON) {
        const count = (fields.pop() ?? 0) + 1
        if (count > MOST_FIELDS) return 'fields'
        fields.push(count)
      } else if (byte === OBJECT_END) fields.pop()
      else if (byte === LIST || byte === OBJECT) {
        containers--
        if (byte === OBJECT) fields.push(0)
      }
    }
    left = { containers, values, inText, skip: i - bytes.length }
    return containers >= 0 && values >= 0 ? undefined : 'values'
  }
}
