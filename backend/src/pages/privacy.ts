import type { Config } from '../config'
import { inEveryLanguage } from './everyLanguage'
import { html } from './page'

export const privacyPage = (config: Config) =>
  inEveryLanguage(config, 'privacy', ({ privacy }) => {
    const sections = Object.entries(privacy.sections).map(([heading, paragraphs]) => [
      html`<h2>${heading}</h2>`,
      paragraphs.map((text) => html`<p>${text}</p>`),
    ])
    return html`<p>${privacy.intro}</p>
      ${sections}`
  })
