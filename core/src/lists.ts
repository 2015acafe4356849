/** The lower middle value, so always one of those given. NaN if there are none. */
export const median = (values: readonly number[]) =>
  Float64Array.from(values).sort()[(values.length - 1) >> 1] ?? NaN

export type NonEmpty<T> = [T, ...T[]]

export const lastOf = <T>(items: NonEmpty<T>) => items[items.length - 1] as T

/** Cuts a list between each two neighbours that `isBreak` picks. */
export function splitAt<T>(items: readonly T[], isBreak: (before: T, after: T) => boolean) {
  const groups: NonEmpty<T>[] = []
  let group: NonEmpty<T> | undefined
  for (const item of items) {
    if (group && !isBreak(lastOf(group), item)) group.push(item)
    else groups.push((group = [item]))
  }
  return groups
}

/** How many items at the front pass `test`, in a list where all that pass come first. */
export function countLeading<T>(items: readonly T[], test: (item: T) => boolean): number {
  let [low, high] = [0, items.length]
  while (low < high) {
    const middle = (low + high) >> 1
    if (test(items[middle] as T)) low = middle + 1
    else high = middle
  }
  return low
}
