import { dayIn } from '@relaxed/core/calendar'
import { exportArchive } from '@relaxed/core/files/exportArchive'
import { shareFile } from '../../device/files'
import { deviceTimeZone } from '../../device/locale'
import { storedAccount } from '../../storage/device'
import { storedBadges, storedProfile } from '../../storage/profile'
import { readPoints, readRun, storedRunIndex } from '../../storage/runs'
import { fetchPoints } from '../sync/pullRuns'
import { onSynced, sync } from '../sync/queue'
import { checkpointFor, type Watcher } from './checkpoints'

/** The server has, or may have, runs or routes that this phone lacks, and cannot be reached. */
export class IncompleteData extends Error {}

async function catchUp() {
  let synced = false
  const stop = onSynced(() => (synced = true))
  await sync().finally(stop)
  if (!synced) throw new IncompleteData()
}

/** Shares a zip of everything, or with `phoneOnly` of what is here without asking the server. */
export async function downloadData({ phoneOnly }: { phoneOnly: boolean }, watcher: Watcher) {
  const account = storedAccount.read()
  const asksServer = account && !phoneOnly
  const checkpoint = checkpointFor(watcher)
  if (asksServer) await catchUp()

  async function pointsOf({ id }: { id: string }) {
    const stored = readPoints(id)
    if (stored || !asksServer || !readRun(id)) return stored ?? null
    return fetchPoints(id).catch(() => Promise.reject(new IncompleteData()))
  }

  const runs = []
  for (const { id } of storedRunIndex.read()) {
    runs.push(readRun(id) ?? [])
    await checkpoint()
  }
  const oldestFirst = runs.flat().reverse()
  const documents = {
    profile: { email: account?.email ?? null, ...storedProfile.read() },
    badges: storedBadges.read(),
  }
  await shareFile(`relaxed-running-${dayIn(Date.now(), deviceTimeZone())}.zip`, 'zip', (write) =>
    exportArchive(oldestFirst, documents, { pointsOf, write, checkpoint }),
  )
}
