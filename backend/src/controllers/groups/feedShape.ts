import { distinctZones } from '@relaxed/core/hiding/hiddenZones'
import { sharedShape, type Shape } from '@relaxed/core/hiding/shape'
import { zonesNear } from '@relaxed/core/hiding/zonesNear'
import type { HiddenZone } from '@relaxed/core/schemas/run'
import { splitSegments, type TrackPoint } from '@relaxed/core/track/track'

/** So many zones would leave next to nothing of a route, and cutting each out takes time. */
const MOST_ZONES_ON_A_ROUTE = 300

/** What a group sees of a route, at a cost that the runner's other zones hardly change. */
export function feedShape(outline: TrackPoint[], zones: HiddenZone[]): Shape {
  // Each may be given twice, as the run's and as the account's.
  const most = 2 * MOST_ZONES_ON_A_ROUTE + 1
  const near = distinctZones(zonesNear(splitSegments(outline), zones, { most }))
  return near.length > MOST_ZONES_ON_A_ROUTE ? [] : sharedShape(outline, near)
}
