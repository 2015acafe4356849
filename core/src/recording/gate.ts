import { z } from 'zod'
import { isPlausibleSpeed, isPlausibleStep, metresBetween } from '../track'
import { fixSchema, type Fix } from './fix'

/** After this long without a believable fix, the next one has to prove itself. */
export const SIGNAL_GAP_MS = 10_000
/** How long fixes must agree with each other at a start or after a gap. */
const SETTLE_MS = 3000
/** How long they must agree before a jump is taken as real. Reflections pass sooner. */
const JUMP_MS = 10_000

export const gateSchema = z.object({
  trusted: fixSchema.nullable(),
  /** Fixes that agree with each other, but have yet to be trusted. */
  candidates: z.array(fixSchema),
  /** When fixes stopped following on from the trusted one. */
  strayedAt: z.number().nullable(),
})

/** Decides which fixes to believe. */
export type Gate = z.infer<typeof gateSchema>

export interface Admission {
  fixes: Fix[]
  /** These fixes do not follow on from the ones before, so they start a new segment. */
  jumped: boolean
}

const NOTHING: Admission = { fixes: [], jumped: false }

export const newGate = (): Gate => ({ trusted: null, candidates: [], strayedAt: null })

/** Whether a runner could have gone from one to the other, given how unsure both are. */
function agree(from: Fix, to: Fix): boolean {
  const errorM = Math.max(from.accuracyM, to.accuracyM)
  return isPlausibleSpeed(metresBetween(from, to) - errorM, to.t - from.t)
}

function isJump({ trusted, candidates: [first], strayedAt }: Gate): boolean {
  if (!trusted || !first) return false
  // A long spell of stray fixes is a ride, even if its average speed is one a runner could hold.
  return !isPlausibleStep(trusted, first) || first.t - (strayedAt ?? first.t) > JUMP_MS
}

function open(gate: Gate, admission: Admission): Admission {
  Object.assign(gate, newGate(), { trusted: admission.fixes.at(-1) })
  return admission
}

function holdAsCandidate(gate: Gate, fix: Fix): Admission {
  const previous = gate.candidates.at(-1)
  if (!previous || !isPlausibleStep(previous, fix)) gate.candidates = []
  gate.candidates.push(fix)
  gate.strayedAt ??= fix.t
  const jumped = isJump(gate)
  const agreedMs = fix.t - (gate.candidates[0] ?? fix).t
  if (agreedMs < (jumped ? JUMP_MS : SETTLE_MS)) return NOTHING
  return open(gate, { fixes: gate.candidates, jumped })
}

/** The fixes that can be believed now that `fix` has come. Fixes must come in order of time. */
export function admit(gate: Gate, fix: Fix): Admission {
  const { trusted } = gate
  if (!trusted || fix.t - trusted.t > SIGNAL_GAP_MS) return holdAsCandidate(gate, fix)
  const candidate = gate.candidates.at(-1)
  const stillAway = candidate && metresBetween(candidate, fix) < metresBetween(trusted, fix)
  if (stillAway || !agree(trusted, fix)) return holdAsCandidate(gate, fix)
  return isPlausibleStep(trusted, fix) ? open(gate, { fixes: [fix], jumped: false }) : NOTHING
}

/** The waiting fixes to believe if no more come. */
export function lastAdmission(gate: Gate): Admission {
  return isJump(gate) ? NOTHING : { fixes: gate.candidates, jumped: false }
}
