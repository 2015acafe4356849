import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import type { TrackPoint } from '@relaxed/core/track'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { ActionButton } from '../../../components/ActionButton'
import { ConfirmDialog } from '../../../components/ConfirmDialog'
import { Notice } from '../../../components/Notice'
import { noteProblem, RunChoices, type Choices } from '../../../components/Run/RunChoices'
import { useAction } from '../../../components/useAction'
import { editRun } from '../../../services/runLibrary'
import { mayBeShared } from '../../../services/sync/reconcile'
import type { StoredRun } from '../../../storage/runs'

/** A saved run's note and visibility. Nothing changes, or is shared, until Save. */
export function RunEditor({ run, points }: { run: StoredRun; points: TrackPoint[] | undefined }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [edits, setEdits] = useState<Partial<Choices>>({})
  const [leaving, setLeaving] = useState<NavigationAction>()
  const choices = { note: run.note ?? '', visibility: run.visibility, ...edits }
  const edited = { note: choices.note.trim() || null, visibility: choices.visibility }
  const changed = edited.note !== run.note || edited.visibility !== run.visibility
  usePreventRemove(changed, ({ data }) => setLeaving(data.action))

  const save = useAction(() => {
    if (noteProblem(choices.note)) return
    editRun(run.id, edited)
    setEdits({})
    toast(t('common.saved'))
  })

  return (
    <>
      <RunChoices
        choices={choices}
        points={points}
        onChange={(changes) => setEdits({ ...edits, ...changes })}
      />
      {save.error && <Notice attention text={save.error} />}
      {changed && <ActionButton label={t('run.detail.saveChanges')} onPress={save.run} />}
      {run.visibility === 'private' && mayBeShared(run) && (
        <Notice attention text={t('run.visibility.stillShared')} />
      )}
      {leaving && (
        <ConfirmDialog
          destructive
          title={t('common.unsaved.title')}
          body={t('common.unsaved.body')}
          confirm={t('common.unsaved.confirm')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  )
}
