import { ERROR_STATUS, type ErrorCode } from '@relaxed/core/schemas/errors'

export class Refusal extends Error {
  readonly status: number

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly more: { retryAfterSeconds?: number; receipt?: string } = {},
  ) {
    super(message)
    this.status = ERROR_STATUS[code]
  }
}

/** Also the answer for what is somebody else's, so that nobody learns it exists. */
export const notFound = (what: string) => new Refusal('not_found', `No such ${what}`)

export const accountDeleted = () => new Refusal('account_deleted', 'This account has been deleted')

export const tooLarge = (mostBytes: number) =>
  new Refusal('too_large', `A request body is at most ${mostBytes / 2 ** 20} MB`)
