import type { Migration } from './migrate'

export type FileKind = 'device' | 'live-run' | 'owner' | 'routes'

/** The steps for each kind of file, oldest first. */
export const MIGRATIONS: Record<FileKind, Migration[]> = {
  device: [],
  'live-run': [],
  owner: [],
  routes: [],
}
