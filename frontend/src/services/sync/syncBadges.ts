import { missingBadges } from '@relaxed/core/habits/badges'
import { hasUnsentBadges, storedBadges, storedSentBadges } from '../../storage/owner/badges'
import { putBadges } from '../api/meService'

export async function syncBadges() {
  const offered = storedBadges.read()
  const { badges } = await putBadges(offered)
  const all = [...badges, ...missingBadges(badges, storedBadges.read())]
  if (JSON.stringify(all) !== JSON.stringify(storedBadges.read())) storedBadges.write(all)
  const sent = new Set([...offered, ...badges].map(({ badgeCode }) => badgeCode))
  if (hasUnsentBadges()) storedSentBadges.write([...sent])
}
