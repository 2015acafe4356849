// The world outside the app's process. It outlasts a restart, and the fakes in __mocks__ act on it.

export function newPhone(os = 'ios') {
  return {
    os,
    language: 'en',
    region: 'IE',
    timeZone: 'Europe/Berlin',
    appState: 'active',
    online: true,
    battery: 0.8,
    settings: { apiUrl: 'https://api.example.org' },
    launchUrl: null,
    /** How far the user has set the clock from the true time. */
    clockSetByMs: 0,

    disk: new Map(),
    diskFull: false,
    files: new Map(),
    keychain: new Map(),
    keychainLocked: false,

    /** Each is undetermined, granted, denied (Android may ask again) or blocked. */
    permissions: {
      location: 'granted',
      background: 'undetermined',
      motion: 'granted',
      notifications: 'granted',
      camera: 'undetermined',
    },
    /** What the user will do at the next prompts: granted, denied or, on Android, dismissed. */
    answer: 'granted',
    prompts: [],
    precise: true,
    locationServices: true,
    /** The registered location task, which the system keeps across restarts. */
    locationTask: null,
    locationStarts: 0,
    /** Android schedules a job for each delivery. While `jobsHeld`, they wait in `queuedJobs`. */
    jobsScheduled: 0,
    jobsHeld: false,
    queuedJobs: [],

    stepTimes: [],
    hasPedometer: true,
    scheduled: new Map(),
    presented: new Map(),
    channels: new Map(),
    categories: new Map(),
    notificationVibrations: 0,
    /** A press on a notification that the app has yet to clear. */
    lastResponse: null,
    spoken: [],
    haptics: [],
    opened: [],
    shared: [],
    pickedFile: null,
    /** Where Android's picked files come from. */
    provider: { streams: false, knowsSize: true },
    crashOptions: null,

    /** What the running process has registered. It dies with the process. */
    process: newProcess(),
  }
}

export const newProcess = () => ({
  tasks: new Map(),
  appState: new Set(),
  network: new Set(),
  steps: new Set(),
  links: new Set(),
  deferredFixes: [],
  splashShowing: true,
  screenKeptOn: false,
  notificationHandler: null,
  responses: new Set(),
})

/** The phone that modules being loaded now will belong to. */
export const currentPhone = () => globalThis.fakePhone

export const switchToPhone = (phone) => (globalThis.fakePhone = phone)

export function endCall() {
  const phone = currentPhone()
  phone.inCall = false
  phone.process.afterCall?.()
}

export function listen(listeners, listener) {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}

export function permissionOf(phone, kind) {
  const state = phone.permissions[kind]
  return {
    status: state === 'blocked' || state === 'dismissed' ? 'denied' : state,
    granted: state === 'granted',
    canAskAgain: state !== 'blocked' && state !== 'dismissed',
    expires: 'never',
  }
}

/** iOS prompts once, and Android twice. A dismissed prompt reads as blocked, but shows again. */
export function promptFor(phone, kind) {
  const state = phone.permissions[kind]
  if (state === 'granted' || state === 'blocked') return
  phone.prompts.push(kind)
  const isLastPrompt = phone.os === 'ios' || state === 'denied'
  phone.permissions[kind] = phone.answer === 'denied' && isLastPrompt ? 'blocked' : phone.answer
}
