import { missingBadges } from '@relaxed/core/badges'
import { profileSchema } from '@relaxed/core/schemas/profile'
import { storedBadges, storedProfileEdits, storedProfile } from '../../storage/profile'
import { getMe, patchMe, putBadges } from '../meService'
import { isRefusal } from './pushRuns'

export async function syncProfile() {
  const edits = storedProfileEdits.read()
  const patchOrDrop = () =>
    patchMe(edits).catch((error: unknown) => {
      if (isRefusal(error)) return getMe()
      throw error
    })
  const hasEdits = Object.keys(edits).length > 0
  const user = await (hasEdits ? patchOrDrop() : getMe())
  // Edits made meanwhile go with the next pass, and a profile not yet filled in has nothing to give.
  if (storedProfileEdits.read() !== edits || !user.onboarded) return
  storedProfile.write(profileSchema.parse(user))
  if (hasEdits) storedProfileEdits.write({})
}

export async function syncBadges() {
  const { badges } = await putBadges(storedBadges.read())
  const earnedMeanwhile = missingBadges(badges, storedBadges.read())
  storedBadges.write([...badges, ...earnedMeanwhile])
}
