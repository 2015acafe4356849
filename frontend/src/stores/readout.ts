import { thumbnailOf } from '@relaxed/core/route/thumbnail'
import { useEffect, useState, useSyncExternalStore } from 'react'
import { isInFront, onAppStateChange } from '../device/foreground'
import { phoneRecorder } from '../recording/phoneRecorder'
import { countSteps } from '../recording/stepCounting'
import { activeRecorder, usePhase } from './liveRun'
import { checkPermission } from './permissions'

const TICK_MS = 1000
const TICKS_PER_CHECK = 5

const read = () => ({
  readout: activeRecorder().readout(),
  sketch: thumbnailOf(activeRecorder().points()),
})

/** The live figures, once a second while they are `shown` and the app is in front. */
export function useReadout(shown: boolean) {
  const inFront = useSyncExternalStore(onAppStateChange, isInFront)
  const phase = usePhase()
  const [latest, setLatest] = useState(read)

  useEffect(() => {
    if (!shown || !inFront) return
    let ticks = 0
    function tick() {
      void activeRecorder().watch()
      setLatest(read())
      if (ticks++ % TICKS_PER_CHECK) return
      void countSteps(phoneRecorder())
      // Location can be switched off from the notification shade, without leaving the app.
      void checkPermission('location')
    }
    tick()
    const timer = setInterval(tick, TICK_MS)
    return () => clearInterval(timer)
  }, [shown, inFront, phase])

  return latest
}
