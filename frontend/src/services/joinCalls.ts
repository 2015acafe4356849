/** While a call of `work` is under way, another one joins it instead of starting again. */
export function joinCalls<Args extends unknown[], T>(work: (...args: Args) => Promise<T>) {
  let running: Promise<T> | undefined
  return (...args: Args) => (running ??= work(...args).finally(() => (running = undefined)))
}
