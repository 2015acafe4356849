import { create } from 'zustand'
import { keepScreenOn } from '../device/screen/screenAwake'
import type { Watcher } from '../services/files/checkpoints'
import { services } from '../services/phoneServices'

// Long jobs live in a store and not in a screen, so that they carry on, once, wherever the runner goes.

export interface Progress {
  percent: number
  cancelled: boolean
}

interface Job<Result> {
  progress: Progress | null
  result: Result | null
}

/** `dispose` is given each result once it is no longer shown. */
export function createJob<Result>(dispose?: (result: Result) => void) {
  const useJob = create<Job<Result>>(() => ({ progress: null, result: null }))
  const update = (change: Partial<Progress>) =>
    useJob.setState(({ progress }) => ({ progress: progress && { ...progress, ...change } }))
  function clear() {
    const { result } = useJob.getState()
    useJob.setState({ result: null })
    if (result) dispose?.(result)
  }

  /** What one account began never adds to, or is shown to, the next. */
  async function run(work: (watcher: Watcher) => Promise<Result | null>) {
    if (useJob.getState().progress) return
    const { isOpen } = services.owner()
    // A listener is added only once, however many jobs are run.
    services.onOwnerChange(clear)
    useJob.setState({ progress: { percent: 0, cancelled: false } })
    clear()
    // Android's timers, and the job with them, would stop when the screen timed out.
    const letScreenSleep = keepScreenOn()
    try {
      const watcher: Watcher = {
        isCancelled: () => !isOpen() || Boolean(useJob.getState().progress?.cancelled),
        onProgress(share) {
          const percent = Math.floor(share * 100)
          if (percent !== useJob.getState().progress?.percent) update({ percent })
        },
      }
      const result = await work(watcher)
      useJob.setState({ result })
      if (!isOpen()) clear()
    } finally {
      letScreenSleep()
      useJob.setState({ progress: null })
    }
  }
  return { useJob, run, clear, cancel: () => update({ cancelled: true }) }
}
