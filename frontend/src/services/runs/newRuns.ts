import { endsOf } from '@relaxed/core/hiding/ends'
import { zonesForEnds } from '@relaxed/core/hiding/hiddenZones'
import type { Recording, Run } from '@relaxed/core/schemas/run'
import { estimateCalories } from '@relaxed/core/track/figures'
import { secureRandom } from '../../device/random'
import { packPoints } from '../../storage/runs/packedPoints'
import { NEVER_SENT } from '../../storage/runs/storedRun'
import type { Owner } from '../createServices'
import { recordedFields } from './versions'

type Choices = Partial<Pick<Run, 'note' | 'visibility' | 'calories' | 'zones'>>

/** All the work on a new run that goes through its points. It stores nothing. */
export function prepareRun(owner: Owner, recording: Recording, choices: Choices = {}) {
  const { id, timeZone, distanceM, points } = recording
  return {
    run: {
      ...{ id, timeZone, ...recordedFields(recording) },
      note: choices.note ?? null,
      visibility: choices.visibility ?? 'private',
      calories: choices.calories ?? estimateCalories(distanceM, owner.profile.read().weightKg),
      zones: choices.zones ?? [],
    },
    ends: endsOf(recording),
    packed: packPoints(points),
  }
}
export type PreparedRun = ReturnType<typeof prepareRun>

/** Zones are chosen only now, so that runs prepared together share them. */
export function storeNewRun(owner: Owner, { run, ends, packed }: PreparedRun) {
  const zones = zonesForEnds(ends, owner.zones.all(), secureRandom, run.zones)
  const updatedAt = new Date().toISOString()
  owner.points.addWithRun({ ...run, ...NEVER_SENT, zones, updatedAt, editCounts: {} }, packed)
}
