/** Without 0, O, 1, I and L, which are easily mistaken for each other. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'
export const INVITE_LENGTH = 8

// A link that was shared, or the web app's own address, to which the server's page leads. It may
// have the end of a sentence stuck to it.
const INVITE_LINK = /\/join(?:\/|\?code=)([^/?#&\s.,;!)]+)/i

export const isInviteLink = (url: string) => INVITE_LINK.test(url)

export const inviteLink = (server: string, code: string) =>
  `${server.replace(/\/$/, '')}/join/${code}`

/** The code in what someone typed, pasted or scanned: any case, spaced out, or inside a link. */
export function readInviteCode(input: string): string {
  const code = INVITE_LINK.exec(input)?.[1] ?? input
  return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase()
}

/** Whether it has the form of a code. Only the server knows whether it is one. */
export const looksLikeInviteCode = (code: string) =>
  code.length === INVITE_LENGTH && /^[A-Z\d]+$/.test(code)
