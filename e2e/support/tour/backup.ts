import { loopPoints } from '@relaxed/core/testing/routes'
import type { Visit } from './visit'

const NOTE = 'Round the lake'

/** An edit that has not reached the server. */
export async function visitBackup({ phone, words, server, email, at }: Visit) {
  const { common, run, sync } = words
  const { page } = phone
  const runner = await server.account(email)
  await runner.addRun(loopPoints({ startedAt: Date.now() - 3_600_000 }), { note: NOTE })
  await page.goto('/history')
  await phone.tap(new RegExp(NOTE))
  await page.getByTestId('route-line').waitFor()
  // As a hotel's network would answer.
  await page.route('**/runs/*', (route) => route.fulfill({ body: '' }))
  await page.getByRole('textbox').fill('')
  await phone.tap(run.detail.saveChanges)
  await phone.text(sync.backup.changes).waitFor()
  await phone.button(common.retry).scrollIntoViewIfNeeded()
  await at('not-backed-up')
  await page.unroute('**/runs/*')
}
