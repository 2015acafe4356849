import { z } from 'zod'

export function countCharacters(text: string): number {
  return [...text].length
}

/** Trimmed text whose length, in code points, lies within the bounds. */
export function boundedText(min: number, max: number) {
  return z
    .string()
    .trim()
    .refine(
      // A code point is at most two units, so huge text is refused without being counted.
      (text) => text.length >= min && text.length <= 2 * max && countCharacters(text) <= max,
      min ? `Must be ${min} to ${max} characters` : `Must be at most ${max} characters`,
    )
}

// Spaces, controls, fillers and marks with nothing to sit on. U+2800 is the blank of Braille.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800\u{1D159}]/u

export const isVisible = (text: string) => VISIBLE.test(text)

/** For a name that other people must be able to see. */
export const visibleText = (max: number) =>
  boundedText(1, max).refine(isVisible, 'Must have a visible character')
