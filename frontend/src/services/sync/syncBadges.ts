import { withBadges } from '@relaxed/core/habits/badges'
import { putBadges } from '../api/meService'
import type { Owner } from '../createServices'

export async function syncBadges(owner: Owner) {
  const offered = owner.badges.read()
  const { badges } = await putBadges(owner, offered)
  const all = withBadges(badges, owner.badges.read())
  if (JSON.stringify(all) !== JSON.stringify(owner.badges.read())) owner.badges.write(all)
  const sent = new Set([...offered, ...badges].map(({ badgeCode }) => badgeCode))
  if (owner.hasUnsentBadges()) owner.sentBadges.write([...sent])
}
