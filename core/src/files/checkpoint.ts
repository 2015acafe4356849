/**
 * Long work awaits this every few milliseconds, with the share that is done if it knows. The caller
 * lets the screen draw there, and throws `Stopped` to end the work.
 */
export type Checkpoint = (share?: number) => Promise<void>

export class Stopped extends Error {}

/** Gives each item a checkpoint for its own part of the progress, in proportion to its weight. */
export function shareOut<T>(items: readonly T[], weigh: (item: T) => number, whole: Checkpoint) {
  const total = items.reduce((sum, item) => sum + weigh(item), 0) || 1
  let done = 0
  return items.map((item): [T, Checkpoint] => {
    const [from, weight] = [done, weigh(item)]
    done += weight
    return [item, (share = 0) => whole((from + share * weight) / total)]
  })
}

const ITEMS_AT_ONCE = 1000

export async function forEachInTurns<T>(
  items: readonly T[],
  checkpoint: Checkpoint,
  visit: (item: T, index: number) => void,
) {
  for (let from = 0; from < items.length; from += ITEMS_AT_ONCE) {
    items.slice(from, from + ITEMS_AT_ONCE).forEach((item, i) => visit(item, from + i))
    await checkpoint()
  }
}
