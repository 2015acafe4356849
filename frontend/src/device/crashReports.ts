import * as Sentry from '@sentry/react-native'
import { buildSettings } from './buildSettings'
import { isConnected } from './connection'

/** Only the kind of error and where it was thrown. A message could quote a place or an address. */
function scrub({
  event_id,
  timestamp,
  platform,
  level,
  release,
  debug_meta,
  exception,
}: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }))
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    debug_meta,
    exception: { values },
  }
}

export function startCrashReports() {
  const dsn = buildSettings().sentryDsn
  if (!dsn) return
  Sentry.init({
    dsn,
    // The native SDK would keep events to send later, and would not pass them through `scrub`.
    enableNative: false,
    enableNativeNagger: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeSend: async (event) => ((await isConnected()) ? scrub(event) : null),
  })
}

export function reportCrash(error: unknown) {
  if (buildSettings().sentryDsn) Sentry.captureException(error)
}
