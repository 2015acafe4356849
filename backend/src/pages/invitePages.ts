import type { FastifyInstance } from 'fastify'
import { chooseLanguage } from '../../../frontend/src/locales/languages'
import type { Config } from '../config'
import { androidAppLinks, appleAppLinks } from './appLinks'
import { joinPage } from './join'

/** What an invite link needs of the server, with or without the app on the phone. */
export function addInvitePages(app: FastifyInstance, config: Config, hasWebApp: boolean) {
  const hidden = { schema: { hide: true } }
  app.get('/.well-known/apple-app-site-association', hidden, async () => appleAppLinks(config))
  app.get('/.well-known/assetlinks.json', hidden, async () => androidAppLinks(config))
  app.get<{ Params: { '*': string } }>('/join/*', hidden, ({ params, headers }, reply) => {
    const language = chooseLanguage(headers['accept-language']?.split(',') ?? [])
    return reply
      .type('text/html')
      .headers({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' })
      .send(joinPage(config, { link: `/join/${params['*']}`, language, hasWebApp }))
  })
}
