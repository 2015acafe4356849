import { FileError } from '@relaxed/core/files/fileError'
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker'
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system'
import { copyAsync } from 'expo-file-system/legacy'
import { Platform } from 'react-native'
import type { PickedFiles } from './fileTypes'

/** Where the picker puts its copies. */
const copiesFolder = () => new Directory(Paths.cache, 'DocumentPicker')

/** The choices whose copies are still needed. */
const inUse = new Set<unknown>()

/** An import that was killed leaves its copies behind. */
export function removePickedFiles() {
  const folder = copiesFolder()
  if (!inUse.size && folder.exists) folder.delete()
}

// Android's picker would copy on the main thread, which a large archive freezes. Nor can its
// address be read in place, since a cloud provider's file allows no seeking.
const copiesItself = () => Platform.OS !== 'android'

async function copyOf(uri: string, name = 'picked'): Promise<File> {
  if (copiesItself()) return new File(uri)
  copiesFolder().create({ idempotent: true })
  const copy = new File(copiesFolder(), name)
  // `File.copy` makes an empty file of one that its provider streams.
  await copyAsync({ from: uri, to: copy.uri })
  return copy
}

/** Lets the user pick files, which are to be read one by one. Null if they cancel. */
export async function pickFiles(): Promise<PickedFiles | null> {
  let open: { uri: string; handle: FileHandle } | undefined
  function close() {
    open?.handle.close()
    open = undefined
  }

  async function sourceOf({ uri, name, size }: DocumentPickerAsset, index: number) {
    // A provider that streams a file may not know its size, which then only a copy shows.
    const earlyCopy = size ? undefined : await copyOf(uri, `early-${index}`).catch(() => undefined)
    return {
      name,
      // One that could not be copied is still read, so that it is reported as such, not as empty.
      size: size || (earlyCopy?.size ?? 1),
      async read(offset: number, length: number) {
        try {
          if (open?.uri !== uri) {
            close()
            const copy = earlyCopy ?? (await copyOf(uri))
            open = { uri, handle: copy.open(FileMode.ReadOnly) }
          }
          open.handle.offset = offset
          return open.handle.readBytes(length)
        } catch {
          throw new FileError('cannotOpen')
        }
      },
    }
  }

  function release() {
    inUse.delete(release)
    close()
    removePickedFiles()
  }

  removePickedFiles()
  inUse.add(release)
  let files
  try {
    // Phones disagree on these formats' media types, so every file is offered.
    const options = { multiple: true, copyToCacheDirectory: copiesItself() }
    const { assets } = await getDocumentAsync(options)
    files = assets && (await Promise.all(assets.map(sourceOf)))
    return files && { files, release }
  } finally {
    if (!files) release()
  }
}
