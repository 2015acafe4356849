import { getDocumentAsync } from 'expo-document-picker'
import type { View } from 'react-native'
import type { PickedFile } from './files'

export const removeSharedFiles = () => {}

function download(name: string, href: string) {
  Object.assign(document.createElement('a'), { href, download: name }).click()
}

export async function shareGpx(name: string, xml: string) {
  download(name, URL.createObjectURL(new Blob([xml], { type: 'application/gpx+xml' })))
}

export async function sharePicture(
  name: string,
  view: View,
  size: { width: number; height: number },
) {
  const svg = (view as unknown as HTMLElement).querySelector('svg')
  if (!svg) throw new Error('There is no picture to share')
  const image = new Image()
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`
  await image.decode()
  const canvas = Object.assign(document.createElement('canvas'), size)
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height)
  download(name, canvas.toDataURL('image/png'))
}

export async function withPickedFile<T>(read: (file: PickedFile) => Promise<T>): Promise<T | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? []
  return asset?.file ? read(asset.file) : null
}
