import { createEmitter } from '@relaxed/core/emitter'
import type { BadgeCode } from '@relaxed/core/habits/badges'
import type { shareFile } from '../device/files'
import { once } from '../storage/once'
import type { PhoneData } from '../storage/openPhoneData'
import type { OwnerData } from '../storage/owner/ownerData'
import { createClient, type ClientPorts, type Send } from './api/client'
import { createSignIn } from './api/signedIn'
import { createTokens, type Secret } from './api/tokens'
import type { LibraryChange } from './runs/runLibrary'
import { createSync, type Sync, type SyncNotice } from './sync/queue'

export interface ServicePorts extends ClientPorts {
  secret: Secret
  readPhoneId(): string
  reportCrash(error: unknown): void
  shareFile: typeof shareFile
  /** Copies made for the share sheet go when what they were made of does. */
  removeSharedFiles(): void
}

function createEvents() {
  return {
    /** The server has been brought up to date. */
    synced: createEmitter(),
    /** Things that the runner should be told as they happen. */
    notices: createEmitter<SyncNotice>(),
    /** For what the runner does to their runs on this phone, and not for what a sync brings. */
    libraryChanged: createEmitter<LibraryChange>(),
  }
}

/** The current owner's data, with its link to the server. Each sign-in makes a new one. */
export interface Owner extends OwnerData {
  sendSignedIn: Send
  sync: Sync['sync']
  syncProblem(): Sync['problem']
  events: ReturnType<typeof createEvents>
  phoneId(): string
  removeSharedFiles(): void
  /** The new badges that the last Save or import earned, until a screen takes them. */
  badgesToAnnounce: Record<'save' | 'import', BadgeCode[]>
  /** The account's deletion is being asked for at this moment. */
  isBeingDeleted: boolean
}

/** One phone's data and its way to the server. A service takes this, or its `owner()`, first. */
export function createServices(data: PhoneData, ports: ServicePorts) {
  const { shareFile, removeSharedFiles } = ports
  const client = createClient(ports)
  const tokens = createTokens(ports.secret)
  const events = createEvents()
  let current: Owner | undefined

  function connect(ownerData: OwnerData): Owner {
    const queue = once(() => createSync(owner, ports.reportCrash))
    const owner: Owner = {
      ...ownerData,
      sendSignedIn: createSignIn(ownerData, { device: data.device, tokens, send: client.send }),
      sync: () => queue().sync(),
      syncProblem: () => queue().problem,
      events,
      phoneId: once(ports.readPhoneId),
      removeSharedFiles,
      badgesToAnnounce: { save: [], import: [] },
      isBeingDeleted: false,
    }
    return owner
  }

  const owner = () => (current?.isOpen() ? current : (current = connect(data.owner())))

  return { ...data, ...client, tokens, events, owner, shareFile, removeSharedFiles }
}

export type Services = ReturnType<typeof createServices>
