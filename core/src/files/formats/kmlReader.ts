import { hasPosition } from '../../track/track'
import { readingAt, type Activity, type Reading } from '../activity'
import { FileError } from '../fileError'
import { sportNamed } from '../sport'
import type { XmlReader } from './readXml'
import { numberOf, timeOf } from './values'

/** Where OpenTracks and My Tracks give the sport. */
const SPORT_FIELDS = ['activityType', 'type']
/** Some apps write a table of figures as the description. */
const MARKUP = /<\w[^>]*>/

/** A timed KML file has `Track`s, whose nth time, position and accuracy make the nth reading. */
export function kmlReader(): XmlReader {
  const activities: Activity[] = []
  let about: Record<string, string> = {}
  let spans: Reading[][] = []
  let track: Reading[] | undefined
  let [times, places, accuracies, field, hasLine, readings] = [0, 0, 0, '', false, 0]

  function nth(within: Reading[], index: number) {
    if (index === within.length) readings++
    return (within[index] ??= readingAt(NaN))
  }

  function closeInTrack(within: Reading[], name: string, text: string) {
    if (name === 'when') nth(within, times++).t = timeOf(text)
    else if (name === 'coord') {
      const [lon, lat] = text.trim().split(/\s+/)
      Object.assign(nth(within, places++), { lat: numberOf(lat), lon: numberOf(lon) })
    } else if (name === 'value' && field === 'accuracy_horizontal') {
      const reading = within[accuracies++]
      if (reading && numberOf(text) > 0) reading.accuracyM = numberOf(text)
    } else if (name === 'Track') {
      if (within.length) spans.push(within)
      track = undefined
    }
  }

  function endPlacemark() {
    const { name, description = '', activityType = '', type = '' } = about
    if (spans.length)
      activities.push({
        spans,
        skippedPoints: spans.flat().filter((it) => hasPosition(it) && !(it.t > 0)).length,
        sport: sportNamed(activityType) ?? sportNamed(type),
        title: name,
        note: (!MARKUP.test(description) && description) || name,
      })
    spans = []
  }

  return {
    open(name, attributes) {
      if (name === 'Placemark') about = {}
      else if (name === 'Track') [track, times, places, accuracies] = [[], 0, 0, 0]
      else if (name === 'LineString') hasLine = true
      else if (name.endsWith('Data')) field = attributes.name ?? ''
    },
    close(name, parent, text) {
      if (track) closeInTrack(track, name, text)
      else if (name === 'Placemark') endPlacemark()
      else if (name === 'value' && SPORT_FIELDS.includes(field)) about[field] = text
      else if (parent === 'Placemark' && (name === 'name' || name === 'description'))
        about[name] = text.trim()
    },
    held: () => ({ readings, activities: activities.length }),
    end() {
      if (hasLine && !activities.length) throw new FileError('noTimes')
      return activities
    },
  }
}
