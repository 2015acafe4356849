import { blobSource, type NamedSource } from '@relaxed/core/files/bytes/byteSource'
import { getDocumentAsync } from 'expo-document-picker'

export async function withPickedFiles<T>(
  read: (files: NamedSource[]) => Promise<T>,
): Promise<T | null> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false })
  return assets && read(assets.flatMap(({ name, file }) => (file ? blobSource(name, file) : [])))
}
