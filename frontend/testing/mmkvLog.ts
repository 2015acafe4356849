// The bytes of an MMKV file, after MMKV_IO.cpp in MMKV 2.4.1. Nothing ever clears a byte: it is
// written over, or cut off the end of the file.

const entryOf = (key, value) => `\n${key}\t${value}`

/** Keeps `values.file` in step with the map. A page is 16 KB on iOS, and often 4 KB on Android. */
export function createMmkvLog(values, pageBytes = 16_384) {
  const liveText = () => [...values].map((entry) => entryOf(...entry)).join('')
  const isNew = !values.file
  const file = (values.file ??= { bytes: Buffer.alloc(pageBytes), used: 0 })

  function resize(size) {
    if (size !== file.bytes.length) file.bytes = Buffer.concat([file.bytes], size)
  }

  /** Moves the live values to the front, and doubles the file until there is room to spare. */
  function makeRoomFor(size) {
    const text = liveText()
    const [needed, count] = [Buffer.byteLength(text) + size, values.size + 1]
    const wanted = needed + Math.ceil(needed / count) * Math.max(8, Math.floor(count / 2))
    let fileSize = file.bytes.length
    while (wanted >= fileSize) fileSize *= 2
    resize(fileSize)
    file.used = file.bytes.write(text)
  }

  if (isNew && values.size) makeRoomFor(0)

  return {
    usedBytes: () => file.used,
    append(key, value) {
      const entry = entryOf(key, value)
      const size = Buffer.byteLength(entry)
      if (size >= file.bytes.length - file.used) makeRoomFor(size)
      file.used += file.bytes.write(entry, file.used)
    },
    clear() {
      resize(pageBytes)
      file.used = 0
    },
    trim() {
      if (file.bytes.length === pageBytes) return
      file.used = file.bytes.write(liveText())
      let fileSize = file.bytes.length
      while (fileSize > (file.used + 4) * 2) fileSize /= 2
      resize(Math.max(fileSize, pageBytes))
    },
  }
}
