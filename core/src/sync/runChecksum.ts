// A phone and the server each add these up over an account's runs. Equal sums show that the server
// still holds what it confirmed, which a cursor cannot once the server has been restored.

interface Version {
  updatedAt: string | number
  endedAt: string | number
  visibility: string
  note: string | null
}

/** FNV-1a, in 32 bits. */
function hash(text: string): number {
  let value = 0x811c9dc5
  for (let i = 0; i < text.length; i++) value = Math.imul(value ^ text.charCodeAt(i), 0x01000193)
  return value >>> 0
}

export function checksumOfRun(id: string, { updatedAt, endedAt, visibility, note }: Version) {
  return hash([+new Date(updatedAt), +new Date(endedAt), visibility, note, id].join(' '))
}

export const checksumOfDeletion = (id: string) => hash(id)

export const sumOfChecksums = (checksums: number[]) =>
  checksums.reduce((sum, checksum) => (sum + checksum) >>> 0, 0)
