import { ERROR_STATUS, type ErrorCode } from '@relaxed/core/schemas/errors'
import type { Config } from './config'
import type { Db } from './db/tables'
import type { ErasureLog } from './erasures/erasureLog'
import type { CodeSender } from './security/codeSender'

/** What every controller works with. */
export interface Api {
  config: Config
  db: Db
  erasures: ErasureLog
  secret: string
  codeSender: CodeSender
  now(): number
  log(entry: object): void
}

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

export const isoOf = (instant: number) => new Date(instant).toISOString()
