import type { Preferences } from '@relaxed/core/schemas/preferences'
import type { Profile } from '@relaxed/core/schemas/profile'
import { dateEdits, fieldsIn, laterEdits, withEdits } from '@relaxed/core/sync/profileEdits'
import type { Owner } from './createServices'

/** Give only the fields that were edited: the others may have changed on another phone. */
export function editProfile(owner: Owner, changes: Partial<Profile>) {
  if (!fieldsIn(changes).length) return
  const profile = owner.profile.read()
  const edits = dateEdits(changes, profile.editedAt, Date.now())
  owner.profile.write({ ...withEdits(profile, edits), isUnsent: true })
  void owner.sync()
}

/** The time of a default that was left alone. It fills a blank, and yields to any real choice. */
const EARLIEST = 1

/** For a new profile, which another phone may have filled in meanwhile. */
export function keepDefaults(owner: Owner, defaults: Partial<Profile>) {
  const profile = owner.profile.read()
  const edits = laterEdits(dateEdits(defaults, {}, EARLIEST), profile.editedAt)
  if (!fieldsIn(edits).length) return
  owner.profile.write({ ...withEdits(profile, edits), isUnsent: true })
  void owner.sync()
}

export function editPreferences(owner: Owner, changes: Partial<Preferences>) {
  const { preferences, ...profile } = owner.profile.read()
  const edits = dateEdits(changes, preferences.editedAt, Date.now())
  owner.profile.write({ ...profile, preferences: withEdits(preferences, edits), isUnsent: true })
  void owner.sync()
}
