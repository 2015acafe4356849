import { Directory, Paths } from 'expo-file-system'

/** The name of every storage file. MMKV cannot list them, but keeps them all in this folder. */
export function storageNames(): string[] {
  return new Directory(Paths.document, 'mmkv').list().map(({ name }) => name)
}
