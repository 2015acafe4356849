import type { RunFix } from '@relaxed/core/recording/fix'
import { liveRunSchema, type LiveRun } from '@relaxed/core/recording/liveRun'
import type { JsonStore } from '../disk/jsonStore'
import { packedFixesSchema, packFixes } from './journalFixes'

const CHUNK_FIXES = 16
const HEAD_KEY = 'head'
const CHUNK_PREFIX = 'fixes:'

/**
 * The run in progress, on disk. Fixes go in small chunks, so a write is no bigger in hour six, and
 * apart from the head, so that damage to it loses none.
 */
export function journalOn(storage: JsonStore) {
  let chunk = 0
  let inChunk: RunFix[] = []
  let unwritten = false

  return {
    /** With a damaged head there is no run, but the chunks still give its fixes. */
    load(): { run: LiveRun | null; fixes: RunFix[] } {
      const numbers = storage
        .keys(CHUNK_PREFIX)
        .map((key) => Number(key.slice(CHUNK_PREFIX.length)))
        .sort((a, b) => a - b)
      const chunks = numbers.map((number) => storage.read(CHUNK_PREFIX + number, packedFixesSchema))
      const last = chunks.at(-1)
      chunk = (numbers.at(-1) ?? -1) + (last ? 0 : 1)
      inChunk = [...(last ?? [])]
      // Naming the schema builds it, which a launch with no run can do without.
      const run = (storage.has(HEAD_KEY) && storage.read(HEAD_KEY, liveRunSchema)) || null
      return { run, fixes: chunks.flatMap((fixes) => fixes ?? []) }
    },

    /** If this throws, the fixes are kept and go with the next write. */
    write(run: LiveRun, added: readonly RunFix[]) {
      if (!unwritten && inChunk.length >= CHUNK_FIXES) [chunk, inChunk] = [chunk + 1, []]
      for (const fix of added) inChunk.push(fix)
      unwritten ||= added.length > 0
      try {
        if (unwritten) storage.write(CHUNK_PREFIX + chunk, packFixes(inChunk))
        unwritten = false
      } finally {
        storage.write(HEAD_KEY, run)
      }
    },

    clear() {
      storage.empty()
      chunk = 0
      inChunk = []
      unwritten = false
    },
  }
}

export type Journal = ReturnType<typeof journalOn>
