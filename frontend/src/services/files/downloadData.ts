import { dayIn } from '@relaxed/core/calendar'
import type { Checkpoint } from '@relaxed/core/files/checkpoint'
import { exportArchive } from '@relaxed/core/files/exportArchive'
import { shareFile } from '../../device/files'
import { deviceTimeZone } from '../../device/locale'
import { storedAccount } from '../../storage/device'
import { storedRestored } from '../../storage/owner/cursor'
import { readPoints } from '../../storage/runs/points'
import { storedBadges } from '../../storage/owner/badges'
import { storedProfile } from '../../storage/owner/profile'
import { readRun, storedRunIndex } from '../../storage/runs/runs'
import { fetchPoints } from '../sync/fetchPoints'
import { sync, syncProblem } from '../sync/queue'
import { checkpointFor, type Watcher } from './checkpoints'

/** The server has, or may have, runs or routes that this phone lacks, and cannot be reached. */
export class IncompleteData extends Error {}

const CANCEL_CHECK_MS = 200

/** Waits for the server without making Cancel wait. */
async function waitFor<T>(reply: Promise<T>, checkpoint: Checkpoint): Promise<T> {
  for (;;) {
    const tick = new Promise<null>((resolve) => setTimeout(() => resolve(null), CANCEL_CHECK_MS))
    const arrived = await Promise.race([reply.then((value) => ({ value })), tick])
    await checkpoint()
    if (arrived) return arrived.value
  }
}

/** Shares a zip of everything, or with `phoneOnly` of what is here without asking the server. */
export async function downloadData({ phoneOnly }: { phoneOnly: boolean }, watcher: Watcher) {
  const account = storedAccount.read()
  const asksServer = account && !phoneOnly
  const checkpoint = checkpointFor(watcher)
  if (asksServer) {
    await waitFor(sync(), checkpoint)
    if (!storedRestored.read() || syncProblem.read()) throw new IncompleteData()
  }

  async function pointsOf({ id }: { id: string }) {
    const stored = readPoints(id)
    if (stored || !asksServer || !readRun(id)) return stored ?? null
    const fetched = fetchPoints(id).catch(() => Promise.reject(new IncompleteData()))
    return waitFor(fetched, checkpoint)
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
