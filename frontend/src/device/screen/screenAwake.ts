import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { oneAtATime } from '../oneAtATime'
import { onForeground } from './foreground'

// Android sets its flag for the first tag alone, so every holder shares one.
const TAG = 'screen'
const holders = new Set<object>()
const inTurn = oneAtATime()

// A browser lets go when its page is hidden, and Android's flag dies with a swiped-away window.
// So the lock is always taken afresh. A refusal, as in battery saving, only lets the screen sleep.
function renew() {
  void inTurn(async () => {
    await deactivateKeepAwake(TAG).catch(() => {})
    if (holders.size) await activateKeepAwakeAsync(TAG)
  })
}

/** Keeps the screen from timing out. Gives the function that lets it again. */
export function keepScreenOn() {
  const stopRenewing = onForeground(renew)
  holders.add(stopRenewing)
  renew()
  return () => {
    stopRenewing()
    if (holders.delete(stopRenewing)) renew()
  }
}
