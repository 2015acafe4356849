import { errorSchema } from '@relaxed/core/schemas/errors'
import { z } from 'zod'

export const id = z.uuid().toLowerCase()
export const byId = z.object({ id })
export const done = z.object({})

/** A route's options: the parts of the request that it takes, and its reply. */
export const takes = <Parts extends object, Reply extends z.ZodType>(
  parts: Parts,
  reply: Reply,
) => ({
  schema: { ...parts, response: { 200: reply, '4xx': errorSchema } },
})

/** The options of a route that is no part of the API, such as a page. */
export const unlisted = { schema: { hide: true } }
