import type { NamedSource } from '@relaxed/core/files/bytes/byteSource'
import { FileError } from '@relaxed/core/files/fileError'
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker'
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system'
import { Platform } from 'react-native'

/** Where the picker puts its copies. */
const copiesFolder = () => new Directory(Paths.cache, 'DocumentPicker')

let reading = false

/** An import that was killed leaves its copies behind. */
export function removePickedFiles() {
  const folder = copiesFolder()
  if (!reading && folder.exists) folder.delete()
}

// Android's picker would copy on the main thread, which a large archive freezes. Nor can its
// address be read in place, since a cloud provider's file allows no seeking.
const copiesItself = () => Platform.OS !== 'android'

async function copyOf(uri: string): Promise<File> {
  if (copiesItself()) return new File(uri)
  copiesFolder().create({ idempotent: true })
  const copy = new File(copiesFolder(), 'picked')
  await new File(uri).copy(copy, { overwrite: true })
  return copy
}

/** Lets the user pick files and hands them to `read`, to be read one by one. Null if they cancel. */
export async function withPickedFiles<T>(
  read: (files: NamedSource[]) => Promise<T>,
): Promise<T | null> {
  let open: { uri: string; handle: FileHandle } | undefined
  function close() {
    open?.handle.close()
    open = undefined
  }
  const sourceOf = ({ uri, name, size }: DocumentPickerAsset): NamedSource => ({
    name,
    size: size ?? new File(uri).size,
    async read(offset, length) {
      try {
        if (open?.uri !== uri) {
          close()
          open = { uri, handle: (await copyOf(uri)).open(FileMode.ReadOnly) }
        }
        open.handle.offset = offset
        return open.handle.readBytes(length)
      } catch {
        throw new FileError('cannotOpen')
      }
    },
  })

  removePickedFiles()
  reading = true
  try {
    // Phones disagree on these formats' media types, so every file is offered.
    const options = { multiple: true, copyToCacheDirectory: copiesItself() }
    const { assets } = await getDocumentAsync(options)
    return assets && (await read(assets.map(sourceOf)))
  } finally {
    reading = false
    close()
    removePickedFiles()
  }
}
