import { toByteArray } from 'base64-js'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { PixelRatio, Platform, type View } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { FILE_TYPES, type FillFile } from './fileTypes'
import { removePickedFiles } from './pick'

const sharedFolder = () => new Directory(Paths.cache, 'shared')

/** The files being written, which a run deleted or shared meanwhile must not take away. */
const unfinished = new Set<string>()

/** A shared file must outlive the share sheet, so it is removed at the next share or deletion. */
export function removeSharedFiles() {
  const folder = sharedFolder()
  if (folder.exists) for (const file of folder.list()) if (!unfinished.has(file.name)) file.delete()
  removePickedFiles()
}

/** Writes a file in parts, and offers it in the share sheet. If `fill` fails, nothing is left. */
export async function shareFile(name: string, type: keyof typeof FILE_TYPES, fill: FillFile) {
  removeSharedFiles()
  const file = new File(sharedFolder(), name)
  file.create({ intermediates: true })
  const handle = file.open(FileMode.WriteOnly)
  unfinished.add(name)
  try {
    await fill((bytes) => handle.writeBytes(bytes))
  } catch (error) {
    file.delete()
    throw error
  } finally {
    unfinished.delete(name)
    handle.close()
  }
  await shareAsync(file.uri, FILE_TYPES[type])
}

export async function sharePicture(
  name: string,
  view: View,
  size: { width: number; height: number },
) {
  // iOS takes this size in points, and Android in pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1
  const [width, height] = [size.width / scale, size.height / scale]
  const png = await captureRef(view, { format: 'png', result: 'base64', width, height })
  await shareFile(name, 'png', (write) => write(toByteArray(png)))
}
