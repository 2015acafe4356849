/** MMKV puts the file's name, and a backslash, before each key. */
export function storageFileNames(): string[] {
  return [...new Set(Object.keys(localStorage).map((key) => key.replace(/\\.*/s, '')))]
}
