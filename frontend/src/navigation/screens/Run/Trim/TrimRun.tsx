import { useNavigation } from '@react-navigation/native'
import type { Recording } from '@relaxed/core/schemas/run'
import { formatDuration } from '@relaxed/core/units/units'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { ConfirmButton } from '../../../../components/Messages/ConfirmButton'
import { Notice } from '../../../../components/Messages/Notice'
import { useAction } from '../../../../components/Basics/useAction'
import { formatDistance } from '../../../../locales/format'
import { useProfile } from '../../../../stores/profile'
import { replaceWithTrimmed, updateDraft, useFinishedRun } from '../../../../stores/run/summary'
import { WithRecording, type RunScreenProps } from '../../History/WithRecording'
import { TrimEditor } from './TrimEditor'

const ifMoved = (to: string, from: string) => (to === from ? null : Date.parse(to))

/** A run on Run summary is only marked, so until Save it can be trimmed afresh. */
function TrimUnsaved({ run }: { run: Recording }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  // Not the draft's own ends, which count for nothing once they fall outside the run.
  const kept = useFinishedRun() ?? run
  const mark = useAction(({ startedAt, endedAt }: Recording) => {
    updateDraft({
      trimFrom: ifMoved(startedAt, run.startedAt),
      trimAt: ifMoved(endedAt, run.endedAt),
    })
    navigation.goBack()
  })
  const footer = (trimmed: Recording) => (
    <>
      {mark.error && <Notice attention text={mark.error} />}
      <ActionButton
        kind={trimmed === run ? 'second' : 'main'}
        label={t(trimmed === run ? 'trim.keepAll' : 'trim.action')}
        onPress={() => mark.run(trimmed)}
      />
    </>
  )
  return (
    <TrimEditor
      run={run}
      from={ifMoved(kept.startedAt, run.startedAt)}
      to={ifMoved(kept.endedAt, run.endedAt)}
      footer={footer}
    />
  )
}

/** A saved run is cut for good, so it asks first. */
function TrimSaved({ run }: { run: Recording }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { units } = useProfile()
  const footer = (trimmed: Recording) =>
    trimmed === run ? (
      <ActionButton kind="second" label={t('trim.keepAll')} onPress={navigation.goBack} />
    ) : (
      <ConfirmButton
        kind="main"
        label={t('trim.action')}
        title={t('trim.confirm.title')}
        body={t('trim.confirm.body', {
          distance: formatDistance(units, trimmed.distanceM),
          time: formatDuration(trimmed.activeSeconds),
        })}
        onConfirm={() => {
          replaceWithTrimmed(trimmed)
          navigation.goBack()
        }}
      />
    )
  return <TrimEditor run={run} footer={footer} />
}

export function TrimRun({ route: { params } }: RunScreenProps) {
  const unsaved = useFinishedRun({ untrimmed: true })
  if (unsaved?.id === params.id) return <TrimUnsaved run={unsaved} />
  return <WithRecording id={params.id}>{(run) => <TrimSaved run={run} />}</WithRecording>
}
