import type { Preferences } from '@relaxed/core/schemas/preferences'
import type { Profile } from '@relaxed/core/schemas/profile'
import {
  dateEdits,
  editsFillingBlanks,
  fieldsIn,
  withEdits,
  type ProfileEdits,
} from '@relaxed/core/sync/profileEdits'
import type { Owner } from './createServices'

function storeEdits(owner: Owner, edits: ProfileEdits) {
  if (!fieldsIn(edits).length) return
  owner.profile.write({ ...withEdits(owner.profile.read(), edits), isUnsent: true })
  void owner.sync()
}

/** Give only the fields that were edited: the others may have changed on another phone. */
export const editProfile = (owner: Owner, changes: Partial<Profile>) =>
  storeEdits(owner, dateEdits(changes, owner.profile.read().editedAt, Date.now()))

/** For a new profile, which another phone may have filled in meanwhile. */
export const keepDefaults = (owner: Owner, defaults: Partial<Profile>) =>
  storeEdits(owner, editsFillingBlanks(defaults, owner.profile.read().editedAt))

export function editPreferences(owner: Owner, changes: Partial<Preferences>) {
  const { preferences, ...profile } = owner.profile.read()
  const edits = dateEdits(changes, preferences.editedAt, Date.now())
  owner.profile.write({ ...profile, preferences: withEdits(preferences, edits), isUnsent: true })
  void owner.sync()
}
