export const FEELINGS = ['easy', 'calm', 'happy', 'tough', 'proud'] as const

// A feeling is a one-word sentence in the note, so the note stays plain text that can be edited.
const sentencesOf = (note: string) => note.match(/[^.!?\n]*[.!?\n]+ *|[^.!?\n]+$/g) ?? []

export const hasFeeling = (note: string, word: string) =>
  sentencesOf(note).some((sentence) => sentence.trim() === `${word}.`)

/** Adds the word at the end, or takes it out, and leaves what was typed alone. */
export function toggleFeeling(note: string, word: string): string {
  if (hasFeeling(note, word))
    return sentencesOf(note)
      .filter((sentence) => sentence.trim() !== `${word}.`)
      .join('')
      .trimEnd()
  const typed = note.trimEnd()
  if (!typed) return `${word}.`
  return `${typed}${/[.!?]$/.test(typed) ? ' ' : '\n'}${word}.`
}
