import type { Config } from '../config'
import { inEveryLanguage } from './everyLanguage'
import { html } from './page'

/** App stores ask for a page that explains deletion to someone who no longer has the app. */
export const deletionPage = (config: Config) =>
  inEveryLanguage(
    config,
    'deletion',
    ({ deletion }) =>
      html`${deletion.paragraphs.map((text) => html`<p>${text}</p>`)}
        <a class="button" href="/">${deletion.open}</a>`,
  )
