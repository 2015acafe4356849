import { useEffect, useState, useSyncExternalStore } from 'react'
import { isInFront, onAppStateChange } from '../../device/screen/foreground'
import { activeRecorder, usePhase } from './liveRun'

const TICK_MS = 1000

const read = () => ({ readout: activeRecorder().readout() })

/** The live figures, once a second while they are `shown` and the app is in front. */
export function useReadout(shown: boolean) {
  const inFront = useSyncExternalStore(onAppStateChange, isInFront)
  const phase = usePhase()
  const [latest, setLatest] = useState(read)

  useEffect(() => {
    if (!shown || !inFront) return
    const tick = () => setLatest(read())
    tick()
    const timer = setInterval(tick, TICK_MS)
    return () => clearInterval(timer)
  }, [shown, inFront, phase])

  return latest
}
