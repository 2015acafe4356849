import type { Visibility } from '@relaxed/core/schemas/run'
import { useTranslation } from 'react-i18next'
import { useAccount } from '../../stores/account'
import { useSharingEffect } from '../../stores/groups/sharingEffect'

/** Who would see a run and what it would add to. It claims only what the phone knows. */
export function useVisibilityHint(startedAt: string, visibility: Visibility, hasShape: boolean) {
  const { t } = useTranslation()
  const account = useAccount()
  // A run that outlives its account is saved as a guest's.
  const isGuest = !account || account.ending === 'deleted'
  const effect = useSharingEffect(startedAt)
  const [title, ...others] = effect === 'unknown' ? [] : effect.challenges
  const challenge =
    title &&
    t(others.length ? 'run.visibility.challenges' : 'run.visibility.challenge', {
      title,
      more: others.length,
    })

  if (isGuest) return t(`run.visibility.guest.${visibility}`)
  if (visibility === 'private')
    return [
      t('run.visibility.privateHint'),
      challenge && t('run.visibility.wouldAdd', { challenge }),
    ]
      .join(' ')
      .trim()
  const seen = t(hasShape ? 'run.visibility.withShape' : 'run.visibility.withoutShape')
  if (effect === 'unknown') return t('run.visibility.anyGroupsSee', { seen })
  if (!effect.inAnyGroup) return t('run.visibility.noGroup')
  if (!effect.wasMember) return t('run.visibility.beforeJoining')
  return [
    effect.groups.length
      ? t('run.visibility.groupsSee', { seen })
      : t('run.visibility.beforeRejoining'),
    challenge && t('run.visibility.adds', { challenge }),
  ]
    .join(' ')
    .trim()
}
