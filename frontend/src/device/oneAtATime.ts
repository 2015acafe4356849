/** Makes native calls one after another, so that a later one cannot overtake an earlier one. */
export function oneAtATime() {
  let previous: Promise<unknown> = Promise.resolve()
  /** Resolves to false if the step failed, which does not hold up the next. */
  return function inTurn(step: () => Promise<unknown>): Promise<boolean> {
    const succeeded = previous.then(step).then(
      () => true,
      () => false,
    )
    previous = succeeded
    return succeeded
  }
}
