import type { Config } from './config'
import type { Db } from './db/tables'
import { erasureLog, type ErasureLog } from './erasures/erasureLog'
import type { Log } from './progress'
import { codeSenderFor, type CodeSender } from './security/codeSender'

/** What every controller works with. */
export interface Api {
  config: Config
  db: Db
  erasures: ErasureLog
  secret: string
  codeSender: CodeSender
  now(): number
  log: Log
}

export function createApi(parts: Omit<Api, 'erasures' | 'codeSender'>): Api {
  const { config } = parts
  return {
    ...parts,
    codeSender: codeSenderFor(config),
    erasures: erasureLog(parts, config.DATA_DIR),
  }
}

export const isoOf = (instant: number) => new Date(instant).toISOString()
