import { z } from 'zod'
import { BADGES } from '../../habits/badges'
import { earnedBadgesSchema, type EarnedBadges } from '../../schemas/account'
import { hiddenZoneSchema } from '../../schemas/run'
import { MOST_ZONES } from '../../schemas/sync'
import { baseName, type Listing } from '../activity'
import type { Chunks } from '../bytes/byteSource'
import { wholeText } from '../bytes/text'

// What Download my data holds beside the runs. Release 1.1.0 wrote no zones.

export const BACKUP_FILES = { runs: 'runs.csv', zones: 'zones.json', badges: 'badges.json' }

const zonesFileSchema = z.object({
  version: z.literal(1),
  /** The hidden zones that each run lists, by the path of its GPX file. */
  runs: z.record(z.string(), z.array(hiddenZoneSchema).max(MOST_ZONES)),
})
export type ZonesFile = z.infer<typeof zonesFileSchema>

/** Other apps' zips have files of the same names, but not beside a `runs.csv`. */
export function backupFileTest(paths: string[], name: string) {
  const all = new Set(paths)
  return (path: string) =>
    baseName(path) === name && all.has(path.slice(0, -name.length) + BACKUP_FILES.runs)
}

export async function readZonesFile(chunks: Chunks): Promise<Listing[]> {
  const { runs } = zonesFileSchema.parse(JSON.parse(await wholeText(chunks)))
  return Object.entries(runs).map(([path, zones]) => ({ file: baseName(path), zones }))
}

/** A later release may have badges that this one does not know. */
export async function readBadgesFile(chunks: Chunks): Promise<EarnedBadges> {
  const listed = z
    .array(z.looseObject({ badgeCode: z.string() }))
    .parse(JSON.parse(await wholeText(chunks)))
  return earnedBadgesSchema.parse(
    BADGES.flatMap(({ code }) => listed.find(({ badgeCode }) => badgeCode === code) ?? []),
  )
}
