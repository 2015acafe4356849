import { currentPhone } from '../testing/phone'

const phone = currentPhone()

export async function shareAsync(uri, { mimeType }) {
  if (!uri.startsWith('file://') || !phone.files.has(uri))
    throw new Error('Only local file URLs are supported')
  phone.shared.push({ uri, mimeType, content: String(phone.files.get(uri)) })
}
