import { createMmkvLog } from './mmkvLog'

/** All that could be read from a phone's files, with what was removed but not yet written over. */
export const textOnDisk = (phone) =>
  [...phone.disk.values()]
    .flatMap((values) => [...values, values.file?.bytes.toString() ?? []].flat())
    .join('\n')
    .replace(/[\0 ]{8,}/g, ' ')

/** The keys of the app's own values in one file, if it exists. */
export const keysIn = (phone, id) =>
  phone.disk.has(id) ? [...phone.disk.get(id).keys()].filter((key) => key !== 'wiped') : undefined

/** Puts a fixture's files on a phone. */
export function loadDisk(phone, files) {
  for (const [id, values] of Object.entries(files)) {
    phone.disk.set(id, new Map(Object.entries(values)))
    createMmkvLog(phone.disk.get(id), phone.pageBytes)
  }
}

/** The files as they are now, bytes and all. */
export function copyOfDisk({ disk }) {
  const copyOf = (values) =>
    Object.assign(new Map(values), {
      file: values.file && { ...values.file, bytes: Buffer.from(values.file.bytes) },
    })
  return new Map([...disk].map(([id, values]) => [id, copyOf(values)]))
}
