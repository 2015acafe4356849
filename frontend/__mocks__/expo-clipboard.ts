import { currentPhone } from '../testing/phone'

const phone = currentPhone()

export async function setStringAsync(text) {
  phone.clipboard = text
  return true
}
