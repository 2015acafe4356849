import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import type { Api } from './api'
import type { Log } from './progress'
import { Refusal, tooLarge } from './refusal'

/** Messages from drivers and parsers quote their input, so only the kind and place are logged. */
export function loggable(error: unknown) {
  const { name, code, stack = '', message = '' } = error as Partial<FastifyError>
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
  return { error: name, code, at: frames.slice(0, 5).map((line) => line.trim()) }
}

/** For work that is tried over and over: a failure is logged once, until it has worked again. */
export function logFirstFailure(log: Log, about: object = {}) {
  let isFailing = false
  return (work: Promise<void>) =>
    work.then(
      () => void (isFailing = false),
      (error: unknown) => {
        if (!isFailing) log({ ...about, ...loggable(error) })
        isFailing = true
      },
    )
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error
  const [issue] = error.validation ?? []
  if (issue)
    return new Refusal(
      'invalid_request',
      `${issue.instancePath.slice(1) || error.validationContext}: ${issue.message}`,
    )
  if (error.statusCode === 413) return tooLarge(request.routeOptions.bodyLimit)
  if (error.statusCode === 429) return new Refusal('too_many_requests', error.message)
  return (error.statusCode ?? 500) < 500 ? new Refusal('invalid_request', error.message) : null
}

export const errorHandler =
  (api: Api) => (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const refusal = refusalFor(error, request)
    if (!refusal) api.log(loggable(error))
    const { status, code, message, more } =
      refusal ?? new Refusal('server_error', 'Something went wrong on the server. Try again.')
    // The rest of the body is left unread, so the connection cannot carry another request.
    if (code === 'too_large') reply.header('Connection', 'close')
    if (more.retryAfterSeconds) reply.header('Retry-After', more.retryAfterSeconds)
    return reply.status(status).send({ code, message, receipt: more.receipt })
  }
