import { baseName, type ArchiveIndex, type Description } from '../activity'
import type { ByteSource } from '../bytes/byteSource'
import { utf8ChunksOf } from '../bytes/text'
import type { Checkpoint } from '../checkpoint'
import { pausesBetween } from '../formats/timerEvents'
import { timeOf } from '../formats/values'
import { sportListed } from '../sport'

// The workouts are a sliver of a file that can be gigabytes long, and that some versions of iOS
// write as invalid XML. So they are searched for, and the rest is not parsed.

const [OPEN, CLOSE] = ['<Workout ', '</Workout>']
const LONGEST_WORKOUT = 1024 * 1024

/** The file beside the routes' folder. Its name is in the phone's language. */
export function appleHealthIndexTest(paths: string[]) {
  const folder = paths.find((path) => path.includes('workout-routes/'))?.split('workout-routes/')[0]
  return (path: string) =>
    folder !== undefined && path === folder + baseName(path) && /(?<!_cda)\.xml$/i.test(path)
}

const attribute = (xml: string, name: string) => new RegExp(` ${name}="([^"]*)"`).exec(xml)?.[1]
const tagsIn = (xml: string, start: string) => xml.match(new RegExp(`<${start}[^>]*>`, 'g')) ?? []

function describe(workout: string): Description {
  const type = attribute(workout, 'workoutActivityType') ?? ''
  const [zone = ''] = tagsIn(workout, 'MetadataEntry key="HKTimeZone"')
  const events = tagsIn(workout, 'WorkoutEvent type="HKWorkoutEventType(Pause|Resume)"')
  return {
    sport: sportListed(type.replace('HKWorkoutActivityType', '')),
    timeZone: attribute(zone, 'value'),
    pauses: pausesBetween(
      events.map((tag) => ({
        t: timeOf(attribute(tag, 'date') ?? ''),
        running: tag.includes('Resume'),
      })),
    ),
  }
}

export async function readAppleHealthIndex(source: ByteSource, checkpoint: Checkpoint) {
  const index: ArchiveIndex = new Map()
  let unread = ''
  for await (const chunk of utf8ChunksOf(source, checkpoint)) {
    const parts = (unread + chunk).split(CLOSE)
    const rest = parts.pop() ?? ''
    for (const part of parts) {
      const workout = part.slice(part.lastIndexOf(OPEN))
      for (const tag of tagsIn(workout, 'FileReference'))
        index.set(baseName(attribute(tag, 'path') ?? ''), describe(workout))
    }
    const begun = rest.includes(OPEN) ? rest.slice(rest.lastIndexOf(OPEN)) : ''
    unread = begun && begun.length < LONGEST_WORKOUT ? begun : rest.slice(-OPEN.length)
  }
  return index
}
