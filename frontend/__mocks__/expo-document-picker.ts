import { currentPhone } from '../testing/phone'

const phone = currentPhone()

export async function getDocumentAsync() {
  if (phone.pickedFile === null) return { canceled: true, assets: null }
  const uri = 'file:///cache/DocumentPicker/copy.gpx'
  phone.files.set(uri, Buffer.from(phone.pickedFile))
  return { canceled: false, assets: [{ uri }] }
}
