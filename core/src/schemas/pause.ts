import { z } from 'zod'

/** A time that the run's clock left out, in epoch milliseconds. */
export const pauseSchema = z.object({ from: z.int(), to: z.int() })
export type Pause = z.infer<typeof pauseSchema>
