import type { EarnedBadges } from '../../schemas/account'
import { baseName, type Listing } from '../activity'
import { checkRatio, createAllowances, type Unpacking } from '../bytes/allowance'
import { chunksOf, type ByteSource } from '../bytes/byteSource'
import { shareOut, type Checkpoint } from '../checkpoint'
import { FileError } from '../fileError'
import { checkSize, TRACK_FILE } from '../formats/readTrackFile'
import { appleHealthIndexTest, readAppleHealthIndex } from './appleHealthIndex'
import { BACKUP_FILES, backupFileTest, readBadgesFile, readZonesFile } from './backup'
import { isCsvIndex, readCsvIndex } from './csvIndex'
import { openEntry, zipEntries, type ZipEntry } from './zipEntries'

/** Garmin's export has zips inside it, and may itself have been zipped to be sent. */
const DEEPEST_ZIP = 3
const ZIP_FILE = /\.(zip|kmz)$/i
/** Opening a file costs about as much as unpacking this many bytes. */
const ENTRY_COST_BYTES = 4096
/** macOS adds a file of attributes beside each real one. */
const MAC_ATTRIBUTES = /(^|\/)(__MACOSX\/|\._)/

export interface FoundTrack {
  name: string
  /** The way to it from the picked file, through each zip. */
  route: ZipEntry[]
  listing?: Listing
}

export interface ArchiveVisitor {
  /** Runs `work`, and reports it under `name` if it fails. */
  attempt(name: string, work: () => Promise<unknown>): Promise<void>
  track(found: FoundTrack, open: () => Promise<ByteSource>, unpacking: Unpacking): Promise<void>
  listedWithoutTrack(listing: Listing): void
  badges(earned: EarnedBadges): void
}

/** Goes through a zip and the zips inside it: first what describes its tracks, then the tracks. */
export function walkArchive(
  picked: ByteSource,
  pickedName: string,
  visitor: ArchiveVisitor,
  pickedCheckpoint: Checkpoint,
) {
  const allowanceFor = createAllowances()

  async function walk(
    zip: ByteSource,
    outer: FoundTrack,
    whole: Checkpoint,
    spend?: Unpacking['spend'],
  ) {
    if (outer.route.length >= DEEPEST_ZIP) throw new FileError('nestedTooDeep')
    const entries = (await zipEntries(zip, whole)).filter(({ path }) => !MAC_ATTRIBUTES.test(path))
    const paths = entries.map(({ path }) => path)
    const isAppleIndex = appleHealthIndexTest(paths)
    const isZones = backupFileTest(paths, BACKUP_FILES.zones)
    const isBadges = backupFileTest(paths, BACKUP_FILES.badges)
    const describes = (path: string) =>
      [isCsvIndex, isAppleIndex, isZones, isBadges].some((is) => is(path))
    const inOrder = [
      ...entries.filter(({ path }) => describes(path)),
      ...entries.filter(({ path }) => TRACK_FILE.test(path) || ZIP_FILE.test(path)),
    ]
    const index = new Map<string, Listing>()

    async function readDescribing(path: string, source: ByteSource, checkpoint: Checkpoint) {
      const chunks = chunksOf(source, checkpoint)
      if (isBadges(path)) return visitor.badges(await readBadgesFile(chunks))
      const read = isZones(path)
        ? readZonesFile
        : isCsvIndex(path)
          ? readCsvIndex
          : readAppleHealthIndex
      for (const listing of await read(chunks, checkpoint))
        if (listing.file) index.set(listing.file, listing)
        else visitor.listedWithoutTrack(listing)
    }

    for (const [entry, checkpoint] of shareOut(inOrder, ({ packedSize }) => packedSize, whole)) {
      const { path, size, packedSize } = entry
      // The track in every KMZ file is called doc.kml.
      const name = baseName(path) === 'doc.kml' ? outer.name : baseName(path)
      const found = { name, route: [...outer.route, entry], listing: index.get(name) }
      const unpacking = { checkpoint, spend: spend ?? allowanceFor(packedSize) }
      function open() {
        // A zip, or Apple Health's index, may be gigabytes long.
        if (isAppleIndex(path)) checkRatio(size, packedSize)
        else if (!ZIP_FILE.test(path)) checkSize(size, packedSize)
        return openEntry(zip, entry, unpacking)
      }
      await checkpoint()
      // Outside the attempt, so that a zip whose allowance is spent is refused once, as a whole.
      spend?.(ENTRY_COST_BYTES)
      await visitor.attempt(name, async () => {
        if (TRACK_FILE.test(path)) return visitor.track(found, open, unpacking)
        if (ZIP_FILE.test(path)) return walk(await open(), found, checkpoint, unpacking.spend)
        return readDescribing(path, await open(), checkpoint)
      })
    }
  }
  return walk(picked, { name: pickedName, route: [] }, pickedCheckpoint)
}

/** Opens a track that was found earlier. */
export async function openFoundTrack(
  picked: ByteSource,
  { route }: FoundTrack,
  unpacking: Unpacking,
) {
  let source = picked
  for (const entry of route) source = await openEntry(source, entry, unpacking)
  return source
}
