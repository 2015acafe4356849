import type { Group, SharedRun } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useOperator } from '../../../../stores/server'
import type { SheetChoice } from '../ChoiceSheet'

/** Its message is for the reader. */
class ReportNotStarted extends Error {}

/** Starts an e-mail to whoever runs the server. Nothing is sent until the reader sends it. */
export function useRunReport(group: Group, run: SharedRun, isCreator: boolean) {
  const { t } = useTranslation()
  const { data: operator, refetch } = useOperator()
  const subject = t('groups.report.subject', { id: run.id })
  const body = t('groups.report.message', {
    ...run,
    note: run.note ?? '',
    group: group.name,
    groupId: group.id,
  })

  async function write() {
    const address = (operator ?? (await refetch({ throwOnError: true })).data)?.contactEmail
    if (!address)
      throw new ReportNotStarted(t(`groups.report.noAddress.${isCreator ? 'creator' : 'member'}`))
    await Linking.openURL(
      `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
    ).catch(() => {
      throw new ReportNotStarted(t('groups.report.noMailApp', { address, id: run.id }))
    })
  }

  const address = operator?.contactEmail ?? t('groups.report.operator')
  const choice: SheetChoice = {
    label: t('groups.report.action'),
    explanation: t('groups.report.body', { address }),
    staysOpen: true,
    onChoose: write,
  }
  return {
    choice,
    explainFailure: (error: unknown) => error instanceof ReportNotStarted && error.message,
  }
}
