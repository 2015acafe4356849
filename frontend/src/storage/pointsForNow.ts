// Only until every caller imports from points.ts.
import type { TrackPoint } from '@relaxed/core/track'
import { currentOwner, routesStorage } from './owner'
import { packedPointsSchema, packPoints } from './packedPoints'

export const readPoints = (id: string, owner = currentOwner()) =>
  routesStorage(owner).read(id, packedPointsSchema)

export const writePoints = (id: string, points: readonly TrackPoint[]) =>
  routesStorage().write(id, packPoints(points))
