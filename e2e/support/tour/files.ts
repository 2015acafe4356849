import { later, zipOf } from '@relaxed/core/testing/importing'
import { loopPoints } from '@relaxed/core/testing/routes'
import { fitFile, gpxFile } from '@relaxed/core/testing/trackFiles'
import { chooseFiles } from '../files'
import type { Visit } from './visit'

export async function visitFiles({ phone, words, arrive }: Visit) {
  const { common, files } = words
  await phone.tab(common.tabs.history)
  await phone.tap(files.import)
  await arrive('import', files.intro.title)

  const points = later(loopPoints({ metres: 20_000 }), -86_400)
  const again = zipOf({ 'run.fit': fitFile([{ points }]) })
  const copies = Array.from({ length: 900 }, (_, i) => [`${i}.zip`, again])
  await chooseFiles(
    phone,
    {
      'ride.gpx': gpxFile(points, { type: 'cycling' }),
      'Morning_Run_along_the_river_2025-06-01.gpx': '<gpx><trk>',
      'export.zip': zipOf(Object.fromEntries(copies), 0),
    },
    files.choose,
  )
  await arrive('import-progress', files.working.title)
  await phone.tap(common.cancel)
  await arrive('import-report', files.problem.damaged)
  await phone.tap(common.done)
}
