import { baseName, type Listing } from '../activity'
import type { Chunks } from '../bytes/byteSource'
import { asUtf8 } from '../bytes/text'
import { FileError } from '../fileError'
import { pausesBetween } from '../formats/timerEvents'
import { timeOf } from '../formats/values'
import { sportListed } from '../sport'
import { MOST_LISTINGS } from './csvIndex'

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
const tagsIn = (xml: string, start: string) => xml.match(new RegExp(`<${start}[^<>]*>`, 'g')) ?? []

function describe(workout: string): Listing {
  const type = attribute(workout, 'workoutActivityType')?.replace('HKWorkoutActivityType', '') ?? ''
  const [zone = ''] = tagsIn(workout, 'MetadataEntry key="HKTimeZone"')
  const events = tagsIn(workout, 'WorkoutEvent type="HKWorkoutEventType(Pause|Resume)"')
  return {
    sport: sportListed(type),
    title: type.replace(/\B[A-Z]/g, ' $&'),
    date: timeOf(attribute(workout, 'startDate') ?? '') || undefined,
    timeZone: attribute(zone, 'value'),
    pauses: pausesBetween(
      events.map((tag) => ({
        t: timeOf(attribute(tag, 'date') ?? ''),
        running: tag.includes('Resume'),
      })),
    ),
  }
}

export async function readAppleHealthIndex(chunks: Chunks) {
  const listings: Listing[] = []
  let unread = ''
  for await (const chunk of asUtf8(chunks)) {
    const parts = (unread + chunk).split(CLOSE)
    const rest = parts.pop() ?? ''
    for (const part of parts) {
      const workout = part.slice(part.lastIndexOf(OPEN))
      const [listing, routes] = [describe(workout), tagsIn(workout, 'FileReference')]
      if (!routes.length) listings.push(listing)
      for (const tag of routes)
        listings.push({ ...listing, file: baseName(attribute(tag, 'path') ?? '') })
      if (listings.length > MOST_LISTINGS) throw new FileError('overloaded')
    }
    const begun = rest.includes(OPEN) ? rest.slice(rest.lastIndexOf(OPEN)) : ''
    unread = begun && begun.length < LONGEST_WORKOUT ? begun : rest.slice(-OPEN.length)
  }
  return listings
}
