import compress from '@fastify/compress'
import rateLimit from '@fastify/rate-limit'
import swagger from '@fastify/swagger'
import Fastify from 'fastify'
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod'
import { compile, type ZodType } from 'zod'
import type { Api } from './api'
import { errorHandler, loggable } from './errors'
import { notFound, Refusal } from './refusal'
import { addRoutes } from './routes'
import { takeTurnsByAccount } from './security/accountTurns'
import { jsonCounter, TOO_MANY_FIELDS } from './security/jsonBody'
import { guardTransport, tlsOptions } from './security/transport'
import { uploadReader } from './uploads/uploadReader'
import { serveWebApp } from './web'

const REQUEST_TIMEOUT_MS = 120_000

const JSON_LIMITS = { containers: 1000, values: 5000 }
const TOO_MANY = { values: 'A body holds at most 5,000 values', fields: TOO_MANY_FIELDS }

interface BuiltFiles {
  /** The folder of the web build. Without it, this is the API alone. */
  webRoot?: string
  /** Without it, every upload is read on the main thread. */
  uploadWorker?: URL
}

export async function buildServer(api: Api, { webRoot, uploadWorker }: BuiltFiles = {}) {
  const app = Fastify({
    https: tlsOptions(api.config),
    trustProxy: api.config.TLS_PROXY,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: errorHandler(api),
  })
  // Compiled, since checking a run's points is otherwise the largest cost of sending it either way.
  app.setValidatorCompiler<ZodType>((route) =>
    validatorCompiler({ ...route, schema: compile(route.schema) }),
  )
  app.setSerializerCompiler<ZodType>(({ schema }) => {
    const reply = compile(schema)
    return (data) => JSON.stringify(reply.parse(data))
  })
  app.setErrorHandler(errorHandler(api))

  // HTTP clients often label an empty body as JSON, which Fastify would refuse.
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      const passed = jsonCounter(JSON_LIMITS)(body)
      if (passed) return done(new Refusal('invalid_request', TOO_MANY[passed]))
      return !body.length ? done(null) : parseJson(request, body.toString(), done)
    },
  )

  await guardTransport(app, api.config)
  // A smaller reply fits in the first packets either way.
  await app.register(compress, { encodings: ['gzip'], threshold: 4096 })
  await app.register(rateLimit, { global: false })
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Relaxed Running Tracker', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  })

  // The route's pattern is logged, never the URL, which can hold an invite code.
  if (api.config.MODE === 'production')
    app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) =>
      api.log({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }),
    )

  takeTurnsByAccount(app)
  // What is erased is in the log before the reply says so, unless the log cannot be written.
  app.addHook('onSend', async ({ method }) => {
    if (method !== 'GET' && api.erasures.isBehind())
      await api.erasures.catchUp().catch((error) => api.log(loggable(error)))
  })

  await addRoutes(app, api, uploadReader(uploadWorker), Boolean(webRoot))
  const sendPage = webRoot && (await serveWebApp(app, webRoot))
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html')
    if (sendPage && wantsPage) return sendPage(reply)
    throw notFound('route')
  })
  return app
}
