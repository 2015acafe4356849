import { useNavigation } from '@react-navigation/native'
import { useEffect, useLayoutEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { AppText } from '../../../components/Basics/AppText'
import { BadgesOfSave } from '../../../components/Habits/NewBadges'
import { Notice } from '../../../components/Messages/Notice'
import { Page } from '../../../components/Layout/Page'
import { NoteField } from '../../../components/Run/NoteField'
import { PaceGraph } from '../../../components/Run/PaceGraph'
import { RouteStage } from '../../../components/Run/RouteStage'
import { RunFigures } from '../../../components/Run/RunFigures'
import { useShownFigures } from '../../../components/Run/useShownFigures'
import { VisibilityChoice } from '../../../components/Run/VisibilityChoice'
import { BackupNotice } from '../../../components/Account/BackupNotice'
import { NoteConflict } from '../../../components/Account/NoteConflict'
import { formatInstant } from '../../../locales/format'
import { shapeForOthers } from '../../../stores/run/summary'
import { useRecording } from '../../../stores/runs'
import { mayBeShared, type StoredRun } from '../../../stores/savedRun'
import { useLargeText } from '../../../theme'
import { NotFound } from '../NotFound'
import { ExportRow } from './ExportRow'
import { RouteOverview } from './RouteOverview'
import { RunActions } from './RunActions'
import { useRunEdits } from './useRunEdits'
import { useRunTitle } from './useRunTitle'
import { AwaitedRoute, type RunScreenProps } from './WithRecording'

const MAP_SHARE_OF_HEIGHT = 0.42

type Props = ReturnType<typeof useRecording> & { run: StoredRun }

function SavedRun({ run, recording, ...awaited }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const largeText = useLargeText()
  const mapHeight = MAP_SHARE_OF_HEIGHT * useWindowDimensions().height
  const { isQuiet, onShowAll } = useShownFigures()
  const { choices, changed, setNote, setVisibility, undo, save, leaveQuestion } = useRunEdits(run)
  const isShared = choices.visibility === 'groups'
  const shape = useMemo(
    () => (isShared && recording ? shapeForOthers(recording) : undefined),
    [isShared, recording],
  )
  const title = useRunTitle(run)
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title])

  const actions = <RunActions id={run.id} hasRoute={Boolean(recording)} />
  const saveChanges = (
    <>
      {save.error && <Notice attention text={save.error} />}
      <View style={styles.buttons}>
        {!largeText && <ActionButton kind="quiet" label={t('run.detail.undo')} onPress={undo} />}
        <View style={styles.save}>
          <ActionButton label={t('run.detail.saveChanges')} onPress={save.run} />
        </View>
      </View>
    </>
  )
  return (
    <Page raisedFooter footer={changed ? saveChanges : !largeText && actions}>
      {recording ? (
        <RouteStage run={recording} minHeight={mapHeight} />
      ) : (
        <RouteOverview overview={run.overview} height={mapHeight} />
      )}
      {!recording && awaited.failed && <AwaitedRoute {...awaited} />}
      <BadgesOfSave />
      <View style={styles.group}>
        <AppText variant="strong">
          {formatInstant(Date.parse(run.startedAt), run.timeZone, 'datedMoment')}
        </AppText>
        <RunFigures
          run={run}
          points={recording?.points}
          calories={run.calories}
          onShowAll={onShowAll}
        />
      </View>
      <View style={styles.group}>
        <NoteConflict run={run} />
        <NoteField note={choices.note} onChange={setNote} />
        <VisibilityChoice
          startedAt={run.startedAt}
          visibility={choices.visibility}
          shape={shape}
          onChange={setVisibility}
        />
      </View>
      {run.visibility === 'private' && mayBeShared(run) && (
        <Notice attention text={t('run.visibility.stillShared')} />
      )}
      <BackupNotice run={run} />
      {recording && !isQuiet && <PaceGraph run={recording} />}
      {recording && <ExportRow run={run} points={recording.points} />}
      {largeText && actions}
      {leaveQuestion}
    </Page>
  )
}

export function RunDetail({ route: { params } }: RunScreenProps) {
  const navigation = useNavigation()
  const { run, ...route } = useRecording(params.id)
  const [existed] = useState(Boolean(run))

  // Deleted, here or on another phone.
  useEffect(() => {
    if (existed && !run && navigation.isFocused()) navigation.goBack()
  }, [existed, run, navigation])

  return run ? <SavedRun key={run.id} run={run} {...route} /> : <NotFound />
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  buttons: { flexDirection: 'row', gap: 12 },
  save: { flex: 1 },
})
