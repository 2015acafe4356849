import type { Pause } from '../../schemas/pause'

export interface TimerEvent {
  t: number
  running: boolean
}

/** A stop that no start follows is the end, and not a pause. */
export function pausesBetween(events: TimerEvent[]): Pause[] {
  const pauses: Pause[] = []
  let from: number | undefined
  for (const { t, running } of events.filter(({ t }) => t > 0).sort((a, b) => a.t - b.t)) {
    if (running && from !== undefined && t > from) pauses.push({ from, to: t })
    from = running ? undefined : (from ?? t)
  }
  return pauses
}
