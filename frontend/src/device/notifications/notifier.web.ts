import type { Notifier } from './notifier'

/** A closed page cannot notify without a push service, so the message shows on Home alone. */
export const notifier: Notifier = { scheduleDaily: async () => {}, cancelAll: async () => {} }
