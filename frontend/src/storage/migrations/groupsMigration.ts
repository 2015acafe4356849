import type { Migration } from './migrate'

/** Format 1 cached other people's coordinates and exact totals. The next refresh replaces them. */
export const dropCachedGroups: Migration = {
  to: 2,
  run(storage) {
    for (const key of ['groups', ...storage.keys('group:')]) storage.remove(key)
  },
}
