import { useTranslation } from 'react-i18next'
import { useAccount } from '../../stores/account'
import type { StoredRun } from '../../stores/savedRun'
import { backUpAgain, whyNotBackedUp } from '../../stores/sync'
import { ActionButton } from '../Basics/ActionButton'
import { FieldError } from '../Form/FieldError'
import { Notice } from '../Messages/Notice'
import { useAction } from '../Basics/useAction'

/** Shows while the account's backup lacks this run, or a change to it. */
export function BackupNotice({ run }: { run: StoredRun }) {
  const { t } = useTranslation()
  const hasAccount = Boolean(useAccount())
  const retry = useAction(backUpAgain)
  if (!hasAccount || run.syncState === 'synced') return null
  const reason = whyNotBackedUp(run)
  const lacks = t(run.confirmed ? 'sync.backup.changes' : 'sync.backup.run')
  return (
    <Notice
      attention={run.refused}
      icon="cloud-offline-outline"
      text={`${lacks} ${t(`sync.backup.${reason}`)}`}
    >
      <FieldError error={retry.error} />
      {reason !== 'noRoute' && (
        <ActionButton
          kind="second"
          label={t('common.retry')}
          busy={retry.busy}
          onPress={retry.run}
        />
      )}
    </Notice>
  )
}
