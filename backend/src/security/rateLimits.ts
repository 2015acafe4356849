import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import { Refusal } from '../api'

// These are counted in each process. The limits on guessing a sign-in code are in the database.

/** Loose, because a whole running club may share one network. */
export const perNetwork = { rateLimit: { max: 600, timeWindow: '1 minute' } }

/** Hooks that limit a user's tries at invite codes. A try that finds a group is given back. */
export function limitWrongGuesses(app: FastifyInstance) {
  const count = app.createRateLimit({
    max: 20,
    timeWindow: '10 minutes',
    keyGenerator: ({ userId }) => userId,
  })
  return {
    async preHandler(request: FastifyRequest) {
      const limit = await count(request)
      if (!limit.isAllowed && limit.isExceeded)
        throw new Refusal('too_many_requests', 'A user gets at most 20 wrong codes in 10 minutes')
    },
    async onResponse(request: FastifyRequest, { statusCode }: FastifyReply) {
      if (statusCode === 200 || statusCode === 409) await count(request, { refund: true })
    },
  }
}
