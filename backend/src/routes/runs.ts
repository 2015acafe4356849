import { runChangesQuerySchema, runChangesSchema } from '@relaxed/core/schemas/runChanges'
import * as sync from '@relaxed/core/schemas/sync'
import type { FastifyInstance } from 'fastify'
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod'
import { Readable } from 'node:stream'
import type { Api } from '../api'
import { listChanges } from '../controllers/runs/changes'
import * as runs from '../controllers/runs/runs'
import type { UploadReader } from '../uploads/uploadReader'
import { byId, done, takes } from './schemas'

/** The body stays a stream until `readUpload` checks it, against the schema that is published here. */
function addUploadRoute(server: FastifyInstance, api: Api, readUpload: UploadReader) {
  server.removeAllContentTypeParsers()
  server.addContentTypeParser('application/json', async (_: unknown, payload: Readable) => payload)
  server.put<{ Params: { id: string }; Body: Readable | undefined }>(
    '/runs/:id',
    {
      ...takes({ params: byId, body: sync.runUploadSchema }, sync.serverRunSchema),
      validatorCompiler: (part) =>
        part.httpPart === 'body' ? () => true : validatorCompiler({ ...part, schema: byId }),
    },
    async (r) =>
      runs.upload(api, r.userId, r.params.id, await readUpload(r.body ?? Readable.from([]))),
  )
}

export function addRunRoutes(server: FastifyInstance, api: Api, readUpload: UploadReader) {
  const app = server.withTypeProvider<ZodTypeProvider>()
  app.get('/runs', takes({ querystring: runChangesQuerySchema }, runChangesSchema), (r) =>
    listChanges(api, r, r.query.cursor, r.query.checksum),
  )
  app.get(
    '/runs/:id',
    takes({ params: byId, querystring: sync.runQuerySchema }, sync.runInEitherFormSchema),
    (r) => runs.show(api, r.userId, r.params.id, r.query.points),
  )
  app.register(async (scope) => addUploadRoute(scope, api, readUpload))
  app.delete('/runs/:id', takes({ params: byId }, done), (r) =>
    runs.remove(api, r.userId, r.params.id),
  )
}
