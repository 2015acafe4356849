import type { FastifyInstance, FastifyRequest } from 'fastify'
import { Refusal } from '../refusal'

const WRONG_JOINS_PER_USER = 20
/** Room for a whole club on one network to open an old link, in the browser and then the app. */
const WRONG_LOOKUPS_PER_NETWORK = 200

/** Runs an attempt with an invite code, unless too many have been wrong. Counted in each process. */
export type GuessLimit = <T>(request: FastifyRequest, attempt: () => Promise<T>) => Promise<T>

export const isWrongCode = (error: unknown) =>
  error instanceof Refusal && error.code === 'invite_not_recognised'

function limitGuesses(app: FastifyInstance, who: string, max: number, key = {}): GuessLimit {
  const count = app.createRateLimit({ max, timeWindow: '10 minutes', ...key })
  return async (request, attempt) => {
    // Counted first and given back after, so that guesses made all at once are limited too.
    const limit = await count(request)
    if (!limit.isAllowed && limit.isExceeded)
      throw new Refusal(
        'too_many_requests',
        `A ${who} gets at most ${max} wrong codes in 10 minutes`,
      )
    let wasWrong = false
    try {
      return await attempt()
    } catch (error) {
      wasWrong = isWrongCode(error)
      throw error
    } finally {
      if (!wasWrong) await count(request, { refund: true })
    }
  }
}

export const limitJoins = (app: FastifyInstance) =>
  limitGuesses(app, 'user', WRONG_JOINS_PER_USER, {
    keyGenerator: ({ userId }: FastifyRequest) => userId,
  })

export const limitLookups = (app: FastifyInstance) =>
  limitGuesses(app, 'network', WRONG_LOOKUPS_PER_NETWORK)
