/** Without 0, O, 1, I and L, which are easily mistaken for each other. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'
export const INVITE_LENGTH = 8

/** The code in what someone typed, pasted or scanned: any case, spaced out, or inside a link. */
export function readInviteCode(input: string): string {
  const code = /\/join\/([^/?#\s]+)/i.exec(input)?.[1] ?? input
  return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase()
}
