import { runChangesSchema } from '@relaxed/core/schemas/runChanges'
import {
  runWithPackedPointsSchema,
  serverRunSchema,
  type RunUpload,
} from '@relaxed/core/schemas/sync'
import { z } from 'zod'
import { sendSignedIn } from './signedIn'

// A long run on a weak signal needs far longer than any other call.
const WITH_POINTS = { timeout: 120_000 }

export const putRun = (id: string, data: RunUpload) =>
  sendSignedIn(
    { method: 'PUT', url: `/runs/${id}`, data, ...(data.points && WITH_POINTS) },
    serverRunSchema,
  )

export const deleteRun = (id: string) =>
  sendSignedIn({ method: 'DELETE', url: `/runs/${id}` }, z.object({}))

export const getRun = (id: string) =>
  sendSignedIn(
    { url: `/runs/${id}`, params: { points: 'packed' }, ...WITH_POINTS },
    runWithPackedPointsSchema,
  )

export const getRunChanges = (cursor: number) =>
  sendSignedIn({ url: '/runs', params: { cursor, checksum: true } }, runChangesSchema)
