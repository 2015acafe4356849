import { dayIn } from '@relaxed/core/calendar'
import { isRecentlyCompleted } from '@relaxed/core/groups/challenges'
import { useState } from 'react'
import { services } from '../../services/phoneServices'
import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import { useToday } from '../today'
import { useKnownGroups } from './groups'

const MOST_REMEMBERED = 200

/** Home will not tell of it again after this launch. */
export function markCompletionTold(id: string) {
  if (services.owner().toldCompletions.read().includes(id)) return
  ifThereIsRoom(() =>
    services.owner().toldCompletions.update((ids) => [id, ...ids].slice(0, MOST_REMEMBERED)),
  )
}

/** A challenge that was completed lately while the user was a member, and is still news to them. */
export function useCompletionNews() {
  const today = useToday()
  const groups = useKnownGroups()?.value ?? []
  // Read once, so that a card stays up after it has been marked as told.
  const [told, setTold] = useState(services.owner().toldCompletions.read)
  const [news] = groups.flatMap((group) =>
    group.challenges
      .filter((challenge) => isRecentlyCompleted(challenge, today) && !told.includes(challenge.id))
      .filter(
        ({ completedOn = '', timeZone }) =>
          completedOn >= dayIn(Date.parse(group.joinedAt), timeZone),
      )
      .map((challenge) => ({ group, challenge })),
  )
  return news && { ...news, dismiss: () => setTold([...told, news.challenge.id]) }
}
