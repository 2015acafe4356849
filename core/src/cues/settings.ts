import { z } from 'zod'

export const RHYTHMS = [
  'none',
  'walking',
  'walkingWithRests',
  'mostlyWalking',
  'shortJogs',
  'mediumJogs',
  'halfAndHalf',
  'mostlyJogging',
  'own',
  'byFeel',
] as const
export const OUTPUTS = ['voice', 'vibration', 'both'] as const

const inSeconds = (minutes: number) => minutes * 60

/** The lengths that a runner can choose, in seconds. */
export const TURN_LENGTHS = [30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480, 600, 900, 1200]
export const WARM_UP_LENGTHS = [1, 2, 3, 5, 8, 10].map(inSeconds)
export const USUAL_OUTING_LENGTHS = [10, 20, 30].map(inSeconds)
export const OUTING_LENGTHS = [5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 60, 75, 90, 120].map(
  inSeconds,
)

const lengthsSchema = z.object({
  warmUp: z.literal(WARM_UP_LENGTHS),
  jog: z.literal(TURN_LENGTHS),
  walk: z.literal(TURN_LENGTHS),
})

export const cueSettingsSchema = z.object({
  rhythm: z.enum(RHYTHMS),
  /** Kept while another rhythm is chosen. */
  own: lengthsSchema,
  /** About how long to be out, in active seconds. Null leaves it open. */
  outingLength: z.int().min(inSeconds(5)).max(inSeconds(120)).multipleOf(60).nullable(),
  output: z.enum(OUTPUTS),
})
export type CueSettings = z.infer<typeof cueSettingsSchema>
export type Rhythm = CueSettings['rhythm']

export const NO_CUES: CueSettings = {
  rhythm: 'none',
  own: { warmUp: 300, jog: 60, walk: 90 },
  outingLength: null,
  output: 'both',
}

export interface Step {
  kind: 'jog' | 'walk' | 'rest'
  length: number
}

/** A warm-up walk, which may have no length, and then two steps by turns. */
export interface Pattern {
  warmUp: number
  round: [Step, Step]
}

const jogAndWalk = (jog: number, walk: number, warmUp = 300): Pattern => ({
  warmUp,
  round: [
    { kind: 'jog', length: jog },
    { kind: 'walk', length: walk },
  ],
})

const PATTERNS: Partial<Record<Rhythm, Pattern>> = {
  walkingWithRests: {
    warmUp: 0,
    round: [
      { kind: 'walk', length: 180 },
      { kind: 'rest', length: 60 },
    ],
  },
  mostlyWalking: jogAndWalk(30, 120),
  shortJogs: jogAndWalk(60, 120),
  mediumJogs: jogAndWalk(90, 120),
  halfAndHalf: jogAndWalk(120, 120),
  mostlyJogging: jogAndWalk(240, 60),
}

/** Null for a rhythm that does not alternate. */
export const patternOf = ({ rhythm, own }: Pick<CueSettings, 'rhythm' | 'own'>) =>
  rhythm === 'own' ? jogAndWalk(own.jog, own.walk, own.warmUp) : (PATTERNS[rhythm] ?? null)

/** "No cues" is silence, whatever length is remembered. */
export const outingLengthOf = ({ rhythm, outingLength }: CueSettings) =>
  rhythm === 'none' ? null : outingLength

export const hasCues = (settings: CueSettings) =>
  settings.rhythm === 'byFeel' ? settings.outingLength !== null : settings.rhythm !== 'none'
