import { appendFile, readFile } from 'node:fs/promises'
import { z } from 'zod'

const erasureSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('account'), userId: z.string() }),
  z.object({ kind: z.literal('run'), userId: z.string(), runId: z.string() }),
  /** Versions of the run from before `until` are no longer shared. */
  z.object({ kind: z.literal('sharing'), userId: z.string(), runId: z.string(), until: z.int() }),
  /** These two apply to what began before `until`, since a member can rejoin and an id be reused. */
  z.object({ kind: z.literal('group'), userId: z.string(), groupId: z.string(), until: z.int() }),
  z.object({
    kind: z.literal('membership'),
    userId: z.string(),
    groupId: z.string(),
    until: z.int(),
  }),
])
export type Erasure = z.infer<typeof erasureSchema>

function readLine(line: string): Erasure[] {
  try {
    return [erasureSchema.parse(JSON.parse(line))]
  } catch {
    // A line that a crash or a full disk cut short.
    return []
  }
}

/** What users have taken back, kept outside the database so that restoring one cannot undo it. */
export function erasureLog(path: string, onError: (error: unknown) => void) {
  return {
    /** The erasure has already happened, so a failure here is for the operator, not the user. */
    add: (erasure: Erasure) =>
      appendFile(path, `\n${JSON.stringify(erasure)}`, { mode: 0o600, flush: true }).catch(onError),
    async read(): Promise<Erasure[]> {
      return (await readFile(path, { encoding: 'utf8', flag: 'a+' })).split('\n').flatMap(readLine)
    },
  }
}

export type ErasureLog = ReturnType<typeof erasureLog>
