import { z } from 'zod'
import { placeBetween } from '../route/plane'
import { metresBetween } from '../track'
import { fixSchema, type Fix } from './fix'

/** Over a longer span than this, a bend in the path is more likely a real one. */
const STRAIGHT_FOR_MS = 5000
/** How many fixes the average remembers, roughly. */
const MEMORY = 15

export const jitterSchema = z.object({ recent: z.array(fixSchema), metres: z.number() })

/** How far a fix usually lands from the line between its neighbours. Reported accuracy does not tell. */
export type Jitter = z.infer<typeof jitterSchema>

export function nextJitter({ recent, metres }: Jitter, fix: Fix): Jitter {
  const [first, middle] = recent
  const next = { recent: [...recent.slice(-1), fix], metres }
  if (!first || !middle || fix.t - first.t > STRAIGHT_FOR_MS) return next
  const expected = placeBetween(first, fix, (middle.t - first.t) / (fix.t - first.t))
  return { ...next, metres: metres + (metresBetween(expected, middle) - metres) / MEMORY }
}
