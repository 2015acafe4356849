import type { Group, SharedRun } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { Notice } from '../../../components/Notice'
import { explain, useAction } from '../../../components/useAction'
import { useOperator } from '../../../stores/groups'

/** Starts an e-mail to whoever runs the server. Nothing is sent until the reader sends it. */
export function ReportRun({ group, run }: { group: Group; run: SharedRun }) {
  const { t } = useTranslation()
  const { data, error, isFetching, refetch } = useOperator()
  const address = data?.contactEmail
  const subject = t('groups.report.subject', { id: run.id })
  const body = t('groups.report.message', {
    ...run,
    note: run.note ?? '',
    group: group.name,
    groupId: group.id,
  })
  const write = useAction(
    () =>
      Linking.openURL(
        `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
      ),
    () => t('groups.report.noMailApp', { address, id: run.id }),
  )

  if (data && !address) return <Notice text={t('groups.report.noAddress')} />
  return (
    <>
      {address && (
        <AppText centred selectable>
          {write.error ?? t('groups.report.body', { address })}
        </AppText>
      )}
      {!data && error && <Notice attention text={explain(error)} />}
      <ActionButton
        kind="second"
        label={t('groups.report.action')}
        busy={!data && isFetching}
        onPress={address ? write.run : refetch}
      />
    </>
  )
}
