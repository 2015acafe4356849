import { estimateCalories } from '@relaxed/core/figures'
import { zonesForRun } from '@relaxed/core/route/hiddenZones'
import { overviewOf } from '@relaxed/core/route/overview'
import { thumbnailOf } from '@relaxed/core/route/thumbnail'
import { scaleCalories } from '@relaxed/core/route/trim'
import type { Recording, Run } from '@relaxed/core/schemas/run'
import { removeSharedFiles } from '../device/files'
import { secureRandom } from '../device/random'
import { storedAccount } from '../storage/device'
import { setPendingChange } from '../storage/outbox'
import { storedProfile } from '../storage/profile'
import {
  accountZones,
  readRun,
  removePoints,
  removeRuns,
  writePoints,
  writeRuns,
  type StoredRun,
} from '../storage/runs'
import { sync } from './sync/queue'
import { editedAfter, mayBeShared } from './sync/reconcile'

// Every change lands on the phone first, and throws if the phone has no room for it.

type RunChoices = Pick<Run, 'note' | 'visibility'>

function measuredPart(recording: Recording, zones: Run['zones']) {
  const { id, startedAt, endedAt, timeZone, activeSeconds, pauses, distanceM, steps, points } =
    recording
  return {
    ...{ id, startedAt, endedAt, timeZone, activeSeconds, pauses, distanceM, steps },
    zones: zonesForRun(recording, accountZones(), secureRandom, zones),
    thumbnail: thumbnailOf(points),
    overview: overviewOf(points),
  }
}

function keep(run: StoredRun, points?: Recording['points']) {
  if (points) writePoints(run.id, points)
  if (storedAccount.read()) setPendingChange([run.id], 'put')
  writeRuns([{ ...run, syncState: 'local', refused: false }])
  void sync()
}

/** `previewedZones` are those the runner was shown, so that others see the same. */
export function addRun(
  recording: Recording,
  choices: RunChoices,
  previewedZones: Run['zones'] = [],
) {
  const run: StoredRun = {
    ...measuredPart(recording, previewedZones),
    ...choices,
    calories: estimateCalories(recording.distanceM, storedProfile.read().weightKg),
    updatedAt: new Date().toISOString(),
    syncState: 'local',
    refused: false,
    confirmed: null,
    sent: [],
  }
  try {
    keep(run, recording.points)
  } catch (error) {
    // Half a run would be uploaded even after a Discard.
    removeRuns([run.id])
    throw error
  }
}

export function editRun(id: string, changes: Partial<Run>, points?: Recording['points']) {
  const run = readRun(id)
  if (run) keep({ ...run, ...changes, updatedAt: editedAfter(run, Date.now()) }, points)
}

export function replaceWithTrimmed(trimmed: Recording) {
  const run = readRun(trimmed.id)
  if (!run || trimmed.endedAt >= run.endedAt) return
  const calories = scaleCalories(run, trimmed.distanceM)
  editRun(run.id, { ...measuredPart(trimmed, run.zones), calories }, trimmed.points)
}

export function removeRun(id: string) {
  const run = readRun(id)
  // First, to make room for the writes below on a full phone.
  removePoints([id])
  if (run && storedAccount.read())
    setPendingChange([id], mayBeShared(run) ? 'deleteShared' : 'delete')
  removeRuns([id])
  removeSharedFiles()
  void sync()
}
