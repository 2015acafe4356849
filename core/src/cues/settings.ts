import { z } from 'zod'

export const RHYTHMS = ['none', 'mostlyWalking', 'halfAndHalf', 'mostlyJogging', 'own'] as const
export const OUTPUTS = ['voice', 'vibration', 'both'] as const

/** The lengths that a runner can choose, in seconds. */
export const TURN_LENGTHS = [30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480, 600, 900, 1200]
export const WARM_UP_LENGTHS = [60, 120, 180, 300, 480, 600]
export const TURN_HOME_LENGTHS = [5, 8, 10, 12, 15, 20, 25, 30, 40, 45, 60].map((min) => min * 60)

const lengthsSchema = z.object({
  warmUp: z.literal(WARM_UP_LENGTHS),
  jog: z.literal(TURN_LENGTHS),
  walk: z.literal(TURN_LENGTHS),
})
export type Lengths = z.infer<typeof lengthsSchema>

export const cueSettingsSchema = z.object({
  rhythm: z.enum(RHYTHMS),
  /** Kept while another rhythm is chosen. */
  own: lengthsSchema,
  /** Active seconds, or null for no such cue. */
  turnHomeAfter: z.literal(TURN_HOME_LENGTHS).nullable(),
  output: z.enum(OUTPUTS),
})
export type CueSettings = z.infer<typeof cueSettingsSchema>
export type Rhythm = CueSettings['rhythm']

export const NO_CUES: CueSettings = {
  rhythm: 'none',
  own: { warmUp: 300, jog: 60, walk: 90 },
  turnHomeAfter: null,
  output: 'both',
}

const NAMED_RHYTHMS = {
  none: null,
  mostlyWalking: { warmUp: 300, jog: 30, walk: 120 },
  halfAndHalf: { warmUp: 300, jog: 120, walk: 120 },
  mostlyJogging: { warmUp: 300, jog: 240, walk: 60 },
}

export const lengthsOf = ({ rhythm, own }: Pick<CueSettings, 'rhythm' | 'own'>): Lengths | null =>
  rhythm === 'own' ? own : NAMED_RHYTHMS[rhythm]

export const hasCues = ({ rhythm, turnHomeAfter }: CueSettings) =>
  rhythm !== 'none' || turnHomeAfter !== null
