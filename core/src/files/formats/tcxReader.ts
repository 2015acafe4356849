import { hasPosition } from '../../track/track'
import { readingAt, type Activity, type Reading } from '../activity'
import { FileError } from '../fileError'
import { sportListed } from '../sport'
import type { XmlReader } from './readXml'
import { numberOf, timeOf } from './values'

export function tcxReader(): XmlReader {
  const activities: Activity[] = []
  let activity: Activity | undefined
  let reading: Reading | undefined
  let [lapHasTrack, hasCourse, readings] = [false, false, 0]

  function endPoint(point: Reading, into: Activity) {
    // A point with no position is ordinary here: it carries a heart rate, or marks a button press.
    if (hasPosition(point) && !(point.t > 0)) into.skippedPoints = (into.skippedPoints ?? 0) + 1
    into.spans[into.spans.length - 1]?.push(point)
    reading = undefined
    readings++
  }

  return {
    open(name, attributes) {
      if (name === 'Trackpoint' && activity) reading = readingAt(NaN)
      else if (name === 'Lap') lapHasTrack = false
      else if (name === 'Course') hasCourse = true
      else if (name === 'Activity')
        activity = { sport: sportListed(attributes.Sport ?? ''), spans: [[]] }
      else if (name === 'Track') {
        // Each lap has a track of its own. A further one in the same lap follows a pause.
        if (lapHasTrack && activity?.spans.at(-1)?.length) activity.spans.push([])
        lapHasTrack = true
      }
    },
    close(name, parent, text) {
      if (!activity) return
      if (reading) {
        if (name === 'Trackpoint') endPoint(reading, activity)
        else if (name === 'Time') reading.t = timeOf(text)
        else if (name === 'LatitudeDegrees') reading.lat = numberOf(text)
        else if (name === 'LongitudeDegrees') reading.lon = numberOf(text)
      } else if (name === 'Notes' && parent === 'Activity') activity.note = text
      else if (name === 'TotalTimeSeconds')
        activity.timerSeconds = (activity.timerSeconds ?? 0) + numberOf(text)
      else if (name === 'Activity') {
        activities.push(activity)
        activity = undefined
      }
    },
    held: () => ({ readings, activities: activities.length }),
    end() {
      if (hasCourse && !activities.length) throw new FileError('noTimes')
      return activities
    },
  }
}
