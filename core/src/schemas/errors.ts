import { z } from 'zod'

/** Each refusal that the API can give, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  points_required: 400,
  code_spent: 400,
  code_not_recognised: 400,
  too_many_groups: 400,
  too_many_challenges: 400,
  token_invalid: 401,
  token_expired: 401,
  account_deleted: 401,
  account_full: 403,
  creator_only: 403,
  creator_cannot_leave: 403,
  host_not_allowed: 403,
  tls_required: 403,
  not_found: 404,
  invite_not_recognised: 404,
  group_full: 409,
  run_deleted: 410,
  too_large: 413,
  too_many_requests: 429,
  server_error: 500,
  unavailable: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUS

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** With `account_deleted`: proof of the deletion, for a server that has forgotten it. */
  receipt: z.string().optional(),
})
