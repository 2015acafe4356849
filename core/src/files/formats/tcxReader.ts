import { hasPosition, sampleAt, type Activity, type Sample } from '../activity'
import { FileError } from '../fileError'
import { sportListed } from '../sport'
import type { XmlReader } from './readXml'
import { numberOf, timeOf } from './values'

export function tcxReader(): XmlReader {
  const activities: Activity[] = []
  let activity: Activity | undefined
  let sample: Sample | undefined
  let [lapHasTrack, hasCourse, samples] = [false, false, 0]

  function endPoint(point: Sample, into: Activity) {
    // A point with no position is ordinary here: it carries a heart rate, or marks a button press.
    if (hasPosition(point) && !(point.t > 0)) into.skippedPoints = (into.skippedPoints ?? 0) + 1
    into.stretches[into.stretches.length - 1]?.push(point)
    sample = undefined
    samples++
  }

  return {
    open(name, attributes) {
      if (name === 'Trackpoint' && activity) sample = sampleAt(NaN)
      else if (name === 'Lap') lapHasTrack = false
      else if (name === 'Course') hasCourse = true
      else if (name === 'Activity')
        activity = { sport: sportListed(attributes.Sport ?? ''), stretches: [[]] }
      else if (name === 'Track') {
        // Each lap has a track of its own. A further one in the same lap follows a pause.
        if (lapHasTrack && activity?.stretches.at(-1)?.length) activity.stretches.push([])
        lapHasTrack = true
      }
    },
    close(name, parent, text) {
      if (!activity) return
      if (sample) {
        if (name === 'Trackpoint') endPoint(sample, activity)
        else if (name === 'Time') sample.t = timeOf(text)
        else if (name === 'LatitudeDegrees') sample.lat = numberOf(text)
        else if (name === 'LongitudeDegrees') sample.lon = numberOf(text)
      } else if (name === 'Notes' && parent === 'Activity') activity.note = text
      else if (name === 'TotalTimeSeconds')
        activity.timerSeconds = (activity.timerSeconds ?? 0) + numberOf(text)
      else if (name === 'Activity') {
        activities.push(activity)
        activity = undefined
      }
    },
    held: () => ({ samples, activities: activities.length }),
    end() {
      if (hasCourse && !activities.length) throw new FileError('noTimes')
      return activities
    },
  }
}
