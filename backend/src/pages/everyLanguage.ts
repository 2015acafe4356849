import { LANGUAGES, TEXTS } from '@relaxed/core/words/languages'
import { contactOf, type Config } from '../config'
import { html, page } from './page'

export type Words = typeof TEXTS.en.server

function contactLines(config: Config, { contact }: Words) {
  const email = contactOf(config)
  const link =
    email && html`<a href="mailto:${encodeURIComponent(email).replace('%40', '@')}">${email}</a>`
  return html`<p>
    ${config.OPERATOR_NAME && contact.operator(config.OPERATOR_NAME)}
    ${link ? html`${contact.write} ${link}.` : contact.none}
  </p>`
}

/** One page with a part for each language, which `#es` and the like lead to. */
export function inEveryLanguage(
  config: Config,
  name: 'privacy' | 'deletion',
  bodyIn: (words: Words) => ReturnType<typeof html>,
) {
  const links = LANGUAGES.map(
    (language) =>
      html`<a href="#${language}" lang="${language}">${TEXTS[language].server.languageName}</a>`,
  )
  const parts = LANGUAGES.map((language) => {
    const words = TEXTS[language].server
    return html`<article id="${language}" lang="${language}" style="padding-top: 1px">
      <h1>${words[name].title}</h1>
      ${bodyIn(words)} ${contactLines(config, words)}
    </article>`
  })
  return page('en', TEXTS.en.server[name].title, [
    html`<nav>${links.map((link, index) => [index > 0 && ' · ', link])}</nav>`,
    parts,
  ])
}
