import { currentPhone } from '../testing/phone'

const phone = currentPhone()
const tags = new Set()

/** As ExpoKeepAwakeManager.kt does, it sets the window's flag only for the first tag. */
export async function activateKeepAwakeAsync(tag) {
  if (!tags.size) phone.process.screenKeptOn = true
  tags.add(tag)
}

export async function deactivateKeepAwake(tag) {
  if (tags.delete(tag) && !tags.size) phone.process.screenKeptOn = false
}
