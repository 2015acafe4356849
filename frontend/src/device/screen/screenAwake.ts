import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { onForeground } from './foreground'

// Android sets its flag for the first tag alone, so every holder shares one.
const TAG = 'screen'
const lock = { holders: new Set<object>(), lastChange: Promise.resolve() }

// A browser lets go when its page is hidden, and Android's flag dies with a swiped-away window.
// So the lock is always taken afresh. A refusal, as in battery saving, only lets the screen sleep.
function renew() {
  lock.lastChange = lock.lastChange.then(async () => {
    await deactivateKeepAwake(TAG).catch(() => {})
    if (lock.holders.size) await activateKeepAwakeAsync(TAG).catch(() => {})
  })
}

/** Keeps the screen from timing out. Gives the function that lets it again. */
export function keepScreenOn() {
  const stopRenewing = onForeground(renew)
  lock.holders.add(stopRenewing)
  renew()
  return () => {
    stopRenewing()
    if (lock.holders.delete(stopRenewing)) renew()
  }
}
