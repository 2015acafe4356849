import { StackActions, useNavigation } from '@react-navigation/native'
import { estimateCalories, isLongEnough } from '@relaxed/core/figures'
import type { FinishedRun } from '@relaxed/core/recording/readout'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { ActionButton } from '../../../components/ActionButton'
import { Card } from '../../../components/Card'
import { ConfirmButton } from '../../../components/ConfirmButton'
import { Notice } from '../../../components/Notice'
import { Page } from '../../../components/Page'
import { Row } from '../../../components/Row'
import { RouteCard } from '../../../components/Run/RouteCard'
import { noteProblem, RunChoices } from '../../../components/Run/RunChoices'
import { RunFigures } from '../../../components/Run/RunFigures'
import { useAction } from '../../../components/useAction'
import { clearRun } from '../../../stores/liveRun'
import { useProfile } from '../../../stores/profile'
import { useRunIndex } from '../../../stores/runs'
import { saveRun, updateDraft, useRunDraft } from '../../../stores/summary'
import { SummaryNotices } from './SummaryNotices'
import { TooShort } from './TooShort'

const WARM_LINES = ['a', 'b', 'c'] as const

export function RunSummary({ run }: { run: FinishedRun }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const draft = useRunDraft()
  const { weightKg } = useProfile()
  const savedRuns = useRunIndex().length
  const [warmLine] = useState(WARM_LINES[savedRuns % WARM_LINES.length] ?? 'a')
  const choose = useAction(updateDraft)
  const save = useAction(() => {
    if (saveRun(run, draft)) navigation.dispatch(StackActions.replace('RunDetail', { id: run.id }))
  })
  function discard() {
    navigation.dispatch(StackActions.popToTop())
    clearRun()
  }

  if (!isLongEnough(run)) return <TooShort run={run} onDiscard={discard} />
  const problem = noteProblem(draft.note)
  const error = save.error ?? choose.error
  return (
    <Page
      footer={
        <>
          {error && <Notice attention text={error} />}
          <ActionButton
            label={t('common.save')}
            onPress={() => (problem ? toast(problem) : save.run())}
          />
        </>
      }
    >
      <RouteCard
        animated
        run={run}
        caption={savedRuns ? t(`run.summary.warm.${warmLine}`) : t('run.summary.first')}
        onPress={() => navigation.navigate('FullMap', { id: run.id })}
      />
      <SummaryNotices run={run} />
      <RunFigures run={run} calories={estimateCalories(run.distanceM, weightKg)} />
      <RunChoices choices={draft} points={run.points} onChange={choose.run} />
      <Card flush>
        <Row
          title={t('trim.title')}
          details={[t('trim.hint')]}
          onPress={() => navigation.navigate('TrimRun', { id: run.id })}
        />
      </Card>
      <ConfirmButton
        label={t('run.summary.discard')}
        title={t('run.summary.confirmDiscard.title')}
        body={t('run.summary.confirmDiscard.body')}
        onConfirm={discard}
      />
    </Page>
  )
}
