import { Stopped } from '@relaxed/core/files/checkpoint'
import { FileError, type FileProblem } from '@relaxed/core/files/fileError'
import type { LeftOut } from '@relaxed/core/files/importReport'
import type { BadgeCode } from '@relaxed/core/habits/badges'
import { pickFiles } from '../device/files'
import { takeImportedBadges } from '../services/badges'
import { addWhole } from '../services/files/addWhole'
import { downloadData, IncompleteData } from '../services/files/downloadData'
import { importRuns, type ImportResult } from '../services/files/importRuns'
import { services } from '../services/phoneServices'
import { createJob } from './job'

/** What came of asking for something that was left out. */
export type Adding = 'working' | 'added' | 'alreadyHere' | 'failed' | FileProblem

export interface Imported {
  report: ImportResult
  badges: BadgeCode[]
  adding: ReadonlyMap<LeftOut, Adding>
  /** Kept while the report can still add from them. */
  picked: { release(): void; reading?: Promise<unknown> }
}

const importing = createJob<Imported>(({ picked }) =>
  picked.reading ? void picked.reading.then(picked.release) : picked.release(),
)
export const { useJob: useImport, cancel: cancelImport, clear: clearImportReport } = importing

export async function importPickedFiles() {
  const picked = await pickFiles()
  if (!picked) return
  let isNeeded = false
  try {
    await importing.run(async (watcher) => {
      const report = await importRuns(services.owner(), picked.files, watcher)
      isNeeded = report.leftOut.some(({ origin }) => origin)
      return { report, badges: takeImportedBadges(services.owner()), adding: new Map(), picked }
    })
  } finally {
    if (!isNeeded) picked.release()
  }
}

/** One at a time, since a phone has one picked file open. */
export async function addLeftOut(activity: LeftOut) {
  const picked = useImport.getState().result?.picked
  if (!picked || picked.reading) return
  const show = (state: Adding) =>
    useImport.setState(({ result }) => {
      const earned = takeImportedBadges(services.owner())
      if (result?.picked !== picked) return {}
      const adding = new Map(result.adding).set(activity, state)
      const added = result.report.added + Number(state === 'added' && !activity.added)
      const [report, badges] = [{ ...result.report, added }, [...result.badges, ...earned]]
      return { result: { report, badges, adding, picked } }
    })
  show('working')
  await (picked.reading = addWhole(services.owner(), activity).then(show, (error) =>
    show(error instanceof FileError ? error.problem : 'failed'),
  ))
  picked.reading = undefined
}

const downloading = createJob<'incomplete' | 'failed'>()
export const { useJob: useDownload, cancel: cancelDownload, clear: clearDownload } = downloading

export const downloadMyData = (phoneOnly: boolean) =>
  downloading.run((watcher) =>
    downloadData(services, { phoneOnly }, watcher).then(
      () => null,
      (error) => {
        if (error instanceof Stopped || watcher.isCancelled()) return null
        return error instanceof IncompleteData ? 'incomplete' : 'failed'
      },
    ),
  )
