import type { SharedRun } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { hideMember, removeRunner, takeOutRun } from '../../../../stores/groups/groupsActions'
import { ChoiceSheet } from '../ChoiceSheet'
import { useRunReport } from './useRunReport'
import type { LoadedGroup } from '../WithGroup'

interface Props extends Pick<LoadedGroup, 'group' | 'isCreator'> {
  run: SharedRun
  onClose(): void
}

export function RunSheet({ group, isCreator, run, onClose }: Props) {
  const { t } = useTranslation()
  const report = useRunReport(group, run, isCreator)
  return (
    <ChoiceSheet
      title={run.displayName}
      onClose={onClose}
      explainFailure={report.explainFailure}
      choices={[
        {
          label: t('groups.hide.action'),
          explanation: t('groups.hide.body'),
          onChoose: () => hideMember(group.id, { runId: run.id }),
        },
        report.choice,
        isCreator && {
          label: t('groups.takeOut.action'),
          explanation: t('groups.takeOut.body'),
          destructive: true,
          onChoose: () => takeOutRun(group.id, run.id),
        },
        isCreator && {
          label: t('groups.remove.action'),
          explanation: t('groups.remove.body'),
          destructive: true,
          onChoose: () => removeRunner(group.id, run.id),
        },
      ]}
    />
  )
}
