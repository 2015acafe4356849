/** All that could be read from a phone's files, with what was removed but not yet compacted away. */
export const textOnDisk = (phone) =>
  [...phone.disk.values()]
    .flatMap((values) => [...values, values.leftovers ?? []].flat())
    .join('\n')

/** Puts a fixture's files on a phone. */
export function loadDisk(phone, files) {
  for (const [id, values] of Object.entries(files))
    phone.disk.set(id, new Map(Object.entries(values)))
}
