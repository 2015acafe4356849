import type { FastifyInstance, FastifyRequest } from 'fastify'
import { finished } from 'node:stream/promises'
import { Refusal } from '../api'

const AT_ONCE = 2
const MOST_WAITING = 100

/**
 * An account's requests take turns, before their bodies are read, so that no account holds more
 * than its share of memory, connections and time. Uploads queue apart from the rest.
 */
export function takeTurnsByAccount(app: FastifyInstance) {
  /** The first few of each queue are under way. */
  const queues = new Map<string, (() => void)[]>()
  const handlers = new WeakMap<FastifyRequest, { ended: Promise<void>; end(): void }>()

  function join(key: string, start: () => void) {
    const queue = queues.get(key) ?? []
    if (queue.length >= AT_ONCE + MOST_WAITING) return undefined
    queues.set(key, queue)
    if (queue.push(start) <= AT_ONCE) start()
    return () => {
      queue.splice(queue.indexOf(start), 1)
      queue[AT_ONCE - 1]?.()
      if (!queue.length) queues.delete(key)
    }
  }

  app.addHook('preParsing', async (request, reply) => {
    if (!request.userId) return
    const key = `${request.userId} ${request.routeOptions.url === '/runs/:id' && request.method === 'PUT'}`
    // A request that is dropped while it waits never goes on.
    await new Promise<void>((start, refuse) => {
      const leave = join(key, start)
      if (!leave) {
        reply.header('Connection', 'close')
        const message = `An account has at most ${MOST_WAITING} requests waiting`
        return refuse(new Refusal('too_many_requests', message, { retryAfterSeconds: 5 }))
      }
      // Hanging up does not stop a handler, so its turn lasts until that has ended too.
      void finished(reply.raw)
        .catch(() => {})
        .then(() => handlers.get(request)?.ended)
        .then(leave)
    })
  })
  app.addHook('preHandler', async (request) => {
    let end = () => {}
    const ended = new Promise<void>((resolve) => (end = resolve))
    handlers.set(request, { ended, end })
  })
  app.addHook('onSend', async (request) => handlers.get(request)?.end())
}
