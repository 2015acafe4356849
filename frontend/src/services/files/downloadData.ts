import { dayIn } from '@relaxed/core/calendar'
import type { Checkpoint } from '@relaxed/core/files/checkpoint'
import { exportArchive } from '@relaxed/core/files/exportArchive'
import { deviceTimeZone } from '../../device/locale'
import type { Services } from '../createServices'
import { fetchPoints } from '../sync/fetchPoints'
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
export async function downloadData(
  services: Services,
  { phoneOnly }: { phoneOnly: boolean },
  watcher: Watcher,
) {
  const owner = services.owner()
  const account = services.device.account.read()
  const asksServer = account && !phoneOnly
  const checkpoint = checkpointFor(watcher)
  if (asksServer) {
    await waitFor(owner.sync(), checkpoint)
    if (!owner.restored.read() || owner.syncProblem().read()) throw new IncompleteData()
  }

  async function pointsOf({ id }: { id: string }) {
    const stored = owner.points.read(id)
    if (stored || !asksServer || !owner.runs.read(id)) return stored ?? null
    const fetched = fetchPoints(owner, id).catch(() => Promise.reject(new IncompleteData()))
    return waitFor(fetched, checkpoint)
  }

  const runs = []
  for (const { id } of owner.runs.newestFirst()) {
    runs.push(owner.runs.read(id) ?? [])
    await checkpoint()
  }
  const oldestFirst = runs.flat().reverse()
  const documents = {
    profile: { email: account?.email ?? null, ...owner.profile.read() },
    badges: owner.badges.read(),
  }
  await services.shareFile(
    `relaxed-running-${dayIn(Date.now(), deviceTimeZone())}.zip`,
    'zip',
    (write) => exportArchive(oldestFirst, documents, { pointsOf, write, checkpoint }),
  )
}
