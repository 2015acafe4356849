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
