import { dateEdits, fieldsIn, laterEdits, withEdits } from '@relaxed/core/sync/profileEdits'
import type { Preferences } from '@relaxed/core/schemas/preferences'
import type { Profile } from '@relaxed/core/schemas/profile'
import { storedProfile, writeProfile } from '../storage/owner/profile'
import { sync } from './sync/queue'

/** Give only the fields that were edited: the others may have changed on another phone. */
export function editProfile(changes: Partial<Profile>) {
  if (!fieldsIn(changes).length) return
  const profile = storedProfile.read()
  const edits = dateEdits(changes, profile.editedAt, Date.now())
  writeProfile({ ...withEdits(profile, edits), isUnsent: true })
  void sync()
}

/** The time of a default that was left alone. It fills a blank, and yields to any real choice. */
const EARLIEST = 1

/** For a new profile, which another phone may have filled in meanwhile. */
export function keepDefaults(defaults: Partial<Profile>) {
  const profile = storedProfile.read()
  const edits = laterEdits(dateEdits(defaults, {}, EARLIEST), profile.editedAt)
  if (!fieldsIn(edits).length) return
  writeProfile({ ...withEdits(profile, edits), isUnsent: true })
  void sync()
}

export function editPreferences(changes: Partial<Preferences>) {
  const { preferences, ...profile } = storedProfile.read()
  const edits = dateEdits(changes, preferences.editedAt, Date.now())
  writeProfile({ ...profile, preferences: withEdits(preferences, edits), isUnsent: true })
  void sync()
}
