import { looksLikeInviteCode, readInviteCode } from '@relaxed/core/inviteCode'
import { TEXTS, type Language } from '../../../frontend/src/locales/languages'
import type { Config } from '../config'
import { html, page } from './page'

interface Visit {
  link: string
  language: Language
  hasWebApp: boolean
}

/** Never looks the code up, so the page tells nobody whether it is valid. */
export function joinPage(config: Config, { link, language, hasWebApp }: Visit) {
  const { invited: title, page: words } = TEXTS[language].app.groups
  const code = readInviteCode(link)
  const button = (href: string | false | undefined, label: string) =>
    href && html`<a class="button" href="${href}">${label}</a>`
  const stores = [
    button(config.APP_STORE_URL, words.appStore),
    button(config.PLAY_STORE_URL, words.playStore),
  ]
  const ways = looksLikeInviteCode(code)
    ? html`<a class="button main" href="relaxedrunning://join/${code}">${words.open}</a>
        ${stores} ${button(hasWebApp && `/join?code=${code}`, words.web)}
        <p>${words.code}</p>
        <p class="code">${code}</p>`
    : html`<p>${words.incomplete}</p>
        ${stores}`
  return page(
    language,
    title,
    html`<h1>${title}</h1>
      <p>${words.about}</p>
      ${ways}`,
  )
}
