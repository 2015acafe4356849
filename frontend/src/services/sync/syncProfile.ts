import { missingBadges } from '@relaxed/core/badges'
import { profileSchema } from '@relaxed/core/schemas/profile'
import { badgesSlot, profileEditsSlot, profileSlot } from '../../storage/profile'
import { getMe, patchMe, putBadges } from '../meService'
import { isRefusal } from './pushRuns'

export async function syncProfile() {
  const edits = profileEditsSlot.read()
  const patchOrDrop = () =>
    patchMe(edits).catch((error: unknown) => {
      if (isRefusal(error)) return getMe()
      throw error
    })
  const hasEdits = Object.keys(edits).length > 0
  const user = await (hasEdits ? patchOrDrop() : getMe())
  // Edits made meanwhile go with the next pass, and a profile not yet filled in has nothing to give.
  if (profileEditsSlot.read() !== edits || !user.onboarded) return
  profileSlot.write(profileSchema.parse(user))
  if (hasEdits) profileEditsSlot.write({})
}

export async function syncBadges() {
  const { badges } = await putBadges(badgesSlot.read())
  const earnedMeanwhile = missingBadges(badges, badgesSlot.read())
  badgesSlot.write([...badges, ...earnedMeanwhile])
}
