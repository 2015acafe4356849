import { en } from '@relaxed/core/words/en/index'
import { es } from '@relaxed/core/words/es/index'
import type { startLocalServer } from '../../../scripts/localServer'
import type { Phone } from '../phone'

/** What each part of the tour works with. `at` is called on every screen. */
export function beginVisit(
  phone: Phone,
  server: Awaited<ReturnType<typeof startLocalServer>>,
  language: 'en' | 'es',
  at: (screen: string) => Promise<void>,
) {
  return {
    phone,
    server,
    at,
    words: { en, es }[language],
    email: `runner-${Date.now()}-${process.pid}@example.org`,
    back: () => phone.page.getByRole('link').first().click(),
    async arrive(screen: string, words: string) {
      await phone.text(words).first().waitFor()
      await at(screen)
    },
  }
}

export type Visit = ReturnType<typeof beginVisit>
