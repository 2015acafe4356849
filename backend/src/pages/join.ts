import { TEXTS, type Language } from '@relaxed/core/words/languages'
import type { Config } from '../config'
import { invitationPicture } from './invitationPicture'
import { html, page } from './page'

/** Without a name, the code could not be looked up. */
export type Invitation = { code: string; name?: string } | { problem: 'incomplete' | 'old' }

interface Visit {
  language: Language
  userAgent: string
  hasWebApp: boolean
}

/** Best first for someone without the app, since an installed one opens the link by itself. */
function waysToJoin(config: Config, code: string, { language, userAgent, hasWebApp }: Visit) {
  const words = TEXTS[language].app.groups.page
  const apple = { href: config.APP_STORE_URL, label: words.appStore }
  const google = { href: config.PLAY_STORE_URL, label: words.playStore }
  const web = { href: hasWebApp && `/join?code=${code}`, label: words.web }
  const app = { href: `relaxedrunning://join/${code}`, label: words.open }
  if (/iPhone|iPad/.test(userAgent)) return [apple, web, app]
  return /Android/.test(userAgent) ? [google, web, app] : [web, apple, google, app]
}

export function joinPage(config: Config, invitation: Invitation, visit: Visit) {
  const { language } = visit
  const { invited, join, invitationProblem, page: words } = TEXTS[language].app.groups
  const show = (title: string, description: string, rest?: ReturnType<typeof html>) =>
    page(
      language,
      title,
      html`<section class="card">
          ${rest && invitationPicture}
          <h1>${title}</h1>
          <p>${description}</p>
        </section>
        ${rest}`,
      description,
    )

  if ('problem' in invitation) {
    const { title, body } = invitationProblem[invitation.problem]
    return show(title, body)
  }
  const { code, name } = invitation
  const buttons = waysToJoin(config, code, visit)
    .filter(({ href }) => href)
    .map(
      ({ href, label }, i) => html`<a class="button ${!i && 'main'}" href="${href}">${label}</a>`,
    )
  return show(
    name ? join.invitedTo.replace('{{name}}', () => name) : invited,
    words.about,
    html`${buttons}
      <section class="card">
        <p>${words.code}</p>
        <p class="code">${code}</p>
      </section>`,
  )
}
