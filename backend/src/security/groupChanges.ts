import { LIMITS } from '@relaxed/core/limits'
import type { FastifyInstance } from 'fastify'
import { Refusal } from '../refusal'

/**
 * A change to a group can leave a row that no quota counts, such as an entry in the erasure log, so
 * making and deleting groups without end would fill the disk. Counted in each process.
 */
export function limitGroupChanges(scope: FastifyInstance) {
  const max = LIMITS.groupChangesPerDay
  const count = scope.createRateLimit({
    max,
    timeWindow: '1 day',
    keyGenerator: ({ userId }) => userId,
  })
  scope.addHook('preHandler', async (request) => {
    if (['GET', 'HEAD'].includes(request.method)) return
    const limit = await count(request)
    if (limit.isAllowed || !limit.isExceeded) return
    const message = `A user makes at most ${max} changes to groups in a day`
    throw new Refusal('too_many_requests', message, { retryAfterSeconds: limit.ttlInSeconds })
  })
}
