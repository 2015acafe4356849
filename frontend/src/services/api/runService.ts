import { runChangesSchema } from '@relaxed/core/schemas/runChanges'
import {
  runWithPackedPointsSchema,
  serverRunSchema,
  type RunUpload,
} from '@relaxed/core/schemas/sync'
import { z } from 'zod'
import type { Owner } from '../createServices'

// A long run on a weak signal needs far longer than any other call.
const WITH_POINTS = { timeout: 120_000 }

export const putRun = (owner: Owner, id: string, data: RunUpload) =>
  owner.sendSignedIn(
    { method: 'PUT', url: `/runs/${id}`, data, ...(data.points && WITH_POINTS) },
    serverRunSchema,
  )

export const deleteRun = (owner: Owner, id: string) =>
  owner.sendSignedIn({ method: 'DELETE', url: `/runs/${id}` }, z.object({}))

export const getRun = (owner: Owner, id: string) =>
  owner.sendSignedIn(
    { url: `/runs/${id}`, params: { points: 'packed' }, ...WITH_POINTS },
    runWithPackedPointsSchema,
  )

export const getRunChanges = (owner: Owner, cursor: number) =>
  owner.sendSignedIn({ url: '/runs', params: { cursor, checksum: true } }, runChangesSchema)
