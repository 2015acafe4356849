import { entrySchema, type Entry } from '@relaxed/core/recording/details/entries'
import { ifThereIsRoom } from '../disk/ifThereIsRoom'
import type { JsonStore } from '../disk/jsonStore'

const PREFIX = 'details:'

/**
 * All that the recorder was told during the run in progress. It lies in the run's own file, and is
 * emptied with it. Each entry has a key, so that a write is no bigger in hour six.
 */
export function detailsLogOn(storage: JsonStore) {
  let count: number | undefined
  const isKept = () => storage.has(`${PREFIX}0`)
  const length = () => (count ??= storage.keys(PREFIX).length)

  /** Gives its room to the run, for good: with a hole in it, a log would replay wrongly. */
  function giveUp() {
    if (!isKept()) return
    // The first goes first, since without it the rest count for nothing.
    for (const key of [`${PREFIX}0`, ...storage.keys(PREFIX)])
      ifThereIsRoom(() => storage.remove(key))
  }

  return {
    add(entry: Entry) {
      if (entry[2].type === 'start') count = 0
      else if (!isKept()) return
      try {
        storage.write(PREFIX + length(), entry)
        count = length() + 1
      } catch {
        giveUp()
      }
    },
    giveUp,
    isKept,
    entries: () =>
      Array.from({ length: isKept() ? length() : 0 }, (_, i) =>
        storage.read(PREFIX + i, entrySchema),
      ).filter((entry) => entry !== undefined),
  }
}

export type DetailsLog = ReturnType<typeof detailsLogOn>
