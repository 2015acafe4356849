import { randomUUID } from 'node:crypto'
import { appendFile, open, rename, rm, writeFile } from 'node:fs/promises'
import { readEntry, type Erasure } from './entries'

const ENTRIES_PER_BATCH = 1000
const PRIVATE = 0o600

// Each line begins with its break, so that one cut short cannot spoil the next.
const textOf = (lines: string[]) => lines.map((line) => `\n${line}`).join('')

/** The log's entries, a batch at a time, so that its length does not decide the memory used. */
export async function* readLog(path: string, onUnreadable: (lineNumber: number) => void) {
  const file = await open(path, 'a+', PRIVATE)
  try {
    let batch: Erasure[] = []
    let lineNumber = 0
    for await (const line of file.readLines({ start: 0 })) {
      lineNumber++
      const entry = line && readEntry(line)
      if (entry) batch.push(entry)
      else if (line) onUnreadable(lineNumber)
      if (batch.length < ENTRIES_PER_BATCH) continue
      yield batch
      batch = []
    }
    if (batch.length) yield batch
  } finally {
    await file.close()
  }
}

export const appendToLog = (path: string, lines: string[]) =>
  appendFile(path, textOf(lines), { mode: PRIVATE, flush: true })

/** The old log stays until the new one is whole. */
export async function replaceLog(path: string, batches: AsyncIterable<string[]>) {
  const draft = `${path}.${randomUUID()}.part`
  async function* text() {
    for await (const lines of batches) yield textOf(lines)
  }
  try {
    await writeFile(draft, text(), { mode: PRIVATE, flush: true })
    await rename(draft, path)
  } finally {
    await rm(draft, { force: true })
  }
}
