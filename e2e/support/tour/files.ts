import { bus, jog, simulateFixes } from '@relaxed/core/testing/fixes'
import { later } from '@relaxed/core/testing/importing'
import { loopPoints, MONDAY_MORNING } from '@relaxed/core/testing/routes'
import { gpxFile } from '@relaxed/core/testing/trackFiles'
import { chooseFiles, holdReads } from '../files'
import type { Visit } from './visit'

export async function visitFiles({ phone, words, arrive }: Visit) {
  const { common, files } = words
  await phone.tab(common.tabs.history)
  await phone.tap(files.import)
  await arrive('import', files.intro.title)

  const points = later(loopPoints(), -86_400)
  const release = await holdReads(phone)
  const picked = {
    'run.gpx': gpxFile(points),
    'again.gpx': gpxFile(points),
    'ride.gpx': gpxFile(later(points, -86_400), { name: 'To work', type: 'cycling' }),
    'then-bus.gpx': gpxFile(
      simulateFixes([jog(300), ...bus(4)], { startedAt: MONDAY_MORNING - 3 * 86_400_000 }).map(
        (fix) => ({ ...fix, segment: 0 }),
      ),
      { name: 'Park, and the bus home', type: 'running' },
    ),
    'Morning_Run_along_the_river_2025-06-01.gpx': '<gpx><trk>',
  }
  await chooseFiles(phone, picked, files.choose)
  await arrive('import-progress', files.working.title)
  await release()
  await arrive('import-report', files.problem.damaged)
  await phone.tap(common.done)
}
