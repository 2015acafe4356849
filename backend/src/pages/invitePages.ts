import { looksLikeInviteCode, readInviteCode } from '@relaxed/core/groups/inviteCode'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { chooseLanguage } from '@relaxed/core/words/languages'
import type { Api } from '../api'
import { previewInvite } from '../controllers/groups/memberships'
import { unlisted } from '../routes/schemas'
import { isWrongCode, type GuessLimit } from '../security/inviteGuesses'
import { androidAppLinks, appleAppLinks } from './appLinks'
import { joinPage, type Invitation } from './join'

/** What an invite link needs of the server, with or without the app on the phone. */
export function addInvitePages(
  app: FastifyInstance,
  api: Api,
  limit: GuessLimit,
  hasWebApp: boolean,
) {
  const { config } = api

  async function lookUp(request: FastifyRequest, code: string): Promise<Invitation> {
    if (!looksLikeInviteCode(code)) return { problem: 'incomplete' }
    try {
      return { code, ...(await limit(request, () => previewInvite(api, code))) }
    } catch (error) {
      // Past the limit, or without the database, the code may still be good.
      return isWrongCode(error) ? { problem: 'old' } : { code }
    }
  }

  app.get('/.well-known/apple-app-site-association', unlisted, async () => appleAppLinks(config))
  app.get('/.well-known/assetlinks.json', unlisted, async () => androidAppLinks(config))
  // Always 200, since chat apps draw no preview of an error.
  app.get<{ Params: { '*': string } }>('/join/*', unlisted, async (request, reply) => {
    const { params, headers } = request
    const invitation = await lookUp(request, readInviteCode(`/join/${params['*']}`))
    const language = chooseLanguage(headers['accept-language']?.split(',') ?? [])
    const userAgent = headers['user-agent'] ?? ''
    return reply
      .type('text/html')
      .headers({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' })
      .send(joinPage(config, invitation, { language, userAgent, hasWebApp }))
  })
}
