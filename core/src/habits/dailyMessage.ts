import { dayOfYear, type Day } from '../calendar'

export function messageFor(day: Day, messages: readonly string[]): string {
  return messages[dayOfYear(day) % messages.length] ?? ''
}
