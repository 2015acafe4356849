import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { en } from '@relaxed/core/words/en/index'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { Phone } from './phone'

type Files = Record<string, string | Uint8Array>

/** On the Import screen. */
export async function chooseFiles({ page, tap }: Phone, files: Files, label = en.files.choose) {
  const chooser = page.waitForEvent('filechooser')
  await tap(label)
  // From disk, since files that are handed over in memory take the page seconds to decode.
  const folder = mkdtempSync(join(tmpdir(), 'relaxed-files-'))
  page.once('close', () => rmSync(folder, { recursive: true }))
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content)
  await (await chooser).setFiles(Object.keys(files).map((name) => join(folder, name)))
}

/** Lets the page make so many reads of its files. Gives the function that lets the rest through. */
export async function holdReads({ page }: Phone, allowed = 0) {
  const held = await page.evaluateHandle((left) => {
    const { arrayBuffer } = Blob.prototype
    let release: (() => void) | undefined
    const released = new Promise<void>((resolve) => (release = resolve))
    Blob.prototype.arrayBuffer = async function () {
      if (left-- <= 0) await released
      return arrayBuffer.call(this)
    }
    return release
  }, allowed)
  return () => held.evaluate((release) => release?.())
}

/** From History, and back to it. */
export async function importFiles(phone: Phone, files: Files, words = en) {
  await phone.tap(words.files.import)
  await chooseFiles(phone, files, words.files.choose)
  await phone.tap(words.common.done)
}

export async function download({ page, tap }: Phone, button: string | RegExp) {
  const started = page.waitForEvent('download')
  await tap(button)
  return readFileSync(await (await started).path())
}
