import { currentPhone } from '../testing/phone'

const phone = currentPhone()

/** The user picks `phone.pickedFiles`, which has each file's content by its name, or cancels. */
export async function getDocumentAsync({ multiple, copyToCacheDirectory }) {
  if (!phone.pickedFiles) return { canceled: true, assets: null }
  const assets = Object.entries(phone.pickedFiles).map(([name, content], i) => {
    const size = Buffer.byteLength(content)
    if (phone.os === 'android' && !copyToCacheDirectory)
      return {
        name,
        size: phone.provider.knowsSize ? size : null,
        uri: `content://documents/${encodeURIComponent(name)}`,
      }
    const uri = `file:///${copyToCacheDirectory ? 'cache/DocumentPicker' : 'tmp/Inbox'}/${i}`
    phone.files.set(uri, Buffer.from(content))
    return { name, size, uri }
  })
  return { canceled: false, assets: multiple ? assets : assets.slice(0, 1) }
}
