import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { PixelRatio, Platform, type View } from 'react-native'
import { captureRef } from 'react-native-view-shot'

export interface PickedFile {
  size: number
  text(): Promise<string>
}

const sharedFolder = () => new Directory(Paths.cache, 'shared')

/** A shared file must outlive the share sheet, so it is removed at the next share or deletion. */
export function removeSharedFiles() {
  const folder = sharedFolder()
  if (folder.exists) folder.delete()
}

function share(
  name: string,
  content: string,
  encoding: 'utf8' | 'base64',
  type: { mimeType: string; UTI: string },
) {
  removeSharedFiles()
  const file = new File(sharedFolder(), name)
  file.create({ intermediates: true })
  file.write(content, { encoding })
  return shareAsync(file.uri, type)
}

export async function shareGpx(name: string, xml: string) {
  await share(name, xml, 'utf8', { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' })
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
  await share(name, png, 'base64', { mimeType: 'image/png', UTI: 'public.png' })
}

/** Lets the user pick a file and hands it to `read`. Null if they cancel. */
export async function withPickedFile<T>(read: (file: PickedFile) => Promise<T>): Promise<T | null> {
  // Phones disagree on GPX's media type, so every file is offered.
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? []
  if (!asset) return null
  const copy = new File(asset.uri)
  try {
    return await read(copy)
  } finally {
    copy.delete()
  }
}
