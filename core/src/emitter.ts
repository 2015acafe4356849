export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>()
  return {
    emit: (event: Event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener: (event: Event) => void) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}

/** One way to undo several subscriptions. */
export const stopAll = (stops: (() => void)[]) => () => stops.forEach((stop) => stop())
