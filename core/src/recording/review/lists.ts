const ascending = (values: readonly number[]) => Float64Array.from(values).sort()

/** The lower middle value, so always one of those given. NaN if there are none. */
export const median = (values: readonly number[]) =>
  ascending(values)[(values.length - 1) >> 1] ?? NaN

/** Ignores the top and bottom quarters, and unlike a median moves little when one value does. */
export function interquartileMean(values: readonly number[]): number {
  const quarter = Math.round(values.length / 4 - 0.25)
  const middle = ascending(values).slice(quarter, values.length - quarter)
  return middle.reduce((sum, value) => sum + value, 0) / middle.length
}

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

/** Works out `results` again from index `from` on. Each may build on the one before. */
export function recompute<Input, Result>(
  results: Result[],
  inputs: readonly Input[],
  from: number,
  compute: (input: Input, index: number, previous: Result | undefined) => Result,
) {
  results.length = Math.max(0, Math.min(from, results.length))
  for (let i = results.length; i < inputs.length; i++)
    results.push(compute(inputs[i] as Input, i, results[i - 1]))
}
