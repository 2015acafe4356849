import { XMLParser, XMLValidator } from 'fast-xml-parser'
import type { TrackPoint } from '../track'
import { GpxError } from './gpxError'

export type Fix = Omit<TrackPoint, 'segment'>

const hasPosition = ({ lat, lon }: Fix) =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0)

export interface GpxTrack {
  description: string
  segments: Fix[][]
}

export interface GpxFile {
  tracks: GpxTrack[]
  /** Points with no readable time or position. */
  skippedPoints: number
}

/** Most apps leave accuracy out, having filtered by it already. */
const ASSUMED_ACCURACY_M = 10

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
})

const child = (node: unknown, name: string): unknown =>
  typeof node === 'object' && node !== null ? Reflect.get(node, name) : undefined

// A lone element is parsed as itself, not as a list of one.
const children = (node: unknown, name: string): unknown[] => [child(node, name) ?? []].flat()

function textOf(node: unknown, name: string): string {
  const [found] = children(node, name)
  const text = child(found, '#text') ?? found
  return typeof text === 'string' ? text : ''
}

// Apps that format numbers by the phone's language write decimal commas.
const numberOf = (text: string) => (text.trim() ? Number(text.replace(',', '.')) : NaN)

const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))?\s*(?:Z|([+-]\d\d):?(\d\d)?)?$/i

// GPX times are UTC unless they say otherwise.
function timeOf(text: string): number {
  const [, day, time, fraction = '', hours, minutes = '00'] = ISO_TIME.exec(text) ?? []
  const zone = hours ? `${hours}:${minutes}` : 'Z'
  return day ? Date.parse(`${day}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`) : NaN
}

function fixOf(point: unknown): Fix {
  const accuracyM = numberOf(textOf(child(point, 'extensions'), 'hAcc'))
  return {
    t: timeOf(textOf(point, 'time')),
    lat: numberOf(textOf(point, 'lat')),
    lon: numberOf(textOf(point, 'lon')),
    accuracyM: accuracyM > 0 ? accuracyM : ASSUMED_ACCURACY_M,
  }
}

function rootOf(xml: string): unknown {
  if (!/<(\w+:)?gpx[\s>/]/.test(xml)) throw new GpxError('notGpx')
  if (XMLValidator.validate(xml) !== true) throw new GpxError('damaged')
  try {
    return child(parser.parse(xml), 'gpx')
  } catch {
    throw new GpxError('damaged')
  }
}

export function parseGpx(xml: string): GpxFile {
  const root = rootOf(xml.trim())
  let [found, timed, kept] = [0, 0, 0]
  const tracks = children(root, 'trk').map((track) => ({
    description: textOf(track, 'desc'),
    segments: children(track, 'trkseg').map((segment) => {
      const all = children(segment, 'trkpt').map(fixOf)
      const withTime = all.filter(({ t }) => t > 0)
      const fixes = withTime.filter(hasPosition)
      found += all.length
      timed += withTime.length
      kept += fixes.length
      return fixes
    }),
  }))
  const isPlannedRoute = found ? !timed : children(root, 'rte').length > 0
  if (isPlannedRoute) throw new GpxError('noTimes')
  if (!kept) throw new GpxError('noTrack')
  return { tracks, skippedPoints: found - kept }
}
