import { sql } from 'kysely'
import { Refusal, type Api } from '../api'

export async function checkHealth({ db, config }: Api) {
  try {
    await sql`select 1 from users limit 1`.execute(db)
  } catch {
    throw new Refusal('unavailable', 'The database is not answering')
  }
  return { status: 'ok', mode: config.MODE }
}
