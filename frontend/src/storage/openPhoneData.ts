import { createEmitter, stopAll } from '@relaxed/core/emitter'
import { openDeviceValues } from './deviceValues'
import { openDisk, type DiskPorts } from './disk/disk'
import type { Watchable } from './disk/storedValue'
import { openRunCues } from './liveRun/cues'
import { openRunDraft } from './liveRun/runDraft'
import { GUEST_PREFIX, openOwnerData, type OwnerData } from './owner/ownerData'
import type { Region } from './owner/profile'

/** All that is stored on one phone. It holds the current owner's data, and swaps it for the next's. */
export function openPhoneData({ region, ...diskPorts }: DiskPorts & { region: Region }) {
  const disk = openDisk(diskPorts)
  const device = openDeviceValues(disk.device)
  const ownerChanged = createEmitter()
  let current: OwnerData | undefined

  const guestId = () => GUEST_PREFIX + device.guestNumber.read()
  const ownerId = () => device.account.read()?.id ?? guestId()
  const owner = () => (current ??= openOwnerData(ownerId(), disk, region))

  /** Another owner's data is for taking over or erasing. Nothing follows its changes. */
  const dataOf = (id: string) => (id === ownerId() ? owner() : openOwnerData(id, disk, region))

  function closeOwner() {
    current?.close()
    current = undefined
    ownerChanged.emit()
  }
  device.account.subscribe(() => current?.id !== ownerId() && closeOwner())

  function eraseOwner(id: string) {
    const isCurrent = id === ownerId()
    // The files go first, which makes room on a full phone for whatever is written next.
    disk.erase(`owner.${id}`)
    disk.erase(`routes.${id}`)
    if (id === guestId()) device.guestNumber.update((count) => count + 1)
    if (isCurrent) closeOwner()
  }

  /** Calls `connect` for this owner and for each next one. Gives the way to stop. */
  function followOwner(connect: (data: OwnerData) => () => void) {
    let disconnect = connect(owner())
    const stop = ownerChanged.subscribe(() => {
      disconnect()
      disconnect = connect(owner())
    })
    return () => {
      stop()
      disconnect()
    }
  }

  /** Tells of a change to one of the owner's values, and of a change of owner. */
  function watchOwner(pick: (data: OwnerData) => Watchable, listener: () => void) {
    return stopAll([
      followOwner((data) => pick(data).subscribe(listener)),
      ownerChanged.subscribe(listener),
    ])
  }

  return {
    disk,
    device,
    draft: openRunDraft(disk.liveRun),
    cues: openRunCues(disk.liveRun),

    /** The signed-in account's data, or else the guest's. */
    owner,
    /** Fires when another owner takes over, or the current one is erased. */
    onOwnerChange: ownerChanged.subscribe,
    followOwner,
    watchOwner,
    dataOf,
    /** What was recorded without an account. After an erasure it is a new guest, with new files. */
    guest: () => dataOf(guestId()),
    eraseOwner,

    /** Cue settings and quiet figures. They are kept in the profile, so they go wherever it goes. */
    preferences: {
      read: () => owner().profile.read().preferences,
      subscribe: (listener: () => void) => watchOwner(({ profile }) => profile, listener),
    },

    /** Whether a newer release has used this storage. If so, nothing else may be started. */
    needsNewerApp: () =>
      [disk.device, disk.liveRun, () => owner().storage()].some((open) => open().isFromNewerApp),
  }
}

export type PhoneData = ReturnType<typeof openPhoneData>
