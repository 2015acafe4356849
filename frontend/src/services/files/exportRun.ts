import { fileNameOf } from '@relaxed/core/files/exportArchive'
import { gpxParts } from '@relaxed/core/files/gpxParts'
import type { Run } from '@relaxed/core/schemas/run'
import type { TrackPoint } from '@relaxed/core/track/track'
import { shareFile } from '../../device/files'
import { checkpointFor } from './checkpoints'

export { fileNameOf }

export const exportRun = (run: Run, points: TrackPoint[]) =>
  shareFile(fileNameOf(run, 'gpx'), 'gpx', async (write) => {
    const checkpoint = checkpointFor()
    for (const part of gpxParts(run, points)) {
      write(new TextEncoder().encode(part))
      await checkpoint()
    }
  })
