import { StackActions, useNavigation } from '@react-navigation/native'
import { estimateCalories, isLongEnough } from '@relaxed/core/track/figures'
import type { FinishedRun } from '@relaxed/core/recording/finishedRun'
import { useLayoutEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { toast } from 'sonner-native'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { ConfirmButton } from '../../../../components/Messages/ConfirmButton'
import { IconButton } from '../../../../components/Basics/IconButton'
import { Notice } from '../../../../components/Messages/Notice'
import { Page } from '../../../../components/Layout/Page'
import { NoteField, noteProblem } from '../../../../components/Run/NoteField'
import { RouteStage } from '../../../../components/Run/RouteStage'
import { RunFigures } from '../../../../components/Run/RunFigures'
import { useShownFigures } from '../../../../components/Run/useShownFigures'
import { VisibilityChoice } from '../../../../components/Run/VisibilityChoice'
import { useAction } from '../../../../components/Basics/useAction'
import { useTextScale } from '../../../../device/screen/textScale'
import { clearRun } from '../../../../stores/run/liveRun'
import { useProfile } from '../../../../stores/profile'
import { saveRun, shapeForOthers, updateDraft, useRunDraft } from '../../../../stores/run/summary'
import { GAP } from '../../../../theme'
import { LeftOutLine, LeftOutParts } from './LeftOut'
import { OutingHeading } from './OutingHeading'
import { SomethingLooksWrong } from './SomethingLooksWrong'
import { SummaryNotices, UncountedNotice } from './SummaryNotices'
import { TooShort } from './TooShort'

/** With fewer lines' worth of height than this, the note goes first, and only Save stays put. */
const ROOMY_HEIGHT = 600
/** With fewer than this, a line beside Save would leave no room for the page. */
const CRAMPED_HEIGHT = 420
/** The map takes the room that the words leave, and gives way to them down to this. */
const SMALLEST_MAP = 120

interface Props {
  run: FinishedRun
  onDiscard(): void
}

function SavableRun({ run, onDiscard }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const draft = useRunDraft()
  const { weightKg } = useProfile()
  const { onShowAll } = useShownFigures()
  const height = useWindowDimensions().height / useTextScale()
  const roomy = height > ROOMY_HEIGHT
  const hasRoute = isLongEnough(run)
  const isShared = draft.visibility === 'groups'
  const shape = useMemo(() => (isShared ? shapeForOthers(run) : undefined), [isShared, run])
  const choose = useAction(updateDraft)
  const save = useAction(() => {
    if (saveRun(run)) navigation.dispatch(StackActions.replace('RunDetail', { id: run.id }))
  })

  useLayoutEffect(() => {
    if (!hasRoute) return
    const trim = () => navigation.navigate('TrimRun', { id: run.id })
    navigation.setOptions({
      headerRight: () => <IconButton icon="cut-outline" label={t('trim.title')} onPress={trim} />,
    })
    return () => navigation.setOptions({ headerRight: undefined })
  }, [navigation, run.id, hasRoute, t])

  const problem = noteProblem(draft.note)
  const error = save.error ?? choose.error
  const figures = (
    <RunFigures
      run={run}
      points={run.points}
      calories={estimateCalories(run.distanceM, weightKg)}
      onShowAll={onShowAll}
    />
  )
  const discard = (
    <ConfirmButton
      label={t('run.summary.discard')}
      title={t('run.summary.confirmDiscard.title')}
      body={t('run.summary.confirmDiscard.body')}
      onConfirm={onDiscard}
    />
  )
  const footer = (
    <>
      {error && <Notice attention text={error} />}
      {height > CRAMPED_HEIGHT && <LeftOutLine run={run} />}
      <View style={styles.buttons}>
        {roomy && discard}
        <View style={styles.save}>
          <ActionButton
            label={t('common.save')}
            icon={isShared ? 'people' : undefined}
            disabled={!hasRoute}
            onPress={() => (problem ? toast(problem) : save.run())}
          />
        </View>
      </View>
    </>
  )
  return (
    <Page raisedFooter footer={footer}>
      <RouteStage animated run={run} minHeight={SMALLEST_MAP} />
      <View style={styles.words}>
        {height <= CRAMPED_HEIGHT && <LeftOutLine run={run} />}
        <OutingHeading run={run} />
        {roomy && figures}
        <NoteField note={draft.note} onChange={(note) => choose.run({ note })} />
        {!roomy && figures}
        <LeftOutParts run={run} />
        <SummaryNotices />
        <VisibilityChoice
          startedAt={run.startedAt}
          visibility={draft.visibility}
          shape={shape}
          onChange={(visibility) => choose.run({ visibility })}
        />
        <UncountedNotice run={run} />
        <SomethingLooksWrong />
        {!roomy && discard}
      </View>
    </Page>
  )
}

export function RunSummary({ run }: { run: FinishedRun }) {
  const navigation = useNavigation()
  function discard() {
    navigation.dispatch(StackActions.popToTop())
    clearRun()
  }
  const Summary = run.canBeSaved ? SavableRun : TooShort
  return <Summary run={run} onDiscard={discard} />
}

const styles = StyleSheet.create({
  words: { gap: 10, marginBottom: 8 - GAP },
  buttons: { flexDirection: 'row', gap: 12 },
  save: { flex: 1 },
})
