/** MMKV puts the file's name, and a backslash, before each key. */
export function storageNames(): string[] {
  return [...new Set(Object.keys(localStorage).map((key) => key.replace(/\\.*/s, '')))]
}
