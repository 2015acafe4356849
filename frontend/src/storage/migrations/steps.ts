import { AT_THE_END } from '@relaxed/core/recording/leftOut/parts'
import { z } from 'zod'
import { markUnlistedAccounts } from './accountsMigration'
import { keepFixesInJournal } from './journalMigration'
import type { Migration } from './migrate'
import { profileMigration } from './profileMigration'
import { runsMigration } from './runsMigration'

/** Format 1 cached other people's coordinates and exact totals. The next refresh replaces them. */
const dropCachedGroups: Migration = {
  to: 2,
  run(storage) {
    for (const key of ['groups', ...storage.keys('group:')]) storage.remove(key)
  },
}

/** "Show only time" on Live run became quiet figures, which hold everywhere. */
const timeOnlyToQuietFigures: Migration = {
  to: 2,
  run(storage) {
    if (storage.read('timeOnly', z.boolean())) storage.write('quietFigures', true)
    storage.remove('timeOnly')
  },
}

const draftSchema = z.looseObject({ keepWhole: z.boolean().optional() })

/** "Keep it whole" on a waiting summary became counting the ride or rest that the run ends in. */
const keepWholeToCounted: Migration = {
  to: 3,
  run(storage) {
    const { keepWhole, ...draft } = storage.read('draft', draftSchema) ?? {}
    if (keepWhole) storage.write('draft', { ...draft, countedAt: [AT_THE_END] })
  },
}

export type FileKind = 'device' | 'live-run' | 'owner' | 'routes'

/** The steps for each kind of file, oldest first. */
export const MIGRATIONS: Record<FileKind, Migration[]> = {
  device: [timeOnlyToQuietFigures, markUnlistedAccounts],
  'live-run': [keepFixesInJournal, keepWholeToCounted],
  owner: [dropCachedGroups, runsMigration, profileMigration],
  routes: [],
}
