import type { FastifyInstance, FastifyRequest } from 'fastify'
import { finished } from 'node:stream'
import { Refusal } from '../refusal'

const AT_ONCE = 2
const MOST_WAITING = 100

/** Hanging up does not stop a handler, so a turn lasts until both have ended. */
interface Turn {
  isHandling: boolean
  isClosed: boolean
  leave(): void
}

/**
 * An account's requests take turns, before their bodies are read, so that no account holds more
 * than its share of memory, connections and time. Uploads queue apart from the rest.
 */
export function takeTurnsByAccount(app: FastifyInstance) {
  /** The first few of each queue are under way. */
  const queues = new Map<string, (() => void)[]>()
  const turns = new WeakMap<FastifyRequest, Turn>()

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
    const isUpload = request.method === 'PUT' && request.routeOptions.url === '/runs/:id'
    // A request that is dropped while it waits never goes on.
    await new Promise<void>((start, refuse) => {
      const leave = join(`${request.userId} ${isUpload}`, start)
      if (!leave) {
        reply.header('Connection', 'close')
        const message = `An account has at most ${MOST_WAITING} requests waiting`
        return refuse(new Refusal('too_many_requests', message, { retryAfterSeconds: 5 }))
      }
      const turn = { isHandling: false, isClosed: false, leave }
      turns.set(request, turn)
      finished(reply.raw, () => {
        turn.isClosed = true
        if (!turn.isHandling) leave()
      })
    })
  })
  app.addHook('preHandler', async (request) => {
    const turn = turns.get(request)
    if (turn?.isClosed) throw new Refusal('invalid_request', 'The connection has closed')
    if (turn) turn.isHandling = true
  })
  app.addHook('onSend', async (request) => {
    const turn = turns.get(request)
    if (!turn?.isHandling) return
    turn.isHandling = false
    if (turn.isClosed) turn.leave()
  })
}
