import { readFileSync } from 'node:fs'
import { en } from '@relaxed/core/words/en/index'
import type { Phone } from './phone'

type Files = Record<string, string | Uint8Array>

/** On the Import screen. */
export async function chooseFiles({ page, tap }: Phone, files: Files, label = en.files.choose) {
  const chooser = page.waitForEvent('filechooser')
  await tap(label)
  const picked = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }))
  await (await chooser).setFiles(picked)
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
