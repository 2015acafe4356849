import type { Place } from '@relaxed/core/track/track'
import type { ReactNode } from 'react'

/** What the phone's map shows. It cannot take an animation, so this is always a finished drawing. */
export interface NativeDrawing {
  /** Later ones lie on top. */
  lines: { places: Place[]; color: string; width: number; dashed?: boolean }[]
  pins: { place: Place; marker: ReactNode }[]
}

/** A tap on either kind of map, and how much ground a point of the screen covers there. */
export type OnMapPress = (place: Place, metresPerPoint: number) => void
