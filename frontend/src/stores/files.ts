import type { BadgeCode } from '@relaxed/core/badges'
import { Stopped } from '@relaxed/core/files/checkpoint'
import { create } from 'zustand'
import { withPickedFiles } from '../device/files'
import { keepScreenOn } from '../device/screenAwake'
import type { Watcher } from '../services/files/checkpoints'
import { downloadData, IncompleteData } from '../services/files/downloadData'
import { importRuns, type ImportResult } from '../services/files/importRuns'
import { currentOwner, onOwnerChange } from '../storage/owner'
import { takeImportedBadges } from './badges'

// Both jobs live here and not in a screen, so that they carry on, once, wherever the runner goes.

export interface Progress {
  percent: number
  cancelled: boolean
}

interface Job<Result> {
  progress: Progress | null
  result: Result | null
}

function createJob<Result>() {
  const useJob = create<Job<Result>>(() => ({ progress: null, result: null }))
  const update = (change: Partial<Progress>) =>
    useJob.setState(({ progress }) => ({ progress: progress && { ...progress, ...change } }))
  const clear = () => useJob.setState({ result: null })
  onOwnerChange(clear)

  /** What one account began never adds to, or is shown to, the next. */
  async function run(work: (watcher: Watcher) => Promise<Result | null>) {
    if (useJob.getState().progress) return
    const owner = currentOwner()
    const isOwners = () => currentOwner() === owner
    useJob.setState({ progress: { percent: 0, cancelled: false }, result: null })
    // Android's timers, and the job with them, would stop when the screen timed out.
    const letScreenSleep = keepScreenOn()
    try {
      const watcher: Watcher = {
        isCancelled: () => !isOwners() || Boolean(useJob.getState().progress?.cancelled),
        onProgress(share) {
          const percent = Math.floor(share * 100)
          if (percent !== useJob.getState().progress?.percent) update({ percent })
        },
      }
      const result = await work(watcher)
      if (isOwners()) useJob.setState({ result })
    } finally {
      letScreenSleep()
      useJob.setState({ progress: null })
    }
  }
  return { useJob, run, clear, cancel: () => update({ cancelled: true }) }
}

const importing = createJob<{ report: ImportResult; badges: BadgeCode[] }>()
export const { useJob: useImport, cancel: cancelImport, clear: clearImportReport } = importing

export const importPickedFiles = () =>
  withPickedFiles((files) =>
    importing.run(async (watcher) => {
      const report = await importRuns(files, watcher)
      return { report, badges: takeImportedBadges() }
    }),
  )

const downloading = createJob<'incomplete' | 'failed'>()
export const { useJob: useDownload, cancel: cancelDownload, clear: clearDownload } = downloading

export const downloadMyData = (phoneOnly: boolean) =>
  downloading.run((watcher) =>
    downloadData({ phoneOnly }, watcher).then(
      () => null,
      (error) => {
        if (error instanceof Stopped || watcher.isCancelled()) return null
        return error instanceof IncompleteData ? 'incomplete' : 'failed'
      },
    ),
  )
