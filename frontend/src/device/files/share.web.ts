import type { View } from 'react-native'
import { FILE_TYPES, type FillFile } from './fileTypes'

/** The address of the last download, which holds its bytes in memory until it is revoked. */
let lastUrl: string | undefined

export function removeSharedFiles() {
  if (lastUrl) URL.revokeObjectURL(lastUrl)
}

function download(name: string, href: string) {
  const link = document.createElement('a')
  link.href = href
  link.download = name
  link.click()
}

export async function shareFile(name: string, type: keyof typeof FILE_TYPES, fill: FillFile) {
  const parts: Uint8Array<ArrayBuffer>[] = []
  await fill((bytes) => void parts.push(bytes.slice()))
  removeSharedFiles()
  lastUrl = URL.createObjectURL(new Blob(parts, { type: FILE_TYPES[type].mimeType }))
  download(name, lastUrl)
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
  const canvas = document.createElement('canvas')
  canvas.width = size.width
  canvas.height = size.height
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height)
  download(name, canvas.toDataURL('image/png'))
}
