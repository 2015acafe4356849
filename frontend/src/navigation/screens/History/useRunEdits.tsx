import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import type { Visibility } from '@relaxed/core/schemas/run'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { ConfirmDialog } from '../../../components/Messages/ConfirmDialog'
import { noteProblem } from '../../../components/Run/NoteField'
import { useAction } from '../../../components/Basics/useAction'
import { editRun, saveNote, type StoredRun } from '../../../stores/savedRun'

interface Edits {
  note?: string
  /** The note when typing began, since another phone's may arrive meanwhile. */
  noteBefore?: string | null
  visibility?: Visibility
}

/** A saved run's note and visibility. Nothing changes, or is shared, until Save. */
export function useRunEdits(run: StoredRun) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [edits, setEdits] = useState<Edits>({})
  const [leaving, setLeaving] = useState<NavigationAction>()
  const choices = {
    note: edits.note ?? run.note ?? '',
    visibility: edits.visibility ?? run.visibility,
  }
  const note = choices.note.trim() || null
  const noteChanged = edits.note !== undefined && note !== run.note
  const visibilityChanged = choices.visibility !== run.visibility
  const changed = noteChanged || visibilityChanged
  usePreventRemove(changed, ({ data }) => setLeaving(data.action))

  const save = useAction(() => {
    const problem = noteProblem(choices.note)
    if (problem) return toast(problem)
    if (visibilityChanged) editRun(run.id, { visibility: choices.visibility })
    if (noteChanged) saveNote(run.id, note, edits.noteBefore ?? null)
    setEdits({})
    toast(t('common.saved'))
  })

  return {
    choices,
    changed,
    save,
    setNote: (typed: string) => setEdits({ noteBefore: run.note, ...edits, note: typed }),
    // Choosing what is saved is no edit, and must not undo a change from another phone.
    setVisibility: (chosen: Visibility) =>
      setEdits({ ...edits, visibility: chosen === run.visibility ? undefined : chosen }),
    undo: () => setEdits({}),
    leaveQuestion: leaving && (
      <ConfirmDialog
        destructive
        title={t('common.unsaved.title')}
        body={t('common.unsaved.body')}
        confirm={t('common.unsaved.confirm')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(undefined)}
      />
    ),
  }
}
