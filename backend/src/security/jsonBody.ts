const [QUOTE, BACKSLASH, COMMA, LIST, OBJECT] = Buffer.from('"\\,[{')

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
    for (; i < bytes.length; i++) {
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
