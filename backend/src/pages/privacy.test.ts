import { LANGUAGES, TEXTS } from '@relaxed/core/words/languages'
import { startApi } from '../testing/harness'

test.each(['/privacy', '/delete-my-data'])(
  '%s names the operator as text, and the contact, in every language',
  async (url) => {
    const settings = { OPERATOR_NAME: '<b>Jog & Co</b>', CONTACT_EMAIL: 'help+app@example.org' }
    const { body, headers } = await (await startApi(settings)).app.inject({ url })
    const parts = body.split('<article').slice(1)
    expect(headers['content-type']).toContain('text/html')
    expect(parts.map((part) => /lang="(\w+)"/.exec(part)[1])).toEqual(LANGUAGES)
    for (const part of parts)
      for (const words of ['&lt;b&gt;Jog &amp; Co', 'mailto:help%2Bapp@example.org', '30 d'])
        expect(part).toContain(words)
  },
)

test('without settings the policy says that there is no contact', async () => {
  const { body } = await (await startApi()).app.inject({ url: '/privacy' })
  expect(body).toContain('no contact address')
  expect(body).not.toMatch(/undefined|null|mailto/)
})

test('no language leaves out a paragraph of the policy', () => {
  const outline = (language) =>
    Object.values(TEXTS[language].server.privacy.sections).map(({ length }) => length)
  for (const language of LANGUAGES) expect(outline(language)).toEqual(outline('en'))
})
