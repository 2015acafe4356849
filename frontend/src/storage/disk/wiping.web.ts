import type { KeyValues } from './jsonStore'

/** A browser keeps its own files, and a page cannot reach their bytes. */
export const withWiping = (file: KeyValues) => file
