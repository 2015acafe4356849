import { blobSource } from '@relaxed/core/files/bytes/byteSource'
import { getDocumentAsync } from 'expo-document-picker'
import type { PickedFiles } from './fileTypes'

export async function pickFiles(): Promise<PickedFiles | null> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false })
  const files = assets?.flatMap(({ name, file }) => (file ? blobSource(name, file) : []))
  return files ? { files, release() {} } : null
}
