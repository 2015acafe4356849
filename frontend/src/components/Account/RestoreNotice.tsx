import { useTranslation } from 'react-i18next'
import { useRunIndex } from '../../stores/runs'
import { sync, useIsRestoring, useSyncProblem } from '../../stores/sync'
import { ActionButton } from '../Basics/ActionButton'
import { Notice } from '../Messages/Notice'
import { useAction } from '../Basics/useAction'

function Restoring() {
  const { t } = useTranslation()
  const count = useRunIndex().length
  const problem = useSyncProblem()
  const retry = useAction(sync)
  if (!problem)
    return (
      <Notice
        icon="cloud-download-outline"
        text={count ? t('sync.restore.progress', { count }) : t('sync.restore.started')}
      />
    )
  return (
    <Notice attention icon="cloud-offline-outline" text={t(`sync.restore.${problem}`)}>
      <ActionButton kind="second" label={t('common.retry')} busy={retry.busy} onPress={retry.run} />
    </Notice>
  )
}

/** Shows until an account's runs have all reached this phone. */
export const RestoreNotice = () => (useIsRestoring() ? <Restoring /> : null)
