import { markUnlistedAccounts } from './accountsMigration'
import { dropCachedGroups } from './groupsMigration'
import { keepFixesInJournal } from './journalMigration'
import type { Migration } from './migrate'
import { timeOnlyToQuietFigures } from './preferencesMigration'
import { profileMigration } from './profileMigration'
import { keepWholeToCounted } from './runDraftMigration'
import { runsMigration } from './runsMigration'

export type FileKind = 'device' | 'live-run' | 'owner' | 'routes'

/** The steps for each kind of file, oldest first. */
export const MIGRATIONS: Record<FileKind, Migration[]> = {
  device: [timeOnlyToQuietFigures, markUnlistedAccounts],
  'live-run': [keepFixesInJournal, keepWholeToCounted],
  owner: [dropCachedGroups, runsMigration, profileMigration],
  routes: [],
}
