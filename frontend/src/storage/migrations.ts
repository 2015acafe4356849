import type { Migration } from './migrate'
import { timeOnlyToQuietFigures } from './preferencesMigration'
import { profileMigration } from './profileMigration'
import { runsMigration } from './runsMigration'

export type FileKind = 'device' | 'live-run' | 'owner' | 'routes'

/** Format 1's cached feeds hold other people's coordinates, and exact totals. */
const dropGroupCache: Migration = {
  to: 2,
  run: (storage) => ['groups', ...storage.keys('group:')].forEach(storage.remove),
}

/** The steps for each kind of file, oldest first. */
export const MIGRATIONS: Record<FileKind, Migration[]> = {
  device: [timeOnlyToQuietFigures],
  'live-run': [],
  owner: [dropGroupCache, runsMigration, profileMigration],
  routes: [],
}
